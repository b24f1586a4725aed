import { API_PREFIX, bookingsApi, courtsApi, venuesApi } from "@futsal/core";
import { expect } from "vitest";
import { book, bookingBody, openVenue, VENUE } from "../../testing";
import { test } from "../../testing/vitest";

test("null in a POST is a field left out, and in a PATCH is not", async ({ server }) => {
  const { owner, court } = await openVenue(server, {
    venue: { amenities: null, photos: null },
    court: { surface: null, active: null },
  });
  const player = await server.signUp("player");
  const booking = await book(player, court, { hours: null, expected_price_npr: null });
  expect(booking.price_npr).toBe(2000);

  const unpaid = await player.attempt(bookingsApi.create, {
    body: bookingBody(court, { pay: null }),
  });
  const unnamed = await owner.attempt(courtsApi.update, { params: court, body: { name: null } });
  expect([unpaid.status, unnamed.status]).toEqual([400, 400]);
});

test("a POST with no body may name a type, but a form's fields are not ignored", async ({
  server,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const { id } = await book(player, court);
  async function cancelAs(type, body?) {
    const headers = { authorization: `Bearer ${player.token}`, "content-type": type };
    const url = `${server.url}${API_PREFIX}/bookings/${id}/cancel`;
    return (await fetch(url, { method: "POST", headers, body })).status;
  }

  expect(await cancelAs("application/x-www-form-urlencoded", "expected_refund_npr=1")).toBe(400);
  for (const type of [
    "application/x-www-form-urlencoded",
    "text/plain; charset=UTF-8",
    "application/json",
  ]) {
    expect(await cancelAs(type)).toBe(200);
  }
});

test("input that only breaks a rule is a 422, and malformed input a 400", async ({ server }) => {
  const { owner, court } = await openVenue(server);
  const player = await server.signUp("player");
  const statusOfStart = async (starts_at) =>
    (await player.attempt(bookingsApi.create, { body: bookingBody(court, { starts_at }) })).status;
  expect(await statusOfStart("2027-02-03T12:00:00Z")).toBe(422);
  expect(await statusOfStart("2027-02-03")).toBe(400);

  const body = { ...VENUE, deposit_pct: 0, allow_counter_payment: false };
  expect(await owner.attempt(venuesApi.create, { body })).toMatchObject({
    status: 422,
    error: { fields: { deposit_pct: "A deposit of 0% needs counter payment to be allowed" } },
  });
});
