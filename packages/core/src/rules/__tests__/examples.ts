import fc from "fast-check";
import { clockTimeAt, instantAt, plusDays, plusHours, toInstant, WEEKDAYS } from "../time";

export const SATURDAY = "2027-02-06";
export const at = (hour, date = SATURDAY) => instantAt(date, hour);
export const hoursAhead = (hours) => plusHours(at(18), -hours);

/** Saturday 18:00, price 2000, deposit 600, paid in full; 24 h full refund, 6 h partial at 50%. */
export const bookingWith = (changes = {}) => ({
  starts_at: at(18),
  ends_at: at(19),
  status: "confirmed",
  expires_at: null,
  match_id: null,
  price_npr: 2000,
  deposit_npr: 600,
  paid_npr: 2000,
  refund_npr: null,
  shares_npr: 0,
  refund_policy: { full_refund_hours: 24, partial_refund_hours: 6, partial_pct: 50 },
  ...changes,
});

export const daily = (opens, closes) =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, [opens, closes]]));

export const anyDate = fc.nat(3650).map((days) => plusDays("2026-01-01", days));
export const anyInstant = fc
  .integer({ min: Date.parse("2026-01-01"), max: Date.parse("2036-01-01") })
  .map(toInstant);
export const anyClockTime = fc
  .nat(48)
  .map((halves) => clockTimeAt(Math.floor(halves / 2), (halves % 2) * 30));
export const anyPrice = fc.integer({ min: 1, max: 1_000_000 });
