import type { FastifyBaseLogger, FastifyError } from "fastify";
import { isOutage, logFailure } from "../database/outage";
import { malformed, Refusal } from "../refusal";

/** What the caller is told of anything thrown. Only a refusal's own words ever leave the server. */
export function refusalFor(thrown: unknown, log: FastifyBaseLogger): Refusal {
  if (thrown instanceof Refusal) return thrown;
  const { statusCode = 500, code = "", message } = thrown as FastifyError;
  if (statusCode === 413) return new Refusal(413, "too_large", "This request is too large");
  if (statusCode < 500) return malformed({ [code.includes("URL") ? "url" : "body"]: message });

  logFailure(log, thrown, "a request failed");
  return isOutage(thrown)
    ? new Refusal(503, "unavailable", "The server is busy. Try again in a moment")
    : new Refusal(500, "server_error", "Something went wrong on our side. Try again");
}
