import { bookingsApi, paymentsApi, plusHours } from "@futsal/core";
import { expect } from "vitest";
import { at } from "../../testing";
import { moneyOf, test } from "./court-test";

test.for([
  [25, 2000],
  [24, 1700],
  [10, 1700],
  [6, 1400],
])(
  "paid in full and cancelled %i hours ahead, a booking returns %i",
  async ([hours, refund], { server, scene }) => {
    const booking = await scene.book({ pay: "full" });
    await server.moveClockTo(plusHours(booking.starts_at, -hours));
    expect((await scene.read(booking)).refund_if_cancelled_npr).toBe(refund);

    await Promise.all([scene.cancel(booking), scene.cancel(booking)]);
    expect(await scene.read(booking)).toMatchObject({
      cancelled_by: "player",
      paid_npr: 2000,
      refund_npr: refund,
    });
    expect(server.gateway.refunded()).toEqual([refund]);
  },
);

test("a refund other than the one shown asks again", async ({ server, scene }) => {
  const booking = await scene.book();
  await server.moveClockTo(at(9, 2));
  const { error } = await scene.cancel(booking, { expected_refund_npr: 600 });
  expect(error).toEqual({ code: "terms_changed", message: "The refund is now NPR 300" });
  expect((await scene.read(booking)).status).toBe("confirmed");
});

test("players cancel until the start; owners until the end, returning everything", async ({
  server,
  scene,
}) => {
  const [running, over] = [await scene.book(), await scene.book({ starts_at: at(18, 2) })];
  await server.moveClockTo(at(19, 2), { sweep: false });
  expect((await scene.cancel(running)).error.code).toBe("too_late_to_cancel");
  expect((await scene.owner.attempt(bookingsApi.cancel, { params: over })).error.code).toBe(
    "too_late_to_cancel",
  );
  expect(await scene.owner.call(bookingsApi.cancel, { params: running })).toMatchObject({
    cancelled_by: "owner",
    refund_npr: 600,
  });
});

test("money goes back the way it came, online first, and cash is owed until returned", async ({
  server,
  scene,
}) => {
  const booking = await scene.book();
  await scene.takeCash(booking, 1400);
  await server.moveClockTo(at(9, 2));

  expect(moneyOf((await scene.cancel(booking)).data)).toEqual([
    "deposit online 600 refunded",
    "balance cash 1400 succeeded",
    "refund online 600 succeeded",
    "refund cash 1100 initiated",
  ]);
  const totals = { paid_npr: 2000, refunded_npr: 1700, net_npr: 300, refunds_under_way_npr: 0 };
  expect(await scene.player.call(paymentsApi.totals)).toEqual({
    ...totals,
    owed_by_venues_npr: 1100,
  });
  await scene.owner.call(bookingsApi.markCashReturned, { params: booking });
  expect(await scene.player.call(paymentsApi.totals)).toEqual({ ...totals, owed_by_venues_npr: 0 });
});

test("a cancellation stands while the gateway is down, and its refund is made once later", async ({
  server,
  scene,
}) => {
  const booking = await scene.book();
  server.gateway.refundsFail = true;
  expect((await scene.cancel(booking)).data.status).toBe("cancelled");
  for (let hour = 0; hour < 10; hour++) await server.passMinutes(60);
  expect((await scene.player.call(paymentsApi.totals)).refunds_under_way_npr).toBe(600);

  server.gateway.refundsFail = false;
  await server.passMinutes(60);
  await server.passMinutes(60);
  expect(moneyOf(await scene.read(booking))).toEqual([
    "deposit online 600 refunded",
    "refund online 600 succeeded",
  ]);
  expect(server.gateway.refunded()).toEqual([600]);
});
