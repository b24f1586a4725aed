import {
  amountDue,
  type CourtBlock,
  type CourtSchedule,
  type Dashboard,
  hoursBetween,
  hourStartsIn,
  type Instant,
  instantAt,
  isPayable,
  type NepalDate,
  nepalDateOf,
  openHoursOn,
  type Period,
  priceOfHour,
  scheduleSpan,
  type Venue,
} from "@futsal/core";
import { notFound, type Platform, type Viewer } from "../platform";
import { getVenue } from "../venues";
import * as queries from "./queries";

const withDue = <Booking extends queries.BookingRow>(booking: Booking) => ({
  ...booking,
  due_npr: isPayable(booking) ? amountDue(booking) : 0,
});

const holderOf = <Holder extends Period & { court_id: string }>(
  holders: Holder[],
  courtId: string,
  hour: Instant,
) =>
  holders.find(
    (each) => each.court_id === courtId && each.starts_at <= hour && hour < each.ends_at,
  ) ?? null;

/** A booking stays in view even if its hour has since been closed or its court deactivated. */
function layOut(
  venue: Venue,
  date: NepalDate,
  bookings: queries.BookingRow[],
  blocks: CourtBlock[],
): CourtSchedule[] {
  const scheduled = bookings.map(withDue);
  const openHours = openHoursOn(venue.open_hours, date);
  const midnight = instantAt(date, 0);
  const hours = hourStartsIn(scheduleSpan(venue.open_hours, date)).map((starts_at) => ({
    starts_at,
    hour: hoursBetween(midnight, starts_at),
  }));

  const schedules = venue.courts.map((court) => ({
    ...court,
    slots: hours.flatMap(({ starts_at, hour }) => {
      const booking = holderOf(scheduled, court.id, starts_at);
      if (!booking && !(court.active && openHours.includes(hour))) return [];
      const block = holderOf(blocks, court.id, starts_at);
      return { starts_at, price_npr: priceOfHour(court, hour), booking, block };
    }),
  }));
  return schedules.filter(({ slots }) => slots.length > 0);
}

export async function readDashboard(
  { db, clock }: Platform,
  owner: Viewer,
  venueId: string,
  date: NepalDate,
): Promise<Dashboard> {
  const venue = await getVenue(db, owner, venueId);
  if (venue.owner_id !== owner.id) throw notFound("Venue");

  const now = clock.now();
  const day = scheduleSpan(venue.open_hours, date);
  const takingsDate = date < nepalDateOf(now) ? date : nepalDateOf(now);
  const courtIds = venue.courts.map(({ id }) => id);
  const [bookings, blocks, takings, pending, owedCash] = await Promise.all([
    queries.bookingsDuring(db, venueId, day),
    queries.blocksDuring(db, courtIds, day),
    queries.takingsOn(db, venueId, takingsDate),
    queries.bookingsToConfirm(db, venueId, now),
    queries.bookingsOwedCash(db, venueId),
  ]);

  return {
    date,
    courts: layOut(venue, date, bookings, blocks),
    takings: { date: takingsDate, ...takings },
    pending: pending.map(withDue),
    cash_owed: owedCash.map(withDue),
  };
}
