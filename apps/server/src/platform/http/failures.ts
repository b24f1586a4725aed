import type { FastifyBaseLogger, FastifyError } from "fastify";
import { malformed, Refusal } from "../refusal";

// PostgreSQL's classes for a failed connection, lack of resources, shutdown, a lock or a deadlock.
const UNAVAILABLE_CODE =
  /^(08|53|57|55P03|40P01|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_)/;
// `pg` gives its own connection errors no code.
const UNAVAILABLE_MESSAGE = /connection terminated|not queryable|timeout exceeded when trying/i;

/** What the caller is told of anything thrown. Only a refusal's own words ever leave the server. */
export function refusalFor(thrown: unknown, log: FastifyBaseLogger): Refusal {
  if (thrown instanceof Refusal) return thrown;
  const { statusCode = 500, code = "", message } = thrown as FastifyError;
  if (statusCode === 413) return new Refusal(413, "too_large", "This request is too large");
  if (statusCode < 500) return malformed({ [code.includes("URL") ? "url" : "body"]: message });

  if (UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message)) {
    log.warn({ code }, `the database is unavailable: ${message}`);
    return new Refusal(503, "unavailable", "The server is busy. Try again in a moment");
  }
  log.error({ err: thrown }, "a request failed");
  return new Refusal(500, "server_error", "Something went wrong on our side. Try again");
}
