import {
  clockHours,
  type ClockTime,
  clockTimeAt,
  countLabel,
  type Instant,
  lastBookableDate,
  MAX_ALTERNATIVE_COUNT,
  nepalDateOf,
  nprLabel,
  plusDays,
  relativeDateLabel,
  type SearchAlternative,
  type VenueFilters,
} from "@futsal/core";
import { cheapestOffer } from "./free-slots";
import { runSearch, type SearchContext } from "./service";

const MAX_ALTERNATIVES = 4;
const STEPS = [1, 2, 3];

type Change = Omit<SearchAlternative, "venue_count">;
/** Ever larger changes of one kind. Only the first that finds a venue is offered. */
type Ladder = Change[];

const setting = (label: string, set: Change["set"]): Change => ({ label, set, clear: [] });

function clearing(filters: VenueFilters, label: string, names: Change["clear"]): Ladder {
  const clear = names.filter((name) => filters[name]);
  return clear.length > 0 ? [{ label, set: {}, clear }] : [];
}

function shifted(time: ClockTime, hours: number) {
  const hour = Math.floor(clockHours(time)) + hours;
  return clockTimeAt((hour + 24) % 24, Number(time.slice(3)));
}

function otherHours({ from, to }: VenueFilters, way: "later" | "earlier"): Ladder {
  if (!from) return [];
  return STEPS.flatMap((step) => {
    const shift = way === "later" ? step : -step;
    const start = clockHours(from) + shift;
    if (start < 0 || start >= 24) return [];
    return setting(`${step === 1 ? "An hour" : `${step} hours`} ${way}`, {
      from: shifted(from, shift),
      ...(to && { to: shifted(to, shift).replace("00:00", "24:00") }),
    });
  });
}

function otherDays({ date }: VenueFilters, now: Instant): Ladder {
  if (!date) return [];
  const [today, last] = [nepalDateOf(now), lastBookableDate(now)];
  const next = date < today ? today : plusDays(date, 1);
  const days = next > last ? [last] : STEPS.map((step) => plusDays(next, step - 1));
  return days
    .filter((day) => day !== date)
    .map((day) => setting(relativeDateLabel(day, now), { date: day }));
}

const shorterGames = ({ hours }: VenueFilters): Ladder =>
  STEPS.map((step) => (hours ?? 1) - step)
    .filter((shorter) => shorter >= 1)
    .map((shorter) => setting(`For ${countLabel(shorter, "hour")}`, { hours: shorter }));

/** The ceiling that just lets in the cheapest slot that fits the other filters. */
async function higherCeiling(context: SearchContext, filters: VenueFilters): Promise<Ladder> {
  if (!filters.max_price) return [];
  const search = { ...filters, max_price: Infinity, sort: "price" } as const;
  const { quest, found } = await runSearch(context, search, { venues: 1 });
  const offer = found[0] && cheapestOffer(found[0]);
  if (!offer) return [];
  const hourly = Array.from(
    { length: quest.wish.hours },
    (_, hour) => offer.court.prices[(offer.start + hour) % 24]!,
  );
  const max_price = Math.max(...hourly);
  return max_price > filters.max_price
    ? [setting(`Up to ${nprLabel(max_price)}`, { max_price })]
    : [];
}

async function firstWithVenues(context: SearchContext, filters: VenueFilters, ladder: Ladder) {
  for (const change of ladder) {
    // A count needs no distances.
    const changed = { ...filters, ...change.set, lat: null, lng: null };
    for (const name of change.clear) changed[name] = null;
    const { found } = await runSearch(context, changed, { venues: MAX_ALTERNATIVE_COUNT });
    if (found.length > 0) return [{ ...change, venue_count: found.length }];
  }
  return [];
}

const NARROWING = [
  "area",
  "bounds",
  "date",
  "from",
  "to",
  "hours",
  "max_price",
  "format",
  "amenities",
] as const;

export async function offerAlternatives(context: SearchContext, filters: VenueFilters) {
  const ladders = [
    otherHours(filters, "later"),
    otherHours(filters, "earlier"),
    await higherCeiling(context, filters),
    shorterGames(filters),
    clearing(filters, "Any court size", ["format"]),
    clearing(filters, "Any amenities", ["amenities"]),
    clearing(filters, "Any area", ["area", "bounds"]),
    otherDays(filters, context.clock.now()),
    clearing(filters, "Any time of day", ["from", "to"]),
    clearing(filters, "Without the search text", ["q"]),
  ];
  const offered: SearchAlternative[] = [];
  for (const ladder of ladders) {
    offered.push(...(await firstWithVenues(context, filters, ladder)));
    if (offered.length === MAX_ALTERNATIVES) break;
  }
  if (offered.length > 0) return offered;

  return firstWithVenues(context, filters, [
    ...clearing(filters, "Without the filters", [...NARROWING]),
    ...clearing(filters, "All venues", ["q", ...NARROWING]),
  ]);
}
