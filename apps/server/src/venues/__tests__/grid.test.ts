import { courtsApi, plusDays, venuesApi } from "@futsal/core";
import { expect } from "vitest";
import { at, book, everyDay, openVenue, TODAY } from "../../testing";
import { test } from "../../testing/vitest";

async function slotsOn(server, venue, daysAhead) {
  const query = { date: plusDays(TODAY, daysAhead) };
  return (await server.guest.call(venuesApi.slots, { params: venue, query })).courts[0].slots;
}

test("the grid shows each hour's state and price, and nothing private", async ({ server }) => {
  const { owner, venue, court } = await openVenue(server, {
    venue: { open_hours: everyDay("17:00", "22:00") },
    court: { price_npr: 1500, peak_price_npr: 2000, peak_start: "18:00", peak_end: "21:00" },
  });
  await book(await server.signUp("player"), court, { starts_at: at(18, 1), pay: "counter" });
  await owner.call(courtsApi.block, {
    params: court,
    body: { starts_at: at(19, 1), ends_at: at(20, 1), reason: "Repairs" },
  });

  expect(await slotsOn(server, venue, 1)).toEqual([
    { starts_at: at(17, 1), state: "free", price_npr: 1500, peak: false },
    { starts_at: "2027-02-02T12:15:00.000Z", state: "booked", price_npr: 2000, peak: true },
    { starts_at: at(19, 1), state: "blocked", price_npr: 2000, peak: true },
    { starts_at: at(20, 1), state: "free", price_npr: 2000, peak: true },
    { starts_at: at(21, 1), state: "free", price_npr: 1500, peak: false },
  ]);
});

test("the grid runs from the next hour to the end of the thirtieth day", async ({ server }) => {
  const { venue } = await openVenue(server, { venue: { open_hours: everyDay("06:00", "24:00") } });
  expect(await slotsOn(server, venue, -1)).toEqual([]);
  expect((await slotsOn(server, venue, 0))[0].starts_at).toBe(at(9));
  expect((await slotsOn(server, venue, 30)).at(-1).starts_at).toBe(at(23, 30));
  expect(await slotsOn(server, venue, 31)).toEqual([]);
});

test("hours after midnight are listed under the day that opened, and can be booked", async ({
  server,
}) => {
  const { venue, court } = await openVenue(server, {
    venue: { open_hours: { mon: ["18:00", "02:00"] } },
  });
  await server.moveClockTo(at(24.5));
  const [lastNight] = await server.guest.call(venuesApi.days, { params: venue });
  expect(lastNight).toEqual({ date: TODAY, free_slots: 1, total_slots: 1 });

  await book(await server.signUp("player"), court, { starts_at: at(1, 1) });
  expect(await slotsOn(server, venue, 0)).toMatchObject([{ starts_at: at(1, 1), state: "booked" }]);
  expect(await slotsOn(server, venue, 1)).toEqual([]);
});

test("each bookable day tells how full it is", async ({ server }) => {
  const { venue, court } = await openVenue(server);
  await book(await server.signUp("player"), court, { starts_at: at(18, 1), hours: 3 });
  const days = await server.guest.call(venuesApi.days, { params: venue });
  expect(days).toHaveLength(31);
  expect(days.slice(0, 2)).toEqual([
    { date: "2027-02-01", free_slots: 13, total_slots: 13 },
    { date: "2027-02-02", free_slots: 13, total_slots: 16 },
  ]);
});

test("a guest who watches a venue hears when its hours are taken", async ({ server }) => {
  const { venue, court } = await openVenue(server);
  const socket = await server.guest.connect();
  socket.send("watch", { topic: `venue:${venue.id}` });
  await socket.settled();
  await book(await server.signUp("player"), court);
  expect(await socket.next("slots.changed")).toEqual({ venue_id: venue.id });
});
