import fc from "fast-check";
import { expect, test } from "vitest";
import {
  hoursBetween,
  instantAt,
  nepalDateOf,
  nepalHourOf,
  plusDays,
  startOfNepalHour,
  weekdayOf,
} from "../time";
import { anyInstant, at, SATURDAY } from "./examples";

test("18:00 in Nepal is 12:15Z", () => {
  expect(instantAt(SATURDAY, 18)).toBe("2027-02-06T12:15:00.000Z");
});

test("Saturday 05:00 is on Saturday while UTC is still on Friday", () => {
  expect(at(5)).toBe("2027-02-05T23:15:00.000Z");
  expect(weekdayOf(nepalDateOf(at(5)))).toBe("sat");
});

test("the date turns at Nepal's midnight", () => {
  expect(nepalDateOf("2027-02-06T18:14:59.999Z")).toBe("2027-02-06");
  expect(nepalDateOf("2027-02-06T18:15:00.000Z")).toBe("2027-02-07");
});

test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-01", -1, "2027-02-28"],
  ["2027-03-13", 2, "2027-03-15"],
])("%s plus %i days is %s", (date, days, expected) => {
  expect(plusDays(date, days)).toBe(expected);
});

test("dates, hours and weekdays agree with the time zone database", () => {
  const kathmandu = (locale, options) =>
    new Intl.DateTimeFormat(locale, { timeZone: "Asia/Kathmandu", ...options });
  const date = kathmandu("sv", { dateStyle: "short" });
  const hour = kathmandu("en", { hour: "numeric", hourCycle: "h23" });
  const weekday = kathmandu("en", { weekday: "short" });
  fc.assert(
    fc.property(anyInstant, (instant) => {
      const time = Date.parse(instant);
      expect(nepalDateOf(instant)).toBe(date.format(time));
      expect(nepalHourOf(instant)).toBe(Number(hour.format(time)));
      expect(weekdayOf(nepalDateOf(instant))).toBe(weekday.format(time).toLowerCase());
    }),
  );
});

test("every instant lies in an hour that starts at a quarter past in UTC", () => {
  fc.assert(
    fc.property(anyInstant, (instant) => {
      const start = startOfNepalHour(instant);
      expect(start).toMatch(/:15:00\.000Z$/);
      expect(Math.floor(hoursBetween(start, instant))).toBe(0);
    }),
  );
});
