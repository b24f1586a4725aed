// Hours here are whole Nepal hours counted from 1970, as slot claims count them.
import {
  clockHours,
  type Instant,
  instantAt,
  lastBookableDate,
  type NepalDate,
  type VenueFilters,
} from "@futsal/core";
import { claimHourOf } from "../venues";
import { gridHourAt, type ListedCourt, type Listing } from "./listing";

/** A day's grid may run on until the end of the next day. */
const LONGEST_GRID = 48;

const midnightOf = (date: NepalDate) => claimHourOf(instantAt(date, 0));

/** From–to in hours since midnight. An end at or before the start is on the next day. */
function windowOf({ from, to }: VenueFilters) {
  const opens = from ? clockHours(from) : 0;
  const closes = to ? clockHours(to) : Infinity;
  return {
    from: Math.ceil(opens),
    to: Math.floor(closes <= opens ? closes + 24 : closes),
    /** With both ends it is a stretch of the clock; with one, a stretch of the venue's own day. */
    byClock: Boolean(from && to),
  };
}

/** What the filters ask of one and the same slot. */
export function wishOf(filters: VenueFilters, now: Instant) {
  const { date, from, to, max_price, format } = filters;
  const hours = filters.hours ?? 1;
  const window = windowOf(filters);
  const midnight = date ? midnightOf(date) : undefined;
  const lastMidnight = midnightOf(lastBookableDate(now));
  const overnight = window.byClock && window.to > 24;

  const earliest = midnight === undefined ? 0 : midnight + window.from;
  const end = (midnight ?? lastMidnight) + (overnight && date ? window.to : LONGEST_GRID);
  const starts: number[] = [];
  for (let start = Math.max(earliest, claimHourOf(now) + 1); start < end; start++) {
    const intoWindow = (start - window.from) % 24;
    if (!window.byClock || window.from + intoWindow + hours <= window.to) starts.push(start);
  }

  return {
    hours,
    format,
    window,
    lastMidnight,
    maxPrice: max_price ?? Infinity,
    /** Whether a venue with no such slot is left out. */
    required: Boolean(date ?? from ?? to ?? filters.hours ?? max_price),
    /** The midnight of the grid that must list it. A night's window runs on into the next grid. */
    gridMidnight: overnight ? undefined : midnight,
    /** Every hour at which it could begin somewhere, earliest first. */
    starts,
    clockStarts: [...new Set(starts.slice(0, 24).map((start) => start % 24))],
  };
}
export type Wish = ReturnType<typeof wishOf>;

/** Whether the venue sells the wished hours from this start, taken or not. */
export function isOnSale(listing: Listing, start: number, wish: Wish) {
  for (let hour = start; hour < start + wish.hours; hour++) {
    const gridHour = gridHourAt(listing, hour);
    if (gridHour < 0 || hour - gridHour > wish.lastMidnight) return false;
  }
  const { window, gridMidnight } = wish;
  const gridStart = gridHourAt(listing, start);
  if (gridMidnight !== undefined && start - gridStart !== gridMidnight) return false;
  return window.byClock || (gridStart >= window.from && gridStart + wish.hours <= window.to);
}

export const hasFormat = (court: ListedCourt, { format }: Wish) =>
  !format || court.format === format;

/** The price of all the wished hours, or Infinity if one of them is over the ceiling. */
export function priceFrom(court: ListedCourt, start: number, wish: Wish) {
  let total = 0;
  for (let hour = start; hour < start + wish.hours; hour++) {
    const price = court.prices[hour % 24]!;
    if (price > wish.maxPrice) return Infinity;
    total += price;
  }
  return total;
}

export const couldSuit = (court: ListedCourt, wish: Wish) =>
  hasFormat(court, wish) &&
  court.lowestPrice <= wish.maxPrice &&
  wish.clockStarts.some((start) => priceFrom(court, start, wish) < Infinity);

export function lowestPriceAt(listing: Listing, wish: Wish) {
  let lowest = Infinity;
  for (const court of listing.courts) {
    if (hasFormat(court, wish)) lowest = Math.min(lowest, court.lowestPrice);
  }
  return lowest;
}

/** No slot of the venue that fits the wish costs less. */
export function priceFloorAt(listing: Listing, wish: Wish) {
  let floor = Infinity;
  for (const court of listing.courts) {
    if (!hasFormat(court, wish)) continue;
    for (const start of wish.clockStarts) floor = Math.min(floor, priceFrom(court, start, wish));
  }
  return floor;
}
