import type { Instant } from "@futsal/core";

export type Clock = { now(): Instant };

export const systemClock: Clock = { now: () => new Date().toISOString() };
