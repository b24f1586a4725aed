import {
  type Court,
  dateLabel,
  formatLabel,
  FORMER_USER,
  gameTimeLabel,
  hourLabel,
  type Instant,
  lengthInHours,
  nepalDateOf,
  nprLabel,
  type OpenHours,
  type Period,
  plusHours,
  scheduleDateOf,
  scheduleSpan,
} from "@futsal/core";

export const bookerLabel = (name: string | null) => name ?? FORMER_USER;

export function courtSummary(court: Court) {
  const peak = court.peak_price_npr ? `, peak ${nprLabel(court.peak_price_npr)}` : "";
  return `${formatLabel(court.format)} · ${nprLabel(court.price_npr)}${peak}`;
}

const dateAndHour = (instant: Instant) =>
  `${dateLabel(nepalDateOf(instant))}, ${hourLabel(instant)}`;

/** `Sat 6 Feb, all day`, `Sat 6 Feb – Mon 8 Feb`, or the hours. */
export function blockLabel(block: Period, openHours: OpenHours) {
  const first = scheduleDateOf(openHours, block.starts_at);
  const last = scheduleDateOf(openHours, plusHours(block.ends_at, -1));
  if (lengthInHours(block) === lengthInHours(scheduleSpan(openHours, first, last))) {
    return first === last
      ? `${dateLabel(first)}, all day`
      : `${dateLabel(first)} – ${dateLabel(last)}`;
  }
  return first === last
    ? gameTimeLabel(block)
    : `${dateAndHour(block.starts_at)} – ${dateAndHour(block.ends_at)}`;
}
