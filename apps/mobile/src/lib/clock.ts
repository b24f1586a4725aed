import { type Instant, toInstant } from "@futsal/core";
import { useEffect, useState } from "react";
import { deviceStore } from "./device-store";

/** Smaller differences are the network's delay, and following them would make countdowns jitter. */
const TOLERANCE_MS = 2000;

const phoneClock = deviceStore("clock", { behindMs: 0 });

export function syncClock(serverTime: unknown) {
  const behindMs = Date.parse(String(serverTime)) - Date.now();
  if (Math.abs(behindMs - phoneClock.getState().behindMs) > TOLERANCE_MS)
    phoneClock.setState({ behindMs });
}

/** What the server's clock showed at a time that was read from the phone's. */
export const onServerClock = (phoneMs: number): Instant =>
  toInstant(phoneMs + phoneClock.getState().behindMs);

/** The time by the server's clock, however the phone's is set. */
export const serverNow = () => onServerClock(Date.now());

export function useServerNow(everyMs = 30_000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = phoneClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
