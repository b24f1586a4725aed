import { hourStartsIn, type Period } from "./slots";
import { clockHours, type ClockTime, nepalHourOf } from "./time";

export type Tariff = {
  price_npr: number;
  peak_price_npr: number | null;
  peak_start: ClockTime | null;
  peak_end: ClockTime | null;
};

export const PAY_CHOICES = ["deposit", "full", "counter"] as const;
export type PayChoice = (typeof PAY_CHOICES)[number];

export const sumOf = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0);

/** Multiplies before dividing, since `1500 * 0.55` is a hair above 825. */
export const percentRoundedUp = (amount: number, percent: number) =>
  Math.ceil((amount * percent) / 100);

/** The window holds its start and not its end, and may cross midnight. */
export function isPeakHour({ peak_start, peak_end }: Tariff, hour: number) {
  if (peak_start === null || peak_end === null) return false;
  const start = clockHours(peak_start);
  const end = clockHours(peak_end);
  const time = hour % 24;
  return start < end ? time >= start && time < end : time >= start || time < end;
}

export const priceOfHour = (tariff: Tariff, hour: number) =>
  tariff.peak_price_npr !== null && isPeakHour(tariff, hour)
    ? tariff.peak_price_npr
    : tariff.price_npr;

export const priceOfPeriod = (tariff: Tariff, period: Period) =>
  sumOf(hourStartsIn(period).map((startsAt) => priceOfHour(tariff, nepalHourOf(startsAt))));

export const depositOf = (priceNpr: number, depositPct: number) =>
  percentRoundedUp(priceNpr, depositPct);

export function payChoicesAt(venue: { deposit_pct: number; allow_counter_payment: boolean }) {
  const offered: Record<PayChoice, boolean> = {
    deposit: venue.deposit_pct > 0 && venue.deposit_pct < 100,
    full: true,
    counter: venue.allow_counter_payment,
  };
  return PAY_CHOICES.filter((choice) => offered[choice]);
}
