import { bookingsApi, courtsApi, venuesApi } from "@futsal/core";
import { expect } from "vitest";
import { addCourt, at, book, bookingBody, everyDay, openVenue, VENUE } from "../../testing";
import { test } from "../../testing/vitest";

test("a malformed venue is refused with each bad field named, and nothing is stored", async ({
  server,
}) => {
  const owner = await server.signUp("owner");
  const body = { ...VENUE, name: "  ", lat: 200, open_hours: { sun: ["6", "22:00"] } };
  const { status, error } = await owner.attempt(venuesApi.create, { body });
  expect(status).toBe(400);
  expect(Object.keys(error.fields)).toEqual(["name", "lat", "open_hours.sun.0"]);
  expect((await owner.call(venuesApi.mine)).data).toEqual([]);
});

test("a 0% deposit needs counter payment, whichever of the two is edited", async ({ server }) => {
  const { owner, venue } = await openVenue(server);
  const patch = (body) => owner.attempt(venuesApi.update, { params: venue, body });

  expect((await patch({ deposit_pct: 0 })).status).toBe(200);
  expect((await patch({ allow_counter_payment: false })).status).toBe(422);
  expect((await patch({ deposit_pct: 20, allow_counter_payment: false })).status).toBe(200);
  expect((await patch({ deposit_pct: 0 })).error.fields.deposit_pct).toMatch(/counter payment/);
});

test("a peak's three fields come and go together", async ({ server }) => {
  const { owner, court } = await openVenue(server);
  const patch = (body) => owner.attempt(courtsApi.update, { params: court, body });

  expect(Object.keys((await patch({ peak_price_npr: 2500 })).error.fields)).toEqual([
    "peak_start",
    "peak_end",
  ]);
  expect(
    (await patch({ peak_price_npr: "२,५००", peak_start: "6 pm", peak_end: "21:00" })).data,
  ).toMatchObject({ peak_price_npr: 2500, peak_start: "18:00" });
  expect((await patch({ peak_end: null })).status).toBe(422);
  expect((await patch({ peak_price_npr: null, peak_start: null, peak_end: null })).status).toBe(
    200,
  );
});

test("a court or venue is deactivated only once its future bookings are cancelled", async ({
  server,
}) => {
  const { owner, venue, court } = await openVenue(server);
  const player = await server.signUp("player");
  const booking = await book(player, court, { pay: "counter" });
  const body = { active: false };

  expect((await owner.attempt(courtsApi.update, { params: court, body })).error.code).toBe(
    "has_bookings",
  );
  expect((await owner.attempt(venuesApi.update, { params: venue, body })).error.code).toBe(
    "has_bookings",
  );

  await owner.call(bookingsApi.cancel, { params: booking });
  await owner.call(courtsApi.update, { params: court, body });
  expect((await player.call(venuesApi.get, { params: venue })).courts).toEqual([]);
  expect((await player.attempt(bookingsApi.create, { body: bookingBody(court) })).error.code).toBe(
    "court_closed",
  );

  await owner.call(venuesApi.update, { params: venue, body });
  expect((await player.attempt(venuesApi.get, { params: venue })).status).toBe(404);
  expect((await owner.call(venuesApi.get, { params: venue })).courts).toHaveLength(1);
});

test("a booking and an unlisting that race never both succeed", async ({ server }) => {
  const player = await server.signUp("player");
  for (let round = 0; round < 10; round++) {
    const { owner, venue, court } = await openVenue(server);
    const replies = await Promise.all([
      player.attempt(bookingsApi.create, { body: bookingBody(court) }),
      owner.attempt(venuesApi.update, { params: venue, body: { active: false } }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  }
});

test("a booking keeps its hour, price, deposit and policy when the venue changes them", async ({
  server,
}) => {
  const { owner, venue, court } = await openVenue(server);
  const player = await server.signUp("player");
  const booking = await book(player, court);
  const refund_policy = { full_refund_hours: 200, partial_refund_hours: 100, partial_pct: 0 };
  await owner.call(venuesApi.update, {
    params: venue,
    body: { open_hours: everyDay("06:00", "10:00"), deposit_pct: 90, refund_policy },
  });
  await owner.call(courtsApi.update, { params: court, body: { price_npr: 5000 } });
  expect(await player.call(bookingsApi.get, { params: booking })).toEqual(booking);
});

test("a block holds up to a year of one court until it is removed", async ({ server }) => {
  const { owner, venue, court } = await openVenue(server);
  const player = await server.signUp("player");
  const block = (ends_at) =>
    owner.attempt(courtsApi.block, { params: court, body: { starts_at: at(0, 1), ends_at } });
  const statusOn = async (where) =>
    (await player.attempt(bookingsApi.create, { body: bookingBody(where) })).status;

  expect((await block(at(0, 400))).error.fields.ends_at).toMatch(/a year/);
  const { data: year } = await block(at(0, 366));
  expect((await owner.call(courtsApi.blocks, { params: court })).data).toEqual([year]);
  expect(await statusOn(court)).toBe(409);
  expect(await statusOn(await addCourt(owner, venue.id, { name: "Court B" }))).toBe(200);

  await owner.call(courtsApi.unblock, { params: year });
  expect(await statusOn(court)).toBe(200);
});
