import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { tooFast } from "../refusal";

const MINUTE = "1 minute";
// A mobile carrier puts thousands of phones behind one address.
const REQUESTS_PER_ADDRESS = 60_000;
const REQUESTS_PER_USER = 1200;

export async function createRateLimits(api: FastifyInstance) {
  await api.register(rateLimit, { global: false });

  function guard(max: number, keyOf: (request: FastifyRequest) => string | undefined) {
    const keyGenerator = (request: FastifyRequest) => keyOf(request) ?? "";
    const count = api.createRateLimit({ max, timeWindow: MINUTE, keyGenerator });
    return async (request: FastifyRequest) => {
      if (!keyOf(request)) return;
      const limit = await count(request);
      if (!limit.isAllowed && limit.isExceeded) {
        throw tooFast(`Too many requests. Try again in ${limit.ttlInSeconds} seconds`);
      }
    };
  }

  return {
    byAddress: guard(REQUESTS_PER_ADDRESS, (request) => request.ip),
    byUser: guard(REQUESTS_PER_USER, (request) => request.viewer?.id),
  };
}
