import { bookingsApi, courtsApi, ownerApi, plusDays, plusMinutes, venuesApi } from "@futsal/core";
import { describe, expect } from "vitest";
import { addCourt, at, book, everyDay, openVenue, TODAY } from "../../testing";
import { test } from "../../testing/vitest";

async function openCounter(server, changes = {}) {
  const { owner, venue, court } = await openVenue(server, changes);
  return {
    owner,
    venue,
    court,
    dashboard: (daysAhead = 0) =>
      owner.call(ownerApi.dashboard, {
        params: venue,
        query: { date: plusDays(TODAY, daysAhead) },
      }),
    walkIn: (starts_at, more = {}) =>
      owner.call(bookingsApi.enterWalkIn, {
        body: { court_id: court.id, starts_at, walk_in_name: "Bikash", paid_npr: 0, ...more },
      }),
  };
}

const bookedIn = ({ courts }) =>
  courts
    .flatMap(({ slots }) => slots.filter(({ booking }) => booking))
    .map(({ starts_at, booking }) => [starts_at, booking.name, booking.due_npr]);

describe("the schedule", () => {
  test("has every open hour of each court at its price, those that have passed too", async ({
    server,
  }) => {
    const { owner, venue, dashboard } = await openCounter(server);
    await addCourt(owner, venue.id, {
      name: "Court B",
      price_npr: 1500,
      peak_price_npr: 2000,
      peak_start: "18:00",
      peak_end: "21:00",
    });

    const { courts } = await dashboard();

    expect(courts.map(({ name, slots }) => [name, slots[0].starts_at, slots.length])).toEqual([
      ["Court A", at(6), 16],
      ["Court B", at(6), 16],
    ]);
    expect(courts[1].slots.slice(-5).map((slot) => slot.price_npr)).toEqual([
      1500, 2000, 2000, 2000, 1500,
    ]);
  });

  test("tells who booked, what is still due, and why an hour is blocked", async ({ server }) => {
    const { owner, court, dashboard, walkIn } = await openCounter(server);
    await book(await server.signUp("player", { name: "सीता राई" }), court, { starts_at: at(19) });
    await walkIn(at(10), { hours: 2, paid_npr: "Rs 1,500" });
    await owner.call(bookingsApi.cancel, { params: await walkIn(at(12)), body: {} });
    await owner.call(courtsApi.block, {
      params: court,
      body: { starts_at: at(21), ends_at: at(7, 1), reason: "New turf" },
    });

    const today = await dashboard();

    expect(bookedIn(today)).toEqual([
      [at(10), "Bikash", 2500],
      [at(11), "Bikash", 2500],
      [at(19), "सीता राई", 1400],
    ]);
    expect(today.courts[0].slots.filter(({ block }) => block)).toMatchObject([
      { starts_at: at(21), block: { reason: "New turf" } },
    ]);
    expect((await dashboard(1)).courts[0].slots.filter(({ block }) => block)).toMatchObject([
      { starts_at: at(6, 1) },
    ]);
  });

  test("keeps a booking in view after its hours are closed", async ({ server }) => {
    const { owner, venue, dashboard, walkIn } = await openCounter(server);
    await walkIn(at(20));
    await walkIn(at(9, 1));
    await owner.call(venuesApi.update, {
      params: venue,
      body: { open_hours: { mon: ["09:00", "11:00"] } },
    });

    expect((await dashboard()).courts[0].slots.map((slot) => slot.starts_at)).toEqual([
      at(9),
      at(10),
      at(20),
    ]);
    expect(bookedIn(await dashboard(1))).toEqual([[at(9, 1), "Bikash", 2000]]);
    expect((await dashboard(2)).courts).toEqual([]);
  });

  test("shows a deactivated court only where it was played on", async ({ server }) => {
    const { owner, court, dashboard, walkIn } = await openCounter(server);
    await walkIn(at(9));
    await server.moveClockTo(at(12));
    await owner.call(courtsApi.update, { params: court, body: { active: false } });

    expect((await dashboard()).courts[0].slots).toMatchObject([
      { booking: { status: "completed" } },
    ]);
    expect((await dashboard(1)).courts).toEqual([]);
  });

  test("lists the hours after midnight once, under the day that they opened on", async ({
    server,
  }) => {
    const { dashboard, walkIn } = await openCounter(server, {
      venue: { open_hours: everyDay("18:00", "02:00") },
    });
    await walkIn(at(1, 1));

    expect(bookedIn(await dashboard())).toEqual([[at(1, 1), "Bikash", 2000]]);
    expect(bookedIn(await dashboard(1))).toEqual([]);
  });

  test("asks nothing more of a no-show", async ({ server }) => {
    const { owner, dashboard, walkIn } = await openCounter(server);
    const booking = await walkIn(at(9), { paid_npr: 600 });
    await server.moveClockTo(at(11));
    await owner.call(bookingsApi.markNoShow, { params: booking });

    expect(bookedIn(await dashboard())).toEqual([[at(9), "Bikash", 0]]);
  });
});

describe("what waits for the owner", () => {
  test("is the counter bookings of any date, soonest first, and no unpaid hold", async ({
    server,
  }) => {
    const { owner, court, dashboard } = await openCounter(server);
    const player = await server.signUp("player");
    const later = await book(player, court, { pay: "counter", starts_at: at(9, 5) });
    const sooner = await book(player, court, { pay: "counter", starts_at: at(9, 1) });
    server.gateway.answer = "failed";
    expect(await book(player, court)).toMatchObject({ status: "pending" });

    expect((await dashboard()).pending.map(({ id }) => id)).toEqual([sooner.id, later.id]);

    await owner.call(bookingsApi.confirm, { params: later });
    await server.moveClockTo(at(10, 1), { sweep: false });
    expect((await dashboard()).pending).toEqual([]);
  });

  test("includes cash owed, which leaves the takings once it is handed back", async ({
    server,
  }) => {
    const { owner, dashboard, walkIn } = await openCounter(server);
    const booking = await walkIn(at(19, 3), { paid_npr: 1400 });
    await owner.call(bookingsApi.cancel, { params: booking, body: {} });
    expect(await dashboard()).toMatchObject({
      cash_owed: [{ id: booking.id, name: "Bikash", owed_npr: 1400 }],
      takings: { cash_npr: 1400 },
    });
    expect((await (await openCounter(server)).dashboard()).cash_owed).toEqual([]);

    await owner.call(bookingsApi.markCashReturned, { params: booking });
    expect(await dashboard()).toMatchObject({ cash_owed: [], takings: { cash_npr: 0 } });
  });
});

describe("takings", () => {
  test("keep online and cash apart, and leave out other venues", async ({ server }) => {
    const { court, dashboard, walkIn } = await openCounter(server);
    const player = await server.signUp("player");
    await book(player, court);
    await walkIn(at(10), { paid_npr: 2000 });
    await book(player, (await openVenue(server)).court, { pay: "full" });

    expect((await dashboard()).takings).toEqual({ date: TODAY, online_npr: 600, cash_npr: 2000 });
    expect((await dashboard(2)).takings.date).toBe(TODAY);
  });

  test("belong to the Nepal date on which the money moved", async ({ server }) => {
    const { court, dashboard, walkIn } = await openCounter(server);
    const player = await server.signUp("player");
    await server.moveClockTo(plusMinutes(at(24), -1));
    const booking = await book(player, court, { pay: "full", starts_at: at(19, 5) });
    await server.moveClockTo(at(24));
    await walkIn(at(10, 1), { paid_npr: 500 });
    await player.call(bookingsApi.cancel, { params: booking, body: {} });

    expect((await dashboard()).takings).toMatchObject({ online_npr: 2000, cash_npr: 0 });
    expect((await dashboard(1)).takings).toMatchObject({ online_npr: -2000, cash_npr: 500 });
  });
});
