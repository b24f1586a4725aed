import { expect, test } from "vitest";
import { at } from "../../rules/__tests__/examples";
import { gameTimeLabel, nprLabel, relativeDateLabel } from "../labels";

test.each([
  [0, "NPR 0"],
  [2000, "NPR 2000"],
  [10_000, "NPR 10,000"],
  [125_000, "NPR 1,25,000"],
  [12_345_678, "NPR 1,23,45,678"],
  [-25_000, "NPR -25,000"],
])("%i is shown as %s", (amount, label) => {
  expect(nprLabel(amount)).toBe(label);
});

test.each([
  ["2027-02-06", "Today"],
  ["2027-02-07", "Tomorrow"],
  ["2027-02-05", "Yesterday"],
  ["2027-02-08", "Mon 8 Feb"],
  ["2026-12-31", "Thu 31 Dec 2026"],
])("just after Nepal's midnight, %s is %s", (date, label) => {
  expect(relativeDateLabel(date, at(0.25))).toBe(label);
});

test("a game is labelled in Nepal time", () => {
  expect(gameTimeLabel({ starts_at: at(22), ends_at: at(24) })).toBe("Sat 6 Feb, 10 pm – 12 am");
});
