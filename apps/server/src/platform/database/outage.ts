import type { BaseLogger } from "pino";

// PostgreSQL's classes for a failed connection, lack of resources, shutdown, a lock or a deadlock.
const OUTAGE_CODE = /^(08|53|57|55P03|40P01|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
// `pg` gives its own connection errors no code.
const OUTAGE_MESSAGE = /connection terminated|not queryable/i;

/** Whether the same work may succeed once the database is back or less busy. */
export function isOutage(thrown: unknown) {
  const { code = "", message } = Object(thrown) as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** An outage is a warning, so that an error in the log always means a fault to look into. */
export function logFailure(log: Pick<BaseLogger, "warn" | "error">, err: unknown, what: string) {
  if (isOutage(err)) log.warn({ reason: String(err) }, `${what}: the database is unavailable`);
  else log.error({ err }, what);
}
