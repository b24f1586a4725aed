import { setTimeout as sleep } from "node:timers/promises";
import { Mutex } from "async-mutex";
import { pino } from "pino";
import { openPostgres } from "../apps/server/src/platform/database/postgres";
import { type RunningFutsal, startFutsal } from "../apps/server/src/testing/command";
import { startTextInbox } from "../apps/server/src/testing/providers";
import { inRepo } from "../scripts/commands";
import { freePort } from "../scripts/free-port";
import { startPostgres } from "../scripts/postgres";
import { startFickleGateway } from "./gateway";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two `futsal serve` processes, their PostgreSQL and their providers, all on loopback. */
export async function startCluster() {
  const postgres = await startPostgres();
  const database = openPostgres(postgres.url, pino({ level: "silent" }));
  const inbox = await startTextInbox();
  const ports = [await freePort(), await freePort()] as const;
  const origins = ports.map((port) => `http://127.0.0.1:${port}`);
  const gateway = await startFickleGateway(origins);

  const servers = new Map<number, RunningFutsal>();
  const complaints: string[] = [];
  // A server does not start while PostgreSQL is down.
  const oneAtATime = new Mutex();

  async function start(port: number) {
    const settings = {
      PORT: String(port),
      DATABASE_URL: postgres.url,
      SMS_URL: inbox.url,
      CODES_PER_DAY: "1000000",
      PAYMENT_GATEWAY: inRepo("soak/remote-gateway.js"),
      SOAK_GATEWAY_URL: gateway.url,
    };
    servers.set(port, await startFutsal(["serve"], settings, [inRepo("dist/futsal.js")]));
  }

  async function kill(port: number) {
    const { stdout = "", stderr } = (await servers.get(port)?.stop("SIGKILL")) ?? {};
    complaints.push(...(stdout.match(/^\{"level":[56]0.*/gm) ?? []), ...(stderr ? [stderr] : []));
  }

  await Promise.all(ports.map(start));
  return {
    origins,
    gateway,
    db: database.db,
    codes: inbox.codes,
    killServer: (turn: number) =>
      oneAtATime.runExclusive(async () => {
        const port = ports[turn % 2 ? 0 : 1];
        await kill(port);
        await start(port);
      }),
    crashPostgres: () => oneAtATime.runExclusive(() => postgres.restart(() => sleep(1000))),
    /** Returns every error that a server logged or died of. */
    async stop() {
      await Promise.all([...ports.map(kill), database.close()]);
      await postgres.stop();
      return complaints;
    },
  };
}
