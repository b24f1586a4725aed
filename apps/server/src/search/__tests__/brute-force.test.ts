import {
  clockHours,
  clockTimeAt,
  FREE_SLOTS_PER_CARD,
  hourStartsIn,
  instantAt,
  listingDateOf,
  nepalDateOf,
  nepalHourOf,
  openHoursOn,
  periodOf,
  plusDays,
  plusMinutes,
  priceOfHour,
  priceOfPeriod,
  problemWithHours,
  searchApi,
  WEEKDAYS,
  type Period,
  type VenueCard,
} from "@futsal/core";
import fc from "fast-check";
import { expect } from "vitest";
import { at, type TestClient, type TestServer, TODAY } from "../../testing";
import { test } from "../../testing/vitest";
import { type Search, stock, take } from "./stock";

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

const maybe = <Value>(value: fc.Arbitrary<Value>, oneIn = 2) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: oneIn - 1 },
    { arbitrary: value, weight: 1 },
  );
const time = fc.oneof(
  fc.constantFrom("00:00", "02:00", "06:00", "18:30", "22:00", "24:00"),
  fc.nat(23).map((hour) => clockTimeAt(hour)),
);
const price = fc.constantFrom(1000, 1500, 1800, 2000);
const day = fc.constantFrom(-1, 0, 0, 1, 1, 2, 30, 31);
const amenities = fc.subarray(["parking", "cafe"] as const as ("parking" | "cafe")[]);
const openDay = fc.tuple(time, time);

const courtPlan = fc.record({
  format: fc.constantFrom(5 as const, 7 as const),
  price_npr: price,
  peak: maybe(fc.record({ peak_price_npr: price, peak_start: time, peak_end: time })),
  /** From yesterday on: so many hours free, then so many taken. */
  load: fc.array(fc.tuple(fc.nat(4), fc.constantFrom(1, 2, 3, 20, 50, 730)), { maxLength: 8 }),
});

const venuePlan = fc.record({
  name: fc.constantFrom("Annapurna", "Barahi", "Chandra", "Dhuku"),
  area: fc.constantFrom("Balaju", "Thamel"),
  lat: fc.nat(4).map((step) => 27.7 + step / 100),
  amenities,
  open_hours: fc.oneof(
    openDay.map((hours) => Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, hours]))),
    fc.dictionary(fc.constantFrom(...WEEKDAYS), openDay, { noNullPrototype: true }),
  ),
  favourite: maybe(fc.constant(true), 5),
  courts: fc.array(courtPlan, { maxLength: 2 }),
});

const filters = fc.record({
  date: maybe(day.map((days) => plusDays(TODAY, days))),
  from: maybe(time),
  to: maybe(time),
  hours: maybe(fc.integer({ min: 1, max: 4 }), 3),
  max_price: maybe(price, 3),
  format: maybe(fc.constantFrom(5, 7), 4),
  amenities: maybe(fc.constantFrom("cafe", "parking,cafe"), 6),
  area: maybe(fc.constant("Balaju"), 6),
  lat: maybe(fc.constant(27.6)),
  sort: maybe(fc.constantFrom("distance", "price", "price", "soonest", "soonest", "name")),
  limit: fc.integer({ min: 1, max: 3 }),
});
type Filters = ValueOf<typeof filters>;

async function build(server: TestServer, user: TestClient, plan: ValueOf<typeof venuePlan>) {
  const { courts, favourite, ...fields } = plan;
  const tariffs = courts.map(({ format, price_npr, peak }) => ({ format, price_npr, ...peak }));
  const venue = await stock(server, fields, tariffs);
  if (favourite) await user.call(searchApi.addFavourite, { params: venue });

  const taken: (Period & { court_id: string })[] = [];
  for (const [place, court] of venue.courts.entries()) {
    let hour = 0;
    for (const [free, hours] of courts[place]!.load) {
      await take(server, court, at(hour + free, -1), hours);
      taken.push({ court_id: court.id, ...periodOf(at(hour + free, -1), hours) });
      hour += free + hours;
    }
  }
  return { ...venue, favourite, taken };
}
type Built = Awaited<ReturnType<typeof build>>;

function isAtTheTimeAsked(venue: Built, period: Period, { date, from, to }: Filters) {
  const opens = from ? clockHours(from) : 0;
  const closes = !to ? 99 : clockHours(to) + (clockHours(to) <= opens ? 24 : 0);
  const inWindowOf = (day: string) =>
    period.starts_at >= instantAt(day, opens) && period.ends_at <= instantAt(day, closes);

  if (date && from && to && closes >= 25) return inWindowOf(date);
  const listed = listingDateOf(venue.open_hours, period.starts_at)!;
  if (date && listed !== date) return false;
  const calendar = nepalDateOf(period.starts_at);
  return from && to ? [calendar, plusDays(calendar, -1)].some(inWindowOf) : inWindowOf(listed);
}

function everySlot(venue: Built, asked: Filters, now: string) {
  const days = Array.from({ length: 33 }, (_, days) => plusDays(TODAY, days - 1)).filter(
    (day) => !asked.date || (day >= plusDays(asked.date, -1) && day <= plusDays(asked.date, 1)),
  );
  return days
    .flatMap((day) => openHoursOn(venue.open_hours, day).map((hour) => instantAt(day, hour)))
    .map((startsAt) => periodOf(startsAt, asked.hours ?? 1))
    .filter((period) => !problemWithHours(period, venue.open_hours, now, "player"))
    .filter((period) => isAtTheTimeAsked(venue, period, asked))
    .flatMap((period) => {
      const overlaps = (other: Period) =>
        other.starts_at < period.ends_at && period.starts_at < other.ends_at;
      return venue.courts
        .filter((court) => court.format === (asked.format ?? court.format))
        .filter(
          (court) => !venue.taken.some((each) => each.court_id === court.id && overlaps(each)),
        )
        .filter((court) =>
          hourStartsIn(period).every(
            (hour) => priceOfHour(court, nepalHourOf(hour)) <= (asked.max_price ?? Infinity),
          ),
        )
        .map((court) => ({
          court_id: court.id,
          starts_at: period.starts_at,
          price_npr: priceOfPeriod(court, period),
        }))
        .sort((a, b) => a.price_npr - b.price_npr)
        .slice(0, 1);
    });
}

function bruteForce(venues: Built[], asked: Filters, now: string) {
  const needsSlot = asked.date ?? asked.from ?? asked.to ?? asked.hours ?? asked.max_price;
  const rows = venues.flatMap((venue) => {
    const courts = venue.courts.filter((court) => court.format === (asked.format ?? court.format));
    const lacks = asked.amenities
      ?.split(",")
      .some((each) => !venue.amenities.join().includes(each));
    if (courts.length === 0 || lacks || venue.area !== (asked.area ?? venue.area)) return [];
    const slots = everySlot(venue, asked, now);
    if (needsSlot && slots.length === 0) return [];

    const hourly = courts.flatMap((court) =>
      [...Array(24).keys()].map((hour) => priceOfHour(court, hour)),
    );
    const prices = needsSlot ? slots.map((slot) => slot.price_npr) : hourly;
    const order = [
      venue.favourite ? 0 : 1,
      asked.sort === "price" && Math.min(...prices),
      asked.sort === "soonest" && (slots[0]?.starts_at ?? "never"),
      asked.sort !== "name" && asked.lat && venue.lat.toFixed(2),
      venue.name,
      venue.id,
    ].join();
    const card = {
      id: venue.id,
      favourite: Boolean(venue.favourite),
      lowest_price_npr: Math.min(...hourly),
      free_slots: slots.slice(0, FREE_SLOTS_PER_CARD),
    };
    return { order, card };
  });
  return rows.sort((a, b) => (a.order < b.order ? -1 : 1)).map((row) => row.card);
}

async function allPages(client: TestClient, query: Search): Promise<VenueCard[]> {
  const { data, next_cursor: cursor } = await client.call(searchApi.venues, { query });
  return cursor ? [...data, ...(await allPages(client, { ...query, cursor }))] : data;
}

test("all pages together are what a brute-force search by core's rules gives", async ({
  server,
}) => {
  const player = await server.signUp("player");
  let cardsCompared = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(venuePlan, { minLength: 6, maxLength: 10 }),
      fc.array(filters, { minLength: 6, maxLength: 6 }),
      fc.nat(47).map((halfHours) => plusMinutes(at(0), 30 * halfHours)),
      async (plans, searches, now) => {
        await server.db
          .updateTable("venues")
          .set({ active: false })
          .where("active", "=", true)
          .execute();
        await server.moveClockTo(now, { sweep: false });
        const venues = await Promise.all(plans.map((plan) => build(server, player, plan)));
        for (const asked of searches) {
          const expected = bruteForce(venues, asked, now);
          const query = { ...asked, lng: asked.lat && venues[0]!.lng };
          expect(await allPages(player, query), JSON.stringify(asked)).toMatchObject(expected);
          cardsCompared += expected.length;
        }
      },
    ),
    { numRuns: 15, endOnFailure: true },
  );
  expect(cardsCompared).toBeGreaterThan(100);
});
