import { execFile, execFileSync, spawn } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { exitCodeOf } from "./commands";
import { freePort } from "./free-port";
import { postgresProgram } from "./programs";

const run = promisify(execFile);

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOfNobody("-u"), gid: idOfNobody("-g") };
}

const isReady = (url: string) =>
  run(postgresProgram("pg_isready"), ["--dbname", url]).then(
    () => true,
    () => false,
  );

/** Starts a PostgreSQL of our own on loopback, with any server settings. `stop` deletes its data. */
export async function startPostgres(settings: Record<string, string | number> = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), "futsal-postgres-"));
  const account = unprivilegedAccount();
  if (account) await chown(folder, account.uid, account.gid);
  const options = { ...account, cwd: folder, env: { ...process.env, PGDATA: folder } };
  await run(
    postgresProgram("initdb"),
    ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"],
    options,
  );

  const port = settings.port ?? (await freePort());
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = Object.entries({
    ...settings,
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
  }).map(([name, value]) => `--${name}=${value}`);

  async function launch() {
    const child = spawn(postgresProgram("postgres"), flags, options);
    let lastLog = "";
    child.stderr.on("data", (text) => (lastLog = String(text)));
    while (!(await isReady(url))) {
      if (child.exitCode !== null) throw new Error(`PostgreSQL did not start: ${lastLog}`);
      await sleep(100);
    }
    return child;
  }

  let server = await launch();
  const halt = () => server.kill("SIGQUIT");
  process.once("exit", halt);

  return {
    url,
    /** Halts with no checkpoint, as in a crash, and starts again once `whileDown` is done. */
    async restart(whileDown?: () => Promise<unknown>) {
      halt();
      await exitCodeOf(server);
      await whileDown?.();
      server = await launch();
    },
    async stop() {
      process.off("exit", halt);
      halt();
      await exitCodeOf(server);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
