import { HOUR_MS, type Instant, MINUTE_MS, NEPAL_OFFSET_MINUTES, toInstant } from "@futsal/core";

const OFFSET_MS = NEPAL_OFFSET_MINUTES * MINUTE_MS;

export const claimHourOf = (time: Instant) => Math.floor((Date.parse(time) + OFFSET_MS) / HOUR_MS);

export const instantOfClaimHour = (hour: number) => toInstant(hour * HOUR_MS - OFFSET_MS);
