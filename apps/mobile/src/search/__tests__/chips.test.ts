import { instantAt } from "@futsal/core";
import { activeChips, offeredChips } from "../chips";
import { startingAt, withLength } from "../times";
import { townOf } from "../town";

const MONDAY = "2027-02-01";
const SATURDAY = "2027-02-06";

const labelsOf = (chips) => chips.map(({ label }) => label);
const changeOf = (chips, label) => chips.find((chip) => chip.label === label).change;

test("shortcuts go by Nepal's date, while UTC is still on the day before", () => {
  const chips = offeredChips({}, instantAt(SATURDAY, 5));
  expect(changeOf(chips, "Tonight").date).toBe(SATURDAY);
  expect(changeOf(chips, "Saturday").date).toBe(SATURDAY);
  expect(changeOf(chips, "Tomorrow morning").date).toBe("2027-02-07");
});

test("once the last hour has begun, Tonight is gone and Saturday is next week's", () => {
  const chips = offeredChips({}, instantAt(SATURDAY, 23));
  expect(labelsOf(chips)).toEqual(["Tomorrow morning", "Saturday"]);
  expect(changeOf(chips, "Saturday").date).toBe("2027-02-13");
});

test("Tonight opens into the hours that are still ahead", () => {
  const now = instantAt(MONDAY, 21.5);
  const tonight = changeOf(offeredChips({}, now), "Tonight");
  expect(labelsOf(activeChips(tonight, now))).toEqual(["Tonight"]);
  expect(labelsOf(offeredChips(tonight, now))).toEqual([
    "10 pm",
    "11 pm",
    "Tomorrow morning",
    "Saturday",
  ]);
});

test("a longer game keeps its start, past midnight too", () => {
  expect(withLength(startingAt(23), 2)).toEqual({ from: "23:00", to: "01:00", hours: 2 });
});

test("each chip takes off its own filter and no other", () => {
  const now = instantAt(MONDAY, 8);
  const filters = {
    ...{ q: "himal", area: "Balaju", date: MONDAY, hours: 2, max_price: 1800, format: 7 },
    ...startingAt(19, 2),
    amenities: ["parking", "wifi"],
  };
  const chips = activeChips(filters, now);
  expect(labelsOf(chips).join(" | ")).toBe(
    "“himal” | Balaju | At 7 pm | Today | 2 hours | Up to NPR 1800 | 7-a-side | Parking | Wi-Fi",
  );
  for (const { label, change } of chips) {
    const left = labelsOf(activeChips({ ...filters, ...change }, now));
    expect(left).toEqual(labelsOf(chips).filter((each) => each !== label));
  }
});

test("the map opens on the user's town, or else on the one with the most venues", () => {
  const pokhara = { lat: 28.21, lng: 83.98 };
  const kathmandu = [27.7, 27.71].map((lat) => ({ lat, lng: 85.32 }));
  const lakeside = { lat: 28.2, lng: 83.96 };
  const doha = { lat: 25.3, lng: 51.5 };
  expect(townOf([pokhara, ...kathmandu], lakeside)).toEqual([lakeside, pokhara]);
  expect(townOf([pokhara, ...kathmandu], doha)).toEqual(kathmandu);
  expect(townOf([], doha)).toEqual([]);
});
