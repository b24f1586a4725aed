import {
  AMENITY_LABELS,
  countLabel,
  formatLabel,
  type Instant,
  nepalDateOf,
  nprLabel,
  plusDays,
  relativeDateLabel,
  weekdayOf,
  WEEKDAYS,
} from "@futsal/core";
import type { Filters } from "./filters";
import {
  ANY_TIME,
  DAY_PARTS,
  dayPartOf,
  startingAt,
  startLabel,
  startsAhead,
  timeWantedLabel,
  withLength,
} from "./times";

/** A tap makes its change to the filters. */
export type FilterTap = { label: string; change: Filters };

export function shortcutsAt(now: Instant): FilterTap[] {
  const today = nepalDateOf(now);
  const saturday = plusDays(today, WEEKDAYS.indexOf("sat") - WEEKDAYS.indexOf(weekdayOf(today)));
  const isOver = (date: string) => startsAhead(date, now).length === 0;
  return [
    ...(isOver(today) ? [] : [{ label: "Tonight", change: { date: today, ...DAY_PARTS.Evening } }]),
    { label: "Tomorrow morning", change: { date: plusDays(today, 1), ...DAY_PARTS.Morning } },
    {
      label: "Saturday",
      change: { date: isOver(saturday) ? plusDays(saturday, 7) : saturday, ...ANY_TIME },
    },
  ];
}

const isInForce = ({ change }: FilterTap, { date, from, to }: Filters) =>
  change.date === date && change.from === from && change.to === to;

/** What to offer next: the hours of a chosen part of the day, then the other shortcuts. */
export function offeredChips(filters: Filters, now: Instant): FilterTap[] {
  const part = dayPartOf(filters);
  const starts = part ? startsAhead(filters.date, now, part) : [];
  return [
    ...starts.map((hour) => ({ label: startLabel(hour), change: startingAt(hour, filters.hours) })),
    ...shortcutsAt(now).filter((shortcut) => !isInForce(shortcut, filters)),
  ];
}

/** One chip for each filter in force, which takes it off. */
export function activeChips(filters: Filters, now: Instant): FilterTap[] {
  const { q, area, bounds, date, hours, max_price, format, amenities = [] } = filters;
  const chip = (label: string | 0 | undefined, change: Filters) =>
    label ? [{ label, change }] : [];
  const shortcut = shortcutsAt(now).find((each) => isInForce(each, filters));
  const when = shortcut
    ? [chip(shortcut.label, { date: undefined, ...ANY_TIME })]
    : [
        chip(timeWantedLabel(filters), ANY_TIME),
        chip(date && relativeDateLabel(date, now), { date: undefined }),
      ];
  return [
    chip(q && `“${q}”`, { q: undefined }),
    chip(area, { area: undefined }),
    chip(bounds && "Map area", { bounds: undefined }),
    ...when,
    chip(hours && countLabel(hours, "hour"), withLength(filters, 1)),
    chip(max_price && `Up to ${nprLabel(max_price)}`, { max_price: undefined }),
    chip(format && formatLabel(format), { format: undefined }),
    ...amenities.map((amenity) =>
      chip(AMENITY_LABELS[amenity], { amenities: amenities.filter((each) => each !== amenity) }),
    ),
  ].flat();
}
