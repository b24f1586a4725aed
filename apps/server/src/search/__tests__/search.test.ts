import { bookingsApi, boundsParam, plusDays, searchApi } from "@futsal/core";
import { describe, expect } from "vitest";
import { newId } from "../../platform";
import { at, book, openVenue, TODAY, VENUE } from "../../testing";
import { test } from "../../testing/vitest";
import { MAX_FAVOURITES } from "../favourites";
import { cardsFor, EVENING_PEAK, namesFor, type Search, stock, take } from "./stock";

const AT_SEVEN = { date: TODAY, from: "19:00", to: "20:00" };

describe("searching by free time", () => {
  test("a card holds the next free starts and all that checkout needs", async ({ server }) => {
    const { id, court } = await stock(server, {}, [{ name: "Court A", ...EVENING_PEAK }]);
    await take(server, court, at(16));

    const query = { from: "14:00", hours: 2, lat: VENUE.lat + 0.01, lng: VENUE.lng };
    const slot = { court_id: court.id, court_name: "Court A", hours: 2 };
    const { open_hours, address, ...shown } = VENUE;
    expect(await cardsFor(server.guest, query)).toEqual([
      {
        ...shown,
        id,
        distance_m: 1112,
        lowest_price_npr: 1500,
        picture: null,
        favourite: false,
        free_slots: [
          { ...slot, starts_at: at(14), price_npr: 3000 },
          { ...slot, starts_at: at(17), price_npr: 3500 },
          { ...slot, starts_at: at(18), price_npr: 4000 },
        ],
      },
    ]);
  });

  test("every filter must hold for one and the same slot", async ({ server }) => {
    await stock(server, { name: "Peaky" }, [EVENING_PEAK]);
    const split = await stock(server, { name: "Split" }, [{}, { format: 7, price_npr: 2500 }]);
    await take(server, split.court, at(19));

    expect(await namesFor(server.guest, { max_price: 1800 })).toEqual(["Peaky", "Split"]);
    expect(await namesFor(server.guest, AT_SEVEN)).toEqual(["Peaky", "Split"]);
    expect(await namesFor(server.guest, { ...AT_SEVEN, max_price: 1800 })).toEqual([]);
    expect(await namesFor(server.guest, { ...AT_SEVEN, format: 5 })).toEqual(["Peaky"]);
  });

  test("a full venue is listed until a filter asks for an hour; one with no court never is", async ({
    server,
  }) => {
    const full = await stock(server, { name: "Full" });
    await take(server, full.court, at(0), 40 * 24);
    await stock(server, { name: "Courtless" }, [{ active: false }]);

    expect(await cardsFor(server.guest)).toMatchObject([{ name: "Full", free_slots: [] }]);
    expect(await cardsFor(server.guest, { date: TODAY })).toEqual([]);
  });

  test("the hours around midnight belong to the evening that they follow", async ({ server }) => {
    await stock(server, { name: "Late", open_hours: { mon: ["18:00", "02:00"] } });
    await stock(server, { name: "Midnight", open_hours: { mon: ["06:00", "24:00"] } });

    const cards = await cardsFor(server.guest, { date: TODAY, from: "23:00" });
    expect(cards.map((card) => card.free_slots.map((slot) => slot.starts_at))).toEqual([
      [at(23), at(24), at(25)],
      [at(23)],
    ]);
  });

  test("the few free venues are found however far down the list they stand", async ({ server }) => {
    for (let place = 100; place < 400; place++) {
      const { court } = await stock(server, { name: `Venue ${place}`, lat: 28 - place / 1000 });
      if (place % 70 !== 0) await take(server, court, at(19));
    }
    const free = ["Venue 140", "Venue 210", "Venue 280", "Venue 350"];
    expect(await namesFor(server.guest, AT_SEVEN)).toEqual(free);
    expect(await namesFor(server.guest, { ...AT_SEVEN, lat: 27, lng: 85 })).toEqual(free.reverse());
  });

  test("an hour leaves the results when it is booked, and returns when that is cancelled", async ({
    server,
  }) => {
    const { court } = await openVenue(server);
    const player = await server.signUp("player");
    expect(await cardsFor(player, AT_SEVEN)).toHaveLength(1);
    const params = await book(player, court, { starts_at: at(19) });
    expect(await cardsFor(player, AT_SEVEN)).toHaveLength(0);
    await player.call(bookingsApi.cancel, { params, body: {} });
    expect(await cardsFor(player, AT_SEVEN)).toHaveLength(1);
  });

  test("filters are read as people type them", async ({ server }) => {
    await stock(server);
    const typed = { date: "२०२७/२/१", from: "7 pm", to: "8 PM", max_price: "Rs 1,800", q: " " };
    const clean = await cardsFor(server.guest, { ...AT_SEVEN, max_price: 1800 });
    expect(clean).toHaveLength(1);
    expect(await cardsFor(server.guest, typed)).toEqual(clean);
  });

  test("a bad filter is refused by name", async ({ server }) => {
    const bad: Record<string, Search> = {
      date: { date: "06/02/2027" },
      hours: { hours: 5 },
      format: { format: 6 },
      lng: { lat: 27.7 },
      lat: { lat: 127, lng: 85 },
      bounds: { bounds: "28,85,27,86" },
      q: { q: "a".repeat(101) },
      cursor: { cursor: "nonsense" },
    };
    for (const [name, query] of Object.entries(bad)) {
      const { status, error } = await server.guest.attempt(searchApi.venues, { query });
      expect([status, Object.keys(error?.fields ?? {})]).toEqual([400, [name]]);
    }
  });
});

describe("the map", () => {
  test("pins follow the list's filters, within the bounds, at the price that fits", async ({
    server,
  }) => {
    const inside = await stock(server, { lat: 27.7 }, [EVENING_PEAK]);
    const taken = await stock(server, { lat: 27.7 });
    await take(server, taken.court, at(19));
    await stock(server, { lat: 28.2 });

    const bounds = boundsParam({ south: 27.6, west: 85, north: 27.8, east: 86 });
    expect(
      await server.guest.call(searchApi.pins, { query: { ...AT_SEVEN, bounds } }),
    ).toMatchObject({
      pins: [{ id: inside.id, lat: 27.7, price_npr: 2000 }],
      has_more: false,
    });
  });

  test("one venue can be asked for, or left out", async ({ server }) => {
    const { id } = await stock(server, { name: "This" });
    await stock(server, { name: "Other" });
    expect(await namesFor(server.guest, { venue_id: id })).toEqual(["This"]);
    expect(await namesFor(server.guest, { except_venue_id: id })).toEqual(["Other"]);
  });
});

describe("when nothing matches", () => {
  test("the nearest changes that find venues are offered, with their counts", async ({
    server,
  }) => {
    await stock(server, {}, [EVENING_PEAK]);
    const cheap = await stock(server);
    await take(server, cheap.court, at(19), 2);

    const query = { ...AT_SEVEN, max_price: 1800 };
    expect(await server.guest.call(searchApi.alternatives, { query })).toMatchObject([
      { label: "2 hours later", set: { from: "21:00", to: "22:00" }, venue_count: 2 },
      { label: "An hour earlier", set: { from: "18:00", to: "19:00" }, venue_count: 1 },
      { label: "Up to NPR 2000", set: { max_price: 2000 }, venue_count: 1 },
      { label: "Tomorrow", set: { date: plusDays(TODAY, 1) }, venue_count: 1 },
    ]);
  });

  test("if no single change helps, dropping the filters is offered", async ({ server }) => {
    await stock(server);
    const query = { q: "himal", format: 7, amenities: "cafe" };
    expect(await server.guest.call(searchApi.alternatives, { query })).toEqual([
      { label: "Without the filters", set: {}, clear: ["format", "amenities"], venue_count: 1 },
    ]);
  });
});

describe("favourites", () => {
  test("they come first for their owner alone, until removed", async ({ server }) => {
    await stock(server, { name: "Annapurna" });
    const params = await stock(server, { name: "Zenith" });
    const [player, other] = [await server.signUp("player"), await server.signUp("player")];

    await player.call(searchApi.addFavourite, { params });
    await player.call(searchApi.addFavourite, { params });
    expect(await cardsFor(player)).toMatchObject([
      { name: "Zenith", favourite: true },
      { name: "Annapurna", favourite: false },
    ]);
    expect(await namesFor(other)).toEqual(["Annapurna", "Zenith"]);

    await player.call(searchApi.removeFavourite, { params });
    expect(await namesFor(player)).toEqual(["Annapurna", "Zenith"]);
  });

  test("they need an account and a venue, and have a limit", async ({ server }) => {
    const player = await server.signUp("player");
    const params = { id: newId() };
    expect((await server.guest.attempt(searchApi.addFavourite, { params })).status).toBe(401);
    expect((await player.attempt(searchApi.addFavourite, { params })).status).toBe(404);

    const statuses = [];
    for (let count = 0; count <= MAX_FAVOURITES; count++) {
      const params = await stock(server, {}, []);
      statuses.push((await player.attempt(searchApi.addFavourite, { params })).status);
    }
    expect(statuses.slice(-2)).toEqual([200, 422]);
  });
});
