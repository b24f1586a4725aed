import {
  type Booking,
  BOOKING_HORIZON_DAYS,
  type FreeSlot,
  hoursBetween,
  hourStartsIn,
  type Instant,
  lastBookableDate,
  lengthInHours,
  nepalDateOf,
  type Period,
  periodOf,
  plusHours,
  priceOfPeriod,
  problemWithHours,
} from "@futsal/core";
import type { Platform, Viewer } from "../platform";
import { claimHourOf, findVenue, readAvailability } from "../venues";
import { listBookings } from "./queries";

const WEEK_HOURS = 7 * 24;
const BOOKINGS_WEIGHED = 20;

const habitOf = (booking: Booking) =>
  `${booking.venue_id} ${claimHourOf(booking.starts_at) % WEEK_HOURS}`;

/** The latest booking at the venue and hour of the week that come up most often. */
function mostUsual(latestFirst: Booking[]) {
  const habits = latestFirst.map(habitOf);
  const timesOf = (booking: Booking) => habits.filter((each) => each === habitOf(booking)).length;
  return latestFirst.toSorted((a, b) => timesOf(b) - timesOf(a))[0];
}

function weeklyTurnsAhead(usual: Period, now: Instant) {
  const firstWeek = Math.ceil(hoursBetween(usual.starts_at, now) / WEEK_HOURS);
  return Array.from({ length: Math.ceil(BOOKING_HORIZON_DAYS / 7) }, (_, week) =>
    periodOf(plusHours(usual.starts_at, (firstWeek + week) * WEEK_HOURS), lengthInHours(usual)),
  );
}

export async function findUsualSlot({ db, clock }: Platform, player: Viewer) {
  const now = clock.now();
  const latest = await listBookings(db, player, { limit: BOOKINGS_WEIGHED }, now);
  const kept = latest.data.filter(({ status }) => status !== "cancelled");
  const usual = mostUsual(kept);
  const venue = usual && (await findVenue(db, usual.venue_id));
  if (!usual || !venue?.active) return null;

  const { courts } = await readAvailability(db, venue.id, nepalDateOf(now), lastBookableDate(now));
  const turns = weeklyTurnsAhead(usual, now)
    .filter((turn) => !problemWithHours(turn, venue.open_hours, now, "player"))
    .filter((turn) => !kept.some(({ starts_at }) => starts_at === turn.starts_at));

  for (const turn of turns) {
    const hours = hourStartsIn(turn).map(claimHourOf);
    const free = courts.filter(({ taken }) => hours.every((hour) => !taken?.[hour]));
    const court = free.find(({ id }) => id === usual.court_id) ?? free[0];
    if (!court) continue;
    const slot: FreeSlot = {
      court_id: court.id,
      court_name: court.name,
      starts_at: turn.starts_at,
      hours: hours.length,
      price_npr: priceOfPeriod(court, turn),
    };
    return { venue, slot };
  }
  return null;
}
