import {
  API_PREFIX,
  CHANNELS,
  type Instant,
  instantAt,
  type NepalDate,
  plusDays,
  plusMinutes,
} from "@futsal/core";
import { pino } from "pino";
import { createApp, type Dependencies } from "../app";
import { createLocalPushSender } from "../notifications";
import { signUpsAt } from "./accounts";
import { createClient } from "./client";
import { openTestDatabase } from "./database";
import { createGatewayDouble } from "./gateway-double";

/** A Monday. Every test server starts at 08:00 on it. */
export const TODAY: NepalDate = "2027-02-01";

/** `at(19)` is 19:00 today in Nepal, and `at(19, 2)` is 19:00 in two days. */
export const at = (hour: number, daysAhead = 0) => instantAt(plusDays(TODAY, daysAhead), hour);

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["signUp"]>>;

/** The real server on a loopback port, with an empty database and a clock that tests move. */
export async function startTestServer(overrides: Partial<Dependencies> = {}) {
  let now = at(8);
  const log = overrides.log ?? pino({ level: "error" });
  const database = overrides.database ?? (await openTestDatabase(log));
  const pushSender = createLocalPushSender(log);
  const gateway = createGatewayDouble(() => `${url}${API_PREFIX}/payments/callback`);
  const codes = new Map<string, string>();

  const app = await createApp({
    mode: "demo",
    clock: { now: () => now },
    codeSender: { channels: CHANNELS, send: async (to, code) => void codes.set(to, code) },
    testPayments: true,
    rateLimits: false,
    ...{ log, database, pushSender, gateway },
    ...overrides,
  });
  const url: string = await app.http.listen({ host: "127.0.0.1", port: 0 });
  const guest = createClient(url);

  /** Moves the clock and, unless told not to, runs the sweep. */
  async function moveClockTo(time: Instant, { sweep = true } = {}) {
    now = time;
    if (sweep) await app.sweep();
  }

  return {
    url,
    guest,
    signUp: signUpsAt(url, codes),
    gateway,
    codes,
    moveClockTo,
    db: database.db,
    pushes: pushSender.sent,
    sweep: app.sweep,
    now: () => now,
    passMinutes: (minutes: number) => moveClockTo(plusMinutes(now, minutes)),
    async close() {
      const closing = app.http.close();
      app.http.server.closeAllConnections();
      await closing;
      await database.close();
    },
  };
}
