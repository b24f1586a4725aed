import { bookingsApi } from "@futsal/core";
import { describe, expect } from "vitest";
import { at } from "../../testing";
import { moneyOf, test } from "./court-test";

describe("a counter booking", () => {
  test("holds its hour until the owner confirms it", async ({ server, scene }) => {
    const booking = await scene.book({ pay: "counter" });
    expect(scene.pushesTo(scene.owner)).toEqual(["new_pending_booking"]);
    await server.passMinutes(600);
    expect((await scene.tryToBook({ pay: "counter" })).status).toBe(409);

    await scene.owner.call(bookingsApi.confirm, { params: booking });
    expect((await scene.owner.call(bookingsApi.confirm, { params: booking })).status).toBe(
      "confirmed",
    );
    expect(scene.pushesTo(scene.player)).toEqual(["booking_confirmed"]);
  });

  test("is confirmed by cash, up to what is due", async ({ scene }) => {
    const booking = await scene.book({ pay: "counter" });
    expect((await scene.takeCash(booking, "Rs 400")).data).toMatchObject({
      status: "confirmed",
      paid_npr: 400,
    });
    expect((await scene.takeCash(booking, 1601)).error.fields.amount_npr).toMatch(
      /NPR 1600 still due/,
    );
  });

  test("still pending at its end is cancelled, never completed", async ({ server, scene }) => {
    const booking = await scene.book({ pay: "counter" });
    await server.moveClockTo(booking.ends_at);
    expect(await scene.read(booking)).toMatchObject({
      status: "cancelled",
      cancelled_by: null,
      cancel_reason: "never_confirmed",
    });
  });
});

test("a walk-in may take the running hour, for no more than the price", async ({
  server,
  scene,
}) => {
  await server.moveClockTo(at(8.5));
  const enter = (changes) =>
    scene.owner.attempt(bookingsApi.enterWalkIn, {
      body: {
        court_id: scene.court.id,
        starts_at: at(8),
        walk_in_name: "राम",
        paid_npr: 2000,
        ...changes,
      },
    });

  expect((await enter({ starts_at: at(7) })).error.code).toBe("already_started");
  expect((await enter({ paid_npr: 2001 })).error.fields.paid_npr).toMatch(/more than the price/);
  const { data: paid } = await enter({ walk_in_phone: "९८४१२३४५६७" });
  expect(paid).toMatchObject({
    status: "confirmed",
    source: "offline",
    walk_in_phone: "+9779841234567",
  });
  expect(moneyOf(paid)).toEqual(["full cash 2000 succeeded"]);
  expect((await enter({ starts_at: at(9), paid_npr: 0 })).data.payments).toEqual([]);
});

test("a no-show is marked within 24 hours of the end, and keeps only the deposit", async ({
  server,
  scene,
}) => {
  const missed = await scene.book({ pay: "full" });
  const earlier = await scene.book({ starts_at: at(18, 2) });
  const mark = (params) => scene.owner.attempt(bookingsApi.markNoShow, { params });
  expect((await mark(missed)).status).toBe(422);

  await server.moveClockTo(at(20, 3));
  expect((await mark(earlier)).status).toBe(422);
  expect((await scene.read(earlier)).status).toBe("completed");
  expect((await mark(missed)).data).toMatchObject({ status: "no_show", refund_npr: 1400 });
  expect(server.gateway.refunded()).toEqual([1400]);
});
