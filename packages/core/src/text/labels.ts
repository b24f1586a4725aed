import type { Period } from "../rules/slots";
import {
  inNepal,
  type Instant,
  instantAt,
  type NepalDate,
  nepalDateOf,
  plusDays,
} from "../rules/time";

/** `NPR 2000`, and from five digits in lakhs: `NPR 1,25,000`. */
export function nprLabel(amount: number) {
  const digits = String(amount);
  return `NPR ${Math.abs(amount) < 10_000 ? digits : digits.replace(/\B(?=(\d\d)*\d{3}$)/g, ",")}`;
}

/** `1 hour`, `2 hours` */
export const countLabel = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** `7:00 pm` */
export const clockLabel = (instant: Instant) => inNepal(instant).format("h:mm a");

/** `7 pm` */
export const hourLabel = (instant: Instant) => inNepal(instant).format("h a");

/** `Sat 6 Feb` */
export const dateLabel = (date: NepalDate) => inNepal(instantAt(date, 0)).format("ddd D MMM");

/** `Today`, `Tomorrow`, `Yesterday`, or the date, with its year unless that is this year. */
export function relativeDateLabel(date: NepalDate, now: Instant) {
  const today = nepalDateOf(now);
  if (date === today) return "Today";
  if (date === plusDays(today, 1)) return "Tomorrow";
  if (date === plusDays(today, -1)) return "Yesterday";
  const year = date.slice(0, 4);
  return today.startsWith(year) ? dateLabel(date) : `${dateLabel(date)} ${year}`;
}

/** `7 pm – 9 pm` */
export const hoursLabel = (period: Period) =>
  `${hourLabel(period.starts_at)} – ${hourLabel(period.ends_at)}`;

/** `Sat 6 Feb, 7 pm – 9 pm` */
export const gameTimeLabel = (period: Period) =>
  `${dateLabel(nepalDateOf(period.starts_at))}, ${hoursLabel(period)}`;
