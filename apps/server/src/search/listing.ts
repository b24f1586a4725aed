import { type CourtFormat, type OpenHours, openSpan, priceOfHour, WEEKDAYS } from "@futsal/core";
import type { Row } from "../platform";
import { latinWords } from "./text/romanize";
import { nameKey } from "./text/words";

const HOURS_A_WEEK = 7 * 24;
const FIRST_WEEKDAY_OF_1970 = WEEKDAYS.indexOf("thu");
/** It travels in cursors, which have a limit. */
const MAX_SORT_NAME_LENGTH = 100;

export type ListedCourt = {
  id: string;
  name: string;
  format: CourtFormat;
  /** By the hour of the clock. */
  prices: number[];
  lowestPrice: number;
};

function listCourt(court: Row<"courts">): ListedCourt {
  const { id, name, format } = court;
  const prices = Array.from({ length: 24 }, (_, hour) => priceOfHour(court, hour));
  return { id, name, format, prices, lowestPrice: Math.min(...prices) };
}

/** For each hour of the week, its number in the grid that lists it (01:00 may be 25), or -1. */
function gridHoursOf(openHours: OpenHours) {
  const week = new Int8Array(HOURS_A_WEEK).fill(-1);
  WEEKDAYS.forEach((weekday, day) => {
    const { from, to } = openSpan(openHours, weekday);
    for (let hour = from; hour < to; hour++) week[(day * 24 + hour) % HOURS_A_WEEK] = hour;
  });
  return week;
}

/** A venue as search keeps it, with core's rules worked out once for a whole week. */
export const toListing = (venue: Row<"venues">, courts: Row<"courts">[]) => ({
  id: venue.id,
  name: venue.name,
  area: venue.area,
  address: venue.address,
  lat: venue.lat,
  lng: venue.lng,
  amenities: venue.amenities,
  deposit_pct: venue.deposit_pct,
  allow_counter_payment: venue.allow_counter_payment,
  refund_policy: venue.refund_policy,
  picture: venue.pictures[0] ?? null,
  courts: courts.map(listCourt),
  gridHours: gridHoursOf(venue.open_hours),
  areaKey: nameKey(venue.area),
  sortName: latinWords(venue.name).join(" ").slice(0, MAX_SORT_NAME_LENGTH),
});
export type Listing = ReturnType<typeof toListing>;

/** `hour` counts from 1970, as claims do. Negative while the venue is closed. */
export const gridHourAt = (listing: Listing, hour: number) =>
  listing.gridHours[(hour + FIRST_WEEKDAY_OF_1970 * 24) % HOURS_A_WEEK]!;
