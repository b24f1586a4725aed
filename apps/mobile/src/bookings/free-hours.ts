import {
  type Booking,
  type DayGrid,
  type FreeSlot,
  hoursBetween,
  hourStartsIn,
  type Instant,
  MAX_BOOKING_HOURS,
  periodOf,
  type Slot,
  sumOf,
} from "@futsal/core";
import { periodWanted, type WantedHours } from "./orders";

type GridCourt = DayGrid["courts"][number];

const OFFERS_OF_A_KIND = 2;

/** The unbroken free hours from a start, up to `most` of them. */
function freeRun(court: GridCourt, startsAt: Instant, most: number) {
  const run: Slot[] = [];
  for (const hour of hourStartsIn(periodOf(startsAt, most))) {
    const slot = court.slots.find(({ starts_at }) => starts_at === hour);
    if (slot?.state !== "free") break;
    run.push(slot);
  }
  return run;
}

export function freeSlotOn(
  court: GridCourt,
  starts_at: Instant,
  hours: number,
): FreeSlot | undefined {
  const run = freeRun(court, starts_at, hours);
  if (run.length < hours) return undefined;
  const price_npr = sumOf(run.map((slot) => slot.price_npr));
  return { court_id: court.id, court_name: court.name, starts_at, hours, price_npr };
}

const courtOf = (grid: DayGrid, wanted: WantedHours) =>
  grid.courts.find(({ id }) => id === wanted.court_id);

/** Runs one day's grid on into the next, for a venue that does not close between them. */
export const continuedBy = (grid: DayGrid, next: DayGrid): DayGrid => ({
  ...grid,
  courts: grid.courts.map((court) => ({
    ...court,
    slots: court.slots.concat(next.courts.find(({ id }) => id === court.id)?.slots ?? []),
  })),
});

export function longestStay(grid: DayGrid, wanted: WantedHours) {
  const court = courtOf(grid, wanted);
  return court ? freeRun(court, wanted.starts_at, MAX_BOOKING_HOURS).length : 0;
}

export function isTaken(grid: DayGrid, wanted: WantedHours) {
  const hours = hourStartsIn(periodWanted(wanted));
  const slots = courtOf(grid, wanted)?.slots ?? [];
  return slots.some(({ starts_at, state }) => hours.includes(starts_at) && state !== "free");
}

/** The player's own booking in these hours, which the grid shows only as booked. */
export function ownBookingIn(upcoming: Booking[], wanted: WantedHours) {
  const { starts_at, ends_at } = periodWanted(wanted);
  return upcoming.find(
    (own) => own.court_id === wanted.court_id && own.starts_at < ends_at && own.ends_at > starts_at,
  );
}

/** A court as it would be once a booking has left it. */
export function vacated(court: GridCourt, booking: Booking): GridCourt {
  const held = court.id === booking.court_id ? hourStartsIn(booking) : [];
  const freed = (slot: Slot): Slot =>
    held.includes(slot.starts_at) ? { ...slot, state: "free" } : slot;
  return { ...court, slots: court.slots.map(freed) };
}

/** What the venue still has for someone who lost these hours. */
export function alternativesIn(grid: DayGrid, lost: WantedHours) {
  const ownCourt = courtOf(grid, lost);
  const others = grid.courts.filter((court) => court !== ownCourt);
  const courts = ownCourt ? [ownCourt, ...others] : others;
  const freeAt = (among: GridCourt[], start: Instant) =>
    among.flatMap((court) => freeSlotOn(court, start, lost.hours) ?? []);
  const hoursAway = (slot: FreeSlot) => Math.abs(hoursBetween(lost.starts_at, slot.starts_at));

  const nearest = (courts[0]?.slots ?? [])
    .filter(({ starts_at }) => starts_at !== lost.starts_at)
    .flatMap(({ starts_at }) => freeAt(courts, starts_at).slice(0, 1))
    .sort((a, b) => hoursAway(a) - hoursAway(b))
    .slice(0, OFFERS_OF_A_KIND);

  const left = longestStay(grid, lost);
  const shorter =
    ownCourt && left > 0 && left < lost.hours && freeSlotOn(ownCourt, lost.starts_at, left);

  return {
    otherCourts: freeAt(others, lost.starts_at)
      .sort((a, b) => a.price_npr - b.price_npr)
      .slice(0, OFFERS_OF_A_KIND),
    otherHours: shorter ? [shorter, ...nearest] : nearest,
  };
}
