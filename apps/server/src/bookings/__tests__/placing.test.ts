import { bookingsApi, courtsApi, venuesApi } from "@futsal/core";
import { describe, expect, onTestFinished } from "vitest";
import { at, book, bookingBody, openVenue, startTestServer, VENUE } from "../../testing";
import { moneyOf, test } from "./court-test";

test("paying the deposit confirms the booking in one request", async ({ server, scene }) => {
  const booking = await scene.book();
  expect(booking).toMatchObject({
    status: "confirmed",
    price_npr: 2000,
    paid_npr: 600,
    expires_at: null,
  });
  expect(booking.timeline.map(({ event }) => event)).toEqual(["pending", "confirmed"]);
  expect(moneyOf(booking)).toEqual(["deposit online 600 succeeded"]);
  expect(server.gateway.charged()).toEqual([600]);
  expect(scene.pushesTo(scene.owner)).toEqual(["booking_confirmed"]);
});

test("several hours are priced one by one, and taken all or not at all", async ({ scene }) => {
  const body = { price_npr: 1500, peak_price_npr: 2000, peak_start: "18:00", peak_end: "21:00" };
  await scene.owner.call(courtsApi.update, { params: scene.court, body });
  expect((await scene.book({ starts_at: at(17, 2), hours: 2 })).price_npr).toBe(3500);
  expect((await scene.tryToBook({ starts_at: at(15, 2), hours: 3 })).status).toBe(409);
  expect((await scene.tryToBook({ starts_at: "2027-02-03T15:00:00+05:45", hours: 2 })).status).toBe(
    200,
  );
});

test("hours that are not on sale are refused with the reason, and nothing is stored", async ({
  scene,
}) => {
  const reasonFor = async (changes) => (await scene.tryToBook(changes)).error.fields;
  expect(await reasonFor({ starts_at: "2027-02-03T12:00:00Z" })).toEqual({
    starts_at: expect.stringMatching(/whole hour/),
  });
  expect(await reasonFor({ starts_at: at(8) })).toEqual({
    starts_at: "This hour has already begun",
  });
  expect(await reasonFor({ starts_at: at(21), hours: 2 })).toEqual({
    starts_at: "The venue is closed then",
  });
  expect(await reasonFor({ starts_at: at(6, 31) })).toEqual({
    starts_at: "Bookings open 30 days ahead",
  });
  expect(await reasonFor({ hours: 5 })).toEqual({ hours: "Enter 4 or less" });
  expect((await scene.player.call(bookingsApi.list)).data).toEqual([]);
});

test("terms other than those shown ask again and charge nothing", async ({ server, scene }) => {
  for (const shown of [
    { expected_price_npr: 1500 },
    { expected_deposit_npr: 500 },
    { expected_refund_policy: { ...VENUE.refund_policy, partial_pct: 80 } },
  ]) {
    expect((await scene.tryToBook(shown)).error.code).toBe("terms_changed");
  }
  expect(server.gateway.charged()).toEqual([]);
  const shown = {
    expected_price_npr: 2000,
    expected_deposit_npr: 600,
    expected_refund_policy: VENUE.refund_policy,
  };
  expect((await scene.book(shown)).status).toBe("confirmed");
});

test("only the venue's ways of paying are taken", async ({ scene }) => {
  const body = { deposit_pct: 100, allow_counter_payment: false };
  await scene.owner.call(venuesApi.update, { params: scene.venue, body });
  expect((await scene.tryToBook({ pay: "counter" })).error.code).toBe("pay_not_offered");
  expect((await scene.tryToBook({ pay: "deposit" })).error.code).toBe("pay_not_offered");
});

test("owners and guests do not book, and strangers find no booking", async ({ server, scene }) => {
  const body = bookingBody(scene.court);
  expect((await scene.owner.attempt(bookingsApi.create, { body })).status).toBe(403);
  expect((await server.guest.attempt(bookingsApi.create, { body })).status).toBe(401);

  const params = await scene.book();
  const stranger = await server.signUp("player");
  expect((await stranger.attempt(bookingsApi.get, { params })).status).toBe(404);
  expect((await stranger.attempt(bookingsApi.cancel, { params })).status).toBe(404);
});

describe("a request's key", () => {
  test("makes a double tap one booking, returned both times", async ({ server, scene }) => {
    const [first, second] = await Promise.all([
      scene.tryToBook({}, "tap"),
      scene.tryToBook({}, "tap"),
    ]);
    expect(second.data.id).toBe(first.data.id);
    expect(server.gateway.charged()).toEqual([600]);
  });

  test("is refused with another body, and is its own user's", async ({ server, scene }) => {
    await scene.tryToBook({}, "tap");
    expect((await scene.tryToBook({ pay: "full" }, "tap")).error.code).toBe("key_reused");
    const rival = await server.signUp("player");
    expect(
      (await rival.attempt(bookingsApi.create, { body: bookingBody(scene.court), key: "tap" }))
        .status,
    ).toBe(409);
  });
});

describe("at once, a player holds", () => {
  const burst = (scene, pay) =>
    Promise.all(
      [10, 11, 12, 13, 14, 15, 16].map((hour) => scene.tryToBook({ starts_at: at(hour), pay })),
    );

  test("three unpaid bookings", async ({ server, scene }) => {
    server.gateway.answer = "failed";
    expect((await burst(scene, "deposit")).filter(({ data }) => data)).toHaveLength(3);
    await server.passMinutes(15);
    expect((await scene.tryToBook()).status).toBe(200);
  });

  test("five hours that venues have yet to confirm", async ({ scene }) => {
    expect((await burst(scene, "counter")).filter(({ data }) => data)).toHaveLength(5);
  });
});

test("booking and cancelling over and over reaches an owner 60 times a day at most", async () => {
  const server = await startTestServer({ rateLimits: true });
  onTestFinished(server.close);
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  for (let round = 0; round < 60; round++) {
    await player.call(bookingsApi.cancel, {
      params: await book(player, court, { pay: "counter" }),
    });
  }
  await expect(book(player, court, { pay: "counter" })).rejects.toThrow("429");
  expect((await book(player, court)).status).toBe("confirmed");
});
