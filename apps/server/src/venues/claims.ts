import { hoursBetween, type Instant, instantAt, plusHours } from "@futsal/core";
import { type Expression, sql } from "kysely";
import { notFound, Refusal, type Tx, type Viewer, prepared } from "../platform";

const FIRST_HOUR = instantAt("1970-01-01", 0);

/** An instant's hour as `slot_claims` counts it. */
export const claimHourOf = (instant: Instant) => Math.floor(hoursBetween(FIRST_HOUR, instant));

export const instantOfClaimHour = (hour: number) => plusHours(FIRST_HOUR, hour);

/** Whether a booking or a block holds the hour of a court that begins at `startsAt`. */
export const isClaimed = (courtId: Expression<string>, startsAt: Expression<Instant>) =>
  sql<boolean>`exists (
    select from slot_claims where court_id = ${courtId}
      and hour = (select hours_touched(${startsAt}, ${startsAt} + interval '1 hour')))`;

const lockedCourts = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom("courts")
    .innerJoin("venues", "venues.id", "courts.venue_id")
    .selectAll("courts")
    .select(["owner_id", "open_hours", "deposit_pct", "allow_counter_payment", "refund_policy"])
    .select("venues.active as venue_active")
    .where("courts.id", "=", id)
    .forNoKeyUpdate("courts")
    .forShare("venues"),
);

/**
 * Whoever claims hours first queues on the court's row; racing claims would otherwise deadlock.
 * Sharing the venue's row keeps its terms, and its listing, as read until the commit.
 */
export async function lockCourt(tx: Tx, id: string) {
  const [court] = await lockedCourts(tx.db, { id });
  if (!court) throw notFound("Court");
  return court;
}

export type LockedCourt = Awaited<ReturnType<typeof lockCourt>>;

export async function lockOwnCourt(tx: Tx, owner: Viewer, id: string) {
  const court = await lockCourt(tx, id);
  if (court.owner_id !== owner.id) throw notFound("Court");
  return court;
}

/** Locks a court and the others of its venue, in the order of their ids. */
export const lockCourtsBeside = (tx: Tx, id: string) =>
  tx.db
    .selectFrom("courts")
    .select("id")
    .where("venue_id", "=", tx.db.selectFrom("courts").select("venue_id").where("id", "=", id))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

export const announceSlotsChanged = (tx: Tx, venue_id: string) =>
  tx.announce({ to: `venue:${venue_id}`, type: "slots.changed", data: { venue_id } });

/** Awaits the write of a booking or a block, which the database refuses if it overlaps another. */
export async function claimHours<Written>(tx: Tx, court: LockedCourt, write: Promise<Written>) {
  announceSlotsChanged(tx, court.venue_id);
  try {
    return await write;
  } catch (error) {
    const overlaps = (error as { constraint?: string }).constraint === "slot_claims_pkey";
    throw overlaps ? new Refusal(409, "slot_taken", "Slot just taken") : error;
  }
}
