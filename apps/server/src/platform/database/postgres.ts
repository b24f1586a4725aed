import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import { type Connection, type Database, kyselyOver, type Listener, PARSERS } from "./database";

const POOL_SIZE = 16;
const MAX_PREPARED_STATEMENTS = 500;
const RECONNECT_DELAY_MS = 500;

for (const [type, parse] of Object.entries(PARSERS)) pg.types.setTypeParser(Number(type), parse);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once for each connection. */
function nameOf(text: string) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const preparing = (client: pg.PoolClient): Connection => ({
  query: (text, values) =>
    values.length > 0 ? client.query({ text, name: nameOf(text) }, values) : client.query(text),
  release: (broken) => client.release(broken),
});

/** Whatever the reason, it is reported under SQL's code for "unable to connect". */
function unableToConnect({ message, code }: NodeJS.ErrnoException): never {
  throw Object.assign(new Error(message || code), { code: "08001" });
}

export function openPostgres(url: string, log: Logger): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    lock_timeout: 10_000,
    // A machine that freezes mid-booking must not keep its court locked.
    idle_in_transaction_session_timeout: 60_000,
    // Notices a peer that vanished without a word, as in a failover.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const noteLoss = (error: Error) => log.warn(`database connection lost: ${error.message}`);
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, idleTimeoutMillis: 60_000 });
  // The pool listens to idle clients only, and an error event that nobody hears ends the process.
  pool.on("connect", (client) => client.on("error", noteLoss));
  pool.on("error", () => undefined);

  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(channel: string, listener: Listener) {
    const client = new pg.Client(config);
    listening = client;
    client.on("error", noteLoss);
    client.on("notification", ({ payload = "" }) => listener.onMessage(payload));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    client.once("end", () => void listenAgain(channel, listener));
  }

  async function listenAgain(channel: string, listener: Listener) {
    await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
    if (closed) return;
    listen(channel, listener).then(listener.onGap, () => listenAgain(channel, listener));
  }

  async function close() {
    closed = true;
    await Promise.all([listening?.end(), pool.end()]);
  }

  const connect = async () => preparing(await pool.connect().catch(unableToConnect));
  return { db: kyselyOver({ connect, end: close }), listen, close };
}
