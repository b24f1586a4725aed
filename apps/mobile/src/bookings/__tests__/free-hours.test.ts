import fc from "fast-check";
import { aBooking, at, court, gridOf, NOW } from "@/testing/examples";
import { alternativesIn, freeSlotOn, isTaken, longestStay, vacated } from "../free-hours";
import { weeklyStarts } from "../weeks";

const wanted = (hour, hours = 1) => ({ court_id: court.id, starts_at: at(hour), hours });

test("a stay ends at a booked hour, a blocked hour, closing time or four hours", () => {
  const stays = ["..x..", ".#...", "...", "....."].map((signs) =>
    longestStay(gridOf(signs), wanted(17)),
  );
  expect(stays).toEqual([2, 1, 3, 4]);
});

test("the nearest hours keep to the same court where they can", () => {
  const { otherCourts, otherHours } = alternativesIn(gridOf(".xx..", "..x..", "....."), wanted(19));
  expect(otherCourts).toMatchObject([{ court_name: "Court C" }]);
  expect(otherHours).toMatchObject([
    { starts_at: at(18), court_name: "Court B" },
    { starts_at: at(20), court_name: "Court A" },
  ]);
});

test("losing only the second hour offers the first by itself", () => {
  expect(alternativesIn(gridOf(".x"), wanted(17, 2)).otherHours).toMatchObject([wanted(17)]);
});

test("no alternative is itself taken", () => {
  const grids = fc.array(fc.stringMatching(/^[.x#]{5}$/), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      grids,
      fc.integer({ min: 17, max: 21 }),
      fc.integer({ min: 1, max: 4 }),
      (courts, hour, hours) => {
        const grid = gridOf(...courts);
        const offered = Object.values(alternativesIn(grid, wanted(hour, hours))).flat();
        expect(offered.filter((slot) => isTaken(grid, slot))).toEqual([]);
      },
    ),
    { seed: 977 },
  );
});

test("a booking can move onto hours that it holds itself", () => {
  const [column] = gridOf("..xxx").courts;
  const left = vacated(column, aBooking({ ends_at: at(21) }));
  expect(freeSlotOn(left, at(18), 2)).toMatchObject({ price_npr: 4000 });
  expect(freeSlotOn(left, at(20), 2)).toBeUndefined();
});

test("weekly repeats lie ahead and inside the 30 days, however old the booking", () => {
  const weeksOn = (...weeks) => weeks.map((week) => at(19 + week * 7 * 24));
  expect(weeklyStarts(at(19), NOW)).toEqual(weeksOn(1, 2, 3));
  expect(weeklyStarts(weeksOn(-60)[0], NOW)).toEqual(weeksOn(0, 1, 2, 3));
  expect(weeklyStarts(weeksOn(3)[0], NOW)).toEqual([]);
});
