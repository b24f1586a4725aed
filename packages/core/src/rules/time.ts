import moment from "moment";

/** A point in time as `toISOString` writes it, so that `<` and `===` compare instants. */
export type Instant = string;
/** A calendar date in Nepal, such as `2027-02-06`. */
export type NepalDate = string;
/** A time of day in Nepal, from `00:00` to `24:00`. */
export type ClockTime = string;

export const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const NEPAL_OFFSET_MINUTES = 5 * 60 + 45;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const toInstant = (time: Date | number | string): Instant => new Date(time).toISOString();

export const inNepal = (instant: Instant) =>
  moment.utc(Date.parse(instant)).utcOffset(NEPAL_OFFSET_MINUTES);

export const plusMinutes = (instant: Instant, minutes: number): Instant =>
  toInstant(Date.parse(instant) + minutes * MINUTE_MS);

export const plusHours = (instant: Instant, hours: number): Instant =>
  plusMinutes(instant, hours * 60);

export const hoursBetween = (from: Instant, to: Instant) =>
  (Date.parse(to) - Date.parse(from)) / HOUR_MS;

/** `hour` counts from the date's midnight, so 25 is 01:00 on the next day. */
export const instantAt = (date: NepalDate, hour: number): Instant =>
  toInstant(Date.parse(date) + hour * HOUR_MS - NEPAL_OFFSET_MINUTES * MINUTE_MS);

// Most requests ask for dates and weekdays, and `format` is the slowest thing that moment does.
export const nepalDateOf = (instant: Instant): NepalDate =>
  plusMinutes(instant, NEPAL_OFFSET_MINUTES).slice(0, "YYYY-MM-DD".length);

export const nepalHourOf = (instant: Instant) => inNepal(instant).hour();

export const startOfNepalHour = (instant: Instant): Instant =>
  inNepal(instant).startOf("hour").toISOString();

export const plusDays = (date: NepalDate, days: number): NepalDate =>
  nepalDateOf(instantAt(date, days * 24));

export const weekdayOf = (date: NepalDate) => WEEKDAYS[moment.utc(Date.parse(date)).day()]!;

/** `18:30` is 18.5. */
export const clockHours = (time: ClockTime) =>
  Number(time.slice(0, 2)) + Number(time.slice(3)) / 60;

export const clockTimeAt = (hour: number, minute = 0): ClockTime =>
  [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
