import fc from "fast-check";
import { expect, test } from "vitest";
import { depositOf, payChoicesAt, priceOfHour, priceOfPeriod } from "../price";
import { periodOf } from "../slots";
import { anyClockTime, anyPrice, at } from "./examples";

const tariff = (peak_start = "18:00", peak_end = "21:00") => ({
  price_npr: 1500,
  peak_price_npr: 2000,
  peak_start,
  peak_end,
});
const peakHoursOf = (court) =>
  [...Array(24).keys()].filter((hour) => priceOfHour(court, hour) !== court.price_npr);

test.each([
  ["18:00", "21:00", [18, 19, 20]],
  ["22:00", "02:00", [0, 1, 22, 23]],
  ["22:00", "24:00", [22, 23]],
  ["22:00", "00:00", [22, 23]],
  ["24:00", "02:00", [0, 1]],
  ["17:30", "19:30", [18, 19]],
])("a peak from %s to %s covers the hours %j", (start, end, hours) => {
  expect(peakHoursOf(tariff(start, end))).toEqual(hours);
});

test("a court with no peak has one price", () => {
  expect(peakHoursOf({ ...tariff(null, null), peak_price_npr: null })).toEqual([]);
});

test("an hour listed after midnight takes the price of its time of day", () => {
  expect(priceOfHour(tariff("00:00", "02:00"), 25)).toBe(2000);
});

test("a booking is priced hour by hour", () => {
  expect(priceOfPeriod(tariff(), periodOf(at(17), 2))).toBe(3500);
});

test("hours cost the same together as apart", () => {
  const anyLength = fc.integer({ min: 1, max: 3 });
  fc.assert(
    fc.property(anyClockTime, anyClockTime, fc.nat(23), anyLength, (from, to, hour, first) => {
      const price = (start, hours) => priceOfPeriod(tariff(from, to), periodOf(at(start), hours));
      expect(price(hour, 4)).toBe(price(hour, first) + price(hour + first, 4 - first));
    }),
  );
});

test.each([
  [30, 2000, 600],
  [55, 1500, 825],
  [30, 1001, 301],
  [1, 1, 1],
  [0, 2000, 0],
])("a deposit of %i%% on %i is %i", (percent, price, deposit) => {
  expect(depositOf(price, percent)).toBe(deposit);
});

test("a deposit is exact, as in integer arithmetic", () => {
  fc.assert(
    fc.property(anyPrice, fc.nat(100), (price, percent) => {
      const exact = (BigInt(price) * BigInt(percent) + 99n) / 100n;
      expect(depositOf(price, percent)).toBe(Number(exact));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [30, false, ["deposit", "full"]],
  [30, true, ["deposit", "full", "counter"]],
  [0, true, ["full", "counter"]],
  [100, false, ["full"]],
])("a %i%% deposit with counter payment %s offers %j", (deposit_pct, counter, choices) => {
  expect(payChoicesAt({ deposit_pct, allow_counter_payment: counter })).toEqual(choices);
});
