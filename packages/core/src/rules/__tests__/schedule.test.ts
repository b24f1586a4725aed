import fc from "fast-check";
import { expect, test } from "vitest";
import { scheduleDateOf, scheduleSpan } from "../schedule";
import { listingDateOf } from "../slots";
import { clockTimeAt, instantAt, WEEKDAYS } from "../time";

test("a night that closes at 02:00 belongs to the day on which it opened", () => {
  expect(scheduleSpan({ fri: ["18:00", "02:00"] }, "2027-02-05")).toEqual({
    starts_at: instantAt("2027-02-05", 0),
    ends_at: instantAt("2027-02-06", 2),
  });
  expect(scheduleSpan({ fri: ["18:00", "02:00"] }, "2027-02-06", "2027-02-07")).toEqual({
    starts_at: instantAt("2027-02-06", 2),
    ends_at: instantAt("2027-02-08", 0),
  });
});

test("every hour is on a schedule, under the date that players see it on", () => {
  const time = fc.tuple(fc.nat(23), fc.constantFrom(0, 30)).map((parts) => clockTimeAt(...parts));
  const weeks = fc.dictionary(fc.constantFrom(...WEEKDAYS), fc.tuple(time, time));
  fc.assert(
    fc.property(weeks, fc.nat(7 * 24), (openHours, hour) => {
      const instant = instantAt("2027-02-01", hour);
      const date = scheduleDateOf(openHours, instant);
      const { starts_at, ends_at } = scheduleSpan(openHours, date);
      expect(starts_at <= instant && instant < ends_at).toBe(true);
      expect([date, undefined]).toContain(listingDateOf(openHours, instant));
    }),
    { seed: 6, numRuns: 500 },
  );
});
