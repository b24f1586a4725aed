import { expect, test } from "vitest";
import { clockTimeLabel, distanceLabel } from "../venue-labels";

test.each([
  ["05:30", "5:30 am"],
  ["12:00", "12 pm"],
  ["18:00", "6 pm"],
  ["00:30", "12:30 am"],
  ["00:00", "midnight"],
  ["24:00", "midnight"],
])("%s reads as %s", (time, label) => expect(clockTimeLabel(time)).toBe(label));

test.each([
  [0, "50 m"],
  [840, "850 m"],
  [990, "1 km"],
  [2440, "2.4 km"],
  [9980, "10 km"],
  [143_400, "143 km"],
])("%i metres read as %s", (metres, label) => expect(distanceLabel(metres)).toBe(label));
