import {
  BOOKING_HORIZON_DAYS,
  type Instant,
  instantAt,
  type NepalDate,
  nepalDateOf,
  type OpenHours,
  openHoursOn,
  plusDays,
} from "@futsal/core";

const hasHoursLeft = (openHours: OpenHours, date: NepalDate, now: Instant) =>
  openHoursOn(openHours, date).some((hour) => instantAt(date, hour) > now);

/** Starts from yesterday while its night still has hours to sell. */
export function bookableDates(openHours: OpenHours, now: Instant) {
  const today = nepalDateOf(now);
  const yesterday = plusDays(today, -1);
  const ahead = Array.from({ length: BOOKING_HORIZON_DAYS + 1 }, (_, day) => plusDays(today, day));
  return hasHoursLeft(openHours, yesterday, now) ? [yesterday, ...ahead] : ahead;
}

/** The wanted date if it can be booked, or else the first with hours left. */
export function dateToShow(openHours: OpenHours, now: Instant, wanted?: NepalDate) {
  const dates = bookableDates(openHours, now);
  if (wanted && dates.includes(wanted)) return wanted;
  return dates.find((date) => hasHoursLeft(openHours, date, now)) ?? nepalDateOf(now);
}
