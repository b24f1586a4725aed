import {
  type ClockTime,
  clockHours,
  hoursBetween,
  type Instant,
  instantAt,
  type NepalDate,
  nepalDateOf,
  plusDays,
  plusHours,
  startOfNepalHour,
  type Weekday,
  weekdayOf,
  WEEKDAYS,
} from "./time";

export const MAX_BOOKING_HOURS = 4;
export const BOOKING_HORIZON_DAYS = 30;
export const MAX_BLOCK_DAYS = 366;

/** A missing weekday is closed. */
export type OpenHours = Partial<Record<Weekday, [opens: ClockTime, closes: ClockTime]>>;
export type Period = { starts_at: Instant; ends_at: Instant };

const range = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);

const dayAfter = (weekday: Weekday) => WEEKDAYS[WEEKDAYS.indexOf(weekday) + 1] ?? WEEKDAYS[0];

/**
 * The whole hours listed under a weekday, counted from its midnight: 18:00–02:00 is 18 to 26.
 * A night that runs into the next day's opening stops there, so that no hour is listed twice.
 */
export function openSpan(openHours: OpenHours, weekday: Weekday): { from: number; to: number } {
  const day = openHours[weekday];
  if (!day) return { from: 0, to: 0 };
  const opens = clockHours(day[0]);
  const closes = clockHours(day[1]);
  const nextDay = openHours[dayAfter(weekday)];
  const reopens = nextDay ? 24 + Math.ceil(clockHours(nextDay[0])) : Infinity;
  return {
    from: Math.ceil(opens),
    to: Math.min(Math.floor(closes <= opens ? closes + 24 : closes), reopens),
  };
}

export function openHoursOn(openHours: OpenHours, date: NepalDate): number[] {
  const { from, to } = openSpan(openHours, weekdayOf(date));
  return range(from, to);
}

/** The date whose grid lists this hour, which after midnight is the day before. */
export function listingDateOf(openHours: OpenHours, startsAt: Instant): NepalDate | undefined {
  const date = nepalDateOf(startsAt);
  return [date, plusDays(date, -1)].find((day) =>
    openHoursOn(openHours, day).includes(hoursBetween(instantAt(day, 0), startsAt)),
  );
}

export const periodOf = (startsAt: Instant, hours: number): Period => ({
  starts_at: startsAt,
  ends_at: plusHours(startsAt, hours),
});

export const lengthInHours = (period: Period) => hoursBetween(period.starts_at, period.ends_at);

export const hourStartsIn = (period: Period): Instant[] =>
  range(0, lengthInHours(period)).map((hour) => plusHours(period.starts_at, hour));

/** No booking that began by then is still running at `time`, which lets an index on the start serve. */
export const earliestRunningStart = (time: Instant) => plusHours(time, -MAX_BOOKING_HOURS);

export const lastBookableDate = (now: Instant) => plusDays(nepalDateOf(now), BOOKING_HORIZON_DAYS);

export type HoursProblem = "already_started" | "venue_closed" | "too_far_ahead";

/** Why these hours cannot be booked, whoever else wants them. Owners may enter the running hour. */
export function problemWithHours(
  period: Period,
  openHours: OpenHours,
  now: Instant,
  by: "player" | "owner",
): HoursProblem | undefined {
  const tooLate =
    by === "owner" ? period.starts_at < startOfNepalHour(now) : period.starts_at <= now;
  if (tooLate) return "already_started";
  for (const startsAt of hourStartsIn(period)) {
    const date = listingDateOf(openHours, startsAt);
    if (!date) return "venue_closed";
    if (date > lastBookableDate(now)) return "too_far_ahead";
  }
  return undefined;
}
