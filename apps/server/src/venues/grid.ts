import {
  BOOKING_HORIZON_DAYS,
  type Court,
  type DayGrid,
  type DayLoad,
  type Instant,
  instantAt,
  isPeakHour,
  lastBookableDate,
  type NepalDate,
  nepalDateOf,
  type OpenHours,
  openHoursOn,
  plusDays,
  priceOfHour,
  type SlotState,
} from "@futsal/core";
import { sql } from "kysely";
import { type Db, notFound, type Platform, prepared } from "../platform";
import { claimHourOf } from "./claims";

// A day's hours may run on until the next day's end.
const HOURS_UNDER_A_DATE = 48;

type CourtWithClaims = Court & { taken: Record<number, SlotState> | null };

const venueWithClaims = prepared(
  (_db, { venueId, first, end }: { venueId: string; first: number; end: number }) => sql<{
    open_hours: OpenHours;
    courts: CourtWithClaims[];
  }>`
    select open_hours, (
      select coalesce(json_agg(court order by id), '[]') from (
        select courts.*, (
          select json_object_agg(hour, case when block_id is null then 'booked' else 'blocked' end)
          from slot_claims
          where court_id = courts.id
            and hour >= ${first}
            and hour < ${end}
        ) as taken
        from courts where venue_id = venues.id and courts.active
      ) as court
    ) as courts
    from venues where id = ${venueId} and active`,
);

/** A listed venue's active courts, with what is taken on these dates by claim hour. One read. */
export async function readAvailability(db: Db, venueId: string, from: NepalDate, to: NepalDate) {
  const first = claimHourOf(instantAt(from, 0));
  const end = claimHourOf(instantAt(to, HOURS_UNDER_A_DATE));
  const [venue] = await venueWithClaims(db, { venueId, first, end });
  if (!venue) throw notFound("Venue");
  return venue;
}

/** The open hours of a date that have not begun. */
function hoursAhead(openHours: OpenHours, date: NepalDate, now: Instant) {
  const midnight = claimHourOf(instantAt(date, 0));
  const runningHour = claimHourOf(now);
  return openHoursOn(openHours, date)
    .map((hour) => ({ hour, claimHour: midnight + hour }))
    .filter(({ claimHour }) => claimHour > runningHour);
}

export async function readGrid(
  { db, clock }: Platform,
  id: string,
  date: NepalDate,
): Promise<DayGrid> {
  const now = clock.now();
  const { open_hours, courts } = await readAvailability(db, id, date, date);
  const hours = date > lastBookableDate(now) ? [] : hoursAhead(open_hours, date, now);
  const rows = hours.map(({ hour, claimHour }) => ({
    hour,
    claimHour,
    starts_at: instantAt(date, hour),
  }));

  const slotsOf = (court: CourtWithClaims) =>
    rows.map(({ hour, claimHour, starts_at }) => ({
      starts_at,
      state: court.taken?.[claimHour] ?? "free",
      price_npr: priceOfHour(court, hour),
      peak: isPeakHour(court, hour),
    }));
  return {
    date,
    courts: courts.map((court) => ({
      id: court.id,
      name: court.name,
      format: court.format,
      slots: slotsOf(court),
    })),
  };
}

export async function readDayLoads({ db, clock }: Platform, id: string): Promise<DayLoad[]> {
  const now = clock.now();
  const yesterday = plusDays(nepalDateOf(now), -1);
  const { open_hours, courts } = await readAvailability(db, id, yesterday, lastBookableDate(now));

  function loadOn(date: NepalDate) {
    const states = hoursAhead(open_hours, date, now).flatMap(({ claimHour }) =>
      courts.map((court) => court.taken?.[claimHour]),
    );
    return {
      date,
      total_slots: states.length,
      free_slots: states.filter((taken) => !taken).length,
    };
  }

  return Array.from({ length: BOOKING_HORIZON_DAYS + 2 }, (_, day) => plusDays(yesterday, day))
    .map(loadOn)
    .filter(({ date, total_slots }) => date !== yesterday || total_slots > 0);
}
