import {
  clockHours,
  type ClockTime,
  clockTimeAt,
  clockTimeLabel,
  type Instant,
  instantAt,
  type NepalDate,
} from "@futsal/core";

/** A game starts no earlier than `from` and ends no later than `to`, which may be past midnight. */
export type TimeWanted = { from?: ClockTime; to?: ClockTime; hours?: number };

export const DAY_PARTS = {
  Morning: { from: "05:00", to: "12:00" },
  Afternoon: { from: "12:00", to: "17:00" },
  Evening: { from: "17:00", to: "24:00" },
};
export type DayPart = keyof typeof DAY_PARTS;
export const DAY_PART_NAMES = Object.keys(DAY_PARTS) as DayPart[];

export const ANY_TIME = { from: undefined, to: undefined };
const WHOLE_DAY = { from: DAY_PARTS.Morning.from, to: DAY_PARTS.Evening.to };

export const dayPartOf = ({ from, to }: TimeWanted) =>
  DAY_PART_NAMES.find((part) => DAY_PARTS[part].from === from && DAY_PARTS[part].to === to);

export const dayPartAround = ({ from = "" }: TimeWanted) =>
  DAY_PART_NAMES.find((part) => DAY_PARTS[part].from <= from && from < DAY_PARTS[part].to);

/** The window that holds one start and no other. */
export function startingAt(hour: number, hours = 1) {
  const end = hour + hours;
  return { from: clockTimeAt(hour), to: clockTimeAt(end > 24 ? end - 24 : end) };
}

export function exactStartOf({ from, to, hours }: TimeWanted) {
  const hour = from === undefined ? undefined : clockHours(from);
  return hour !== undefined && startingAt(hour, hours).to === to ? hour : undefined;
}

/** "At 7 pm" stays at 7 pm when the game grows longer or shorter. */
export function withLength(wanted: TimeWanted, hours: number): TimeWanted {
  const start = exactStartOf(wanted);
  return {
    hours: hours > 1 ? hours : undefined,
    ...(start !== undefined && startingAt(start, hours)),
  };
}

/** The starts that are still ahead, in one part of the day or in all of it. */
export function startsAhead(date: NepalDate | undefined, now: Instant, part?: DayPart) {
  const { from, to } = part ? DAY_PARTS[part] : WHOLE_DAY;
  const first = clockHours(from);
  return Array.from({ length: clockHours(to) - first }, (_, index) => first + index).filter(
    (hour) => !date || instantAt(date, hour) > now,
  );
}

export const startLabel = (hour: number) => clockTimeLabel(clockTimeAt(hour));

export function timeWantedLabel(wanted: TimeWanted) {
  const start = exactStartOf(wanted);
  if (start !== undefined) return `At ${startLabel(start)}`;
  const { from, to } = wanted;
  return dayPartOf(wanted) ?? (from && to && `${clockTimeLabel(from)} – ${clockTimeLabel(to)}`);
}
