// What the filter sheet offers. A value that was chosen elsewhere is always among the options.
import {
  type AreaSummary,
  countLabel,
  COURT_FORMATS,
  formatLabel,
  type Instant,
  MAX_BOOKING_HOURS,
  type NepalDate,
  nepalDateOf,
  nprLabel,
  plusDays,
  relativeDateLabel,
} from "@futsal/core";
import { DAY_PART_NAMES, type DayPart, startLabel, startsAhead } from "./times";

const CEILINGS = [1000, 1200, 1500, 1800, 2000, 2500];

const labelled = <Value>(values: readonly Value[], labelOf: (value: Value) => string) =>
  [...new Set(values)].map((value) => ({ value, label: labelOf(value) }));

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index);

export const DAY_PARTS = labelled(DAY_PART_NAMES, String);
export const FORMATS = labelled(COURT_FORMATS, formatLabel);
export const LENGTHS = labelled(upTo(MAX_BOOKING_HOURS + 1).slice(1), (hours) =>
  countLabel(hours, "hour"),
);

export function days(now: Instant, chosen: NepalDate = nepalDateOf(now)) {
  const week = upTo(7).map((ahead) => plusDays(nepalDateOf(now), ahead));
  return labelled([...week, chosen], (date) => relativeDateLabel(date, now));
}

export const starts = (now: Instant, date?: NepalDate, part?: DayPart) =>
  labelled(startsAhead(date, now, part), startLabel);

export function ceilings(chosen?: number) {
  const amounts = chosen ? [...CEILINGS, chosen].sort((a, b) => a - b) : CEILINGS;
  return labelled(amounts, nprLabel);
}

export function areas(known: AreaSummary[], chosen?: string) {
  const names = known.map(({ name }) => name);
  return labelled(chosen ? [chosen, ...names] : names, String);
}
