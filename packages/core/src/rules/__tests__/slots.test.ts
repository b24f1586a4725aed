import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { listingDateOf, openHoursOn, periodOf, problemWithHours } from "../slots";
import { plusDays, plusMinutes, WEEKDAYS } from "../time";
import { anyClockTime, anyDate, at, daily, SATURDAY } from "./examples";

describe("the hours of a day", () => {
  test.each([
    ["06:00", "22:00", 6, 21],
    ["06:00", "24:00", 6, 23],
    ["06:00", "00:00", 6, 23],
    ["18:00", "02:00", 18, 25],
    ["06:00", "06:00", 6, 29],
    ["00:00", "24:00", 0, 23],
    ["06:30", "21:30", 7, 20],
  ])("%s–%s offers hours %i to %i", (opens, closes, first, last) => {
    const hours = openHoursOn(daily(opens, closes), SATURDAY);
    expect([hours[0], hours.at(-1), hours.length]).toEqual([first, last, last - first + 1]);
  });

  test("a missing weekday is closed", () => {
    expect(openHoursOn({ fri: ["06:00", "22:00"] }, SATURDAY)).toEqual([]);
  });

  test("05:00 takes the hours of its own weekday in Nepal", () => {
    expect(listingDateOf({ sat: ["05:00", "10:00"] }, at(5))).toBe(SATURDAY);
    expect(listingDateOf({ fri: ["05:00", "24:00"] }, at(5))).toBeUndefined();
  });

  test("01:00 is listed under the day that opened", () => {
    expect(listingDateOf({ sat: ["18:00", "02:00"] }, at(1, "2027-02-07"))).toBe(SATURDAY);
  });

  test("whatever the opening hours, each hour is listed under one date", () => {
    const anyOpenHours = fc.dictionary(
      fc.constantFrom(...WEEKDAYS),
      fc.tuple(anyClockTime, anyClockTime),
    );
    fc.assert(
      fc.property(anyOpenHours, anyDate, (openHours, date) => {
        for (const hour of openHoursOn(openHours, date)) {
          expect(listingDateOf(openHours, at(hour, date))).toBe(date);
        }
      }),
      { numRuns: 400 },
    );
  });
});

describe("hours that can be booked", () => {
  const problem = (start, { hours = 1, now = at(10), by = "player", closes = "22:00" } = {}) =>
    problemWithHours(periodOf(start, hours), daily("06:00", closes), now, by);

  test("a player books an hour until it begins", () => {
    expect(problem(at(18), { now: plusMinutes(at(18), -1) })).toBeUndefined();
    expect(problem(at(18), { now: at(18) })).toBe("already_started");
  });

  test("an owner enters the running hour but not one that has ended", () => {
    expect(problem(at(18), { now: plusMinutes(at(18), 59), by: "owner" })).toBeUndefined();
    expect(problem(at(18), { now: at(19), by: "owner" })).toBe("already_started");
  });

  test("every hour of a booking must be open", () => {
    expect(problem(at(20), { hours: 2 })).toBeUndefined();
    expect(problem(at(20), { hours: 3 })).toBe("venue_closed");
  });

  test("a whole hour in UTC is no slot", () => {
    expect(problem("2027-02-06T12:00:00.000Z")).toBe("venue_closed");
  });

  test("all of the thirtieth day ahead is open, its night included, and none of the next", () => {
    const lastDay = plusDays(SATURDAY, 30);
    expect(problem(at(21, lastDay))).toBeUndefined();
    expect(problem(at(25, lastDay), { closes: "02:00" })).toBeUndefined();
    expect(problem(at(6, plusDays(lastDay, 1)))).toBe("too_far_ahead");
  });
});
