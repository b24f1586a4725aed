import { accountApi, bookingsApi, matchesApi } from "@futsal/core";
import fc from "fast-check";
import { expect } from "vitest";
import { joinAsNewPlayer, openMatch, type TestServer } from "../../testing";
import { test } from "../../testing/vitest";
import { checkAllSettled, checkLedger } from "./checks";

const ROUNDS = 4 * Number(process.env.MONEY_RUNS ?? 2);

/** All that can happen to one game, which has a paid share, an open share and an open balance. */
async function requestsAboutOneGame(server: TestServer) {
  const { gateway } = server;
  const { owner, host, booking, match } = await openMatch(server, { host_spots: 7 });
  const paid = await joinAsNewPlayer(server, match);
  gateway.answer = "later";
  const paying = await joinAsNewPlayer(server, match);
  await host.call(bookingsApi.pay, { params: booking, body: { kind: "balance" } });
  gateway.answer = "succeeded";
  const newcomer = await server.signUp("player");
  const openCharges = [...gateway.charges.keys()].slice(-2);

  // With keys, as the app sends them: storing one takes a lock of its own.
  const aboutMatch = { params: match, key: "match" };
  const cash = { params: booking, body: { method: "cash", amount_npr: 500 }, key: "cash" } as const;
  return [
    ...[...openCharges, ...openCharges].map((id) => () => gateway.callBack(id, "succeeded")),
    ...[paid, paying].map((player) => () => player.attempt(matchesApi.leave, aboutMatch)),
    ...[host, owner].map(
      (user) => () => user.attempt(bookingsApi.cancel, { params: booking, key: "cancel" }),
    ),
    ...[paid, host, owner].map((user) => () => user.attempt(accountApi.requestDeletion)),
    () => newcomer.attempt(matchesApi.join, aboutMatch),
    () => owner.attempt(bookingsApi.pay, cash),
  ];
}

test(
  "requests about one game that all come at once neither fail nor lose a rupee",
  { timeout: ROUNDS * 30_000 },
  async ({ server }) => {
    const race = fc.asyncProperty(fc.noShrink(fc.noBias(fc.gen())), async (draw) => {
      const requests = await requestsAboutOneGame(server);
      const chosen = draw(() => fc.shuffledSubarray(requests, { minLength: 6 }));
      const replies = await Promise.all(chosen.map((send) => send()));
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);

      const payments = await server.db.selectFrom("payments").selectAll().execute();
      checkLedger(await server.db.selectFrom("bookings").selectAll().execute(), payments);
      checkAllSettled(server, payments);
    });
    await fc.assert(race, { numRuns: ROUNDS });
  },
);
