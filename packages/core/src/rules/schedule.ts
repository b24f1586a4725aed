import { type OpenHours, openSpan, type Period } from "./slots";
import { type Instant, instantAt, type NepalDate, nepalDateOf, plusDays, weekdayOf } from "./time";

function startOfDay(openHours: OpenHours, date: NepalDate) {
  const lastNight = openSpan(openHours, weekdayOf(plusDays(date, -1)));
  return instantAt(date, Math.max(0, lastNight.to - 24));
}

/** The hours of an owner's dates, open or not. A day runs to midnight, or to a later closing. */
export const scheduleSpan = (openHours: OpenHours, first: NepalDate, last = first): Period => ({
  starts_at: startOfDay(openHours, first),
  ends_at: startOfDay(openHours, plusDays(last, 1)),
});

/** The date whose schedule holds an instant. */
export function scheduleDateOf(openHours: OpenHours, instant: Instant): NepalDate {
  const date = nepalDateOf(instant);
  return instant < startOfDay(openHours, date) ? plusDays(date, -1) : date;
}
