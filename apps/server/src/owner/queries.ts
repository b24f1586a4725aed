import {
  earliestRunningStart,
  type Instant,
  instantAt,
  MAX_DASHBOARD_TASKS,
  type NepalDate,
  type Payment,
  type Period,
} from "@futsal/core";
import { sql } from "kysely";
import { anyOf, type Db } from "../platform";

const namedBookings = (db: Db) =>
  db
    .selectFrom("bookings")
    .select(["id", "court_id", "starts_at", "ends_at", "status"])
    .select(["price_npr", "paid_npr", "refund_npr", "shares_npr"])
    .select([
      sql<string>`(select name from courts where id = court_id)`.as("court_name"),
      sql<string | null>`coalesce(walk_in_name,
        (select display_name from users where id = player_id))`.as("name"),
    ]);

export type BookingRow = Awaited<ReturnType<typeof bookingsDuring>>[number];

export const bookingsDuring = (db: Db, venueId: string, period: Period) =>
  namedBookings(db)
    .where("venue_id", "=", venueId)
    .where("starts_at", ">", earliestRunningStart(period.starts_at))
    .where("starts_at", "<", period.ends_at)
    .where("ends_at", ">", period.starts_at)
    .where("status", "<>", "cancelled")
    .execute();

export const blocksDuring = (db: Db, courtIds: string[], period: Period) =>
  db
    .selectFrom("blocks")
    .selectAll()
    .where("court_id", "=", anyOf(courtIds))
    .where("ends_at", ">", period.starts_at)
    .where("starts_at", "<", period.ends_at)
    .execute();

// Written out, since parameters would not match the partial indexes.
const AWAITS_OWNER = sql<boolean>`status = 'pending' and expires_at is null`;
const IS_CASH_OWED = sql<boolean>`method = 'cash' and status = 'initiated'`;

export const bookingsToConfirm = (db: Db, venueId: string, now: Instant) =>
  namedBookings(db)
    .where("venue_id", "=", venueId)
    .where(AWAITS_OWNER)
    .where("ends_at", ">", now)
    .orderBy("starts_at")
    .orderBy("id")
    .limit(MAX_DASHBOARD_TASKS)
    .execute();

export function bookingsOwedCash(db: Db, venueId: string) {
  const owed = db
    .selectFrom("payments")
    .select([
      "booking_id",
      sql<number>`sum(amount_npr)`.as("owed_npr"),
      sql`min(created_at)`.as("owed_since"),
    ])
    .where("venue_id", "=", venueId)
    .where(IS_CASH_OWED)
    .groupBy("booking_id");
  // With no condition of its own on the venue, no plan can read all of the venue's bookings.
  return namedBookings(db)
    .innerJoin(owed.as("owed"), "owed.booking_id", "bookings.id")
    .select("owed_npr")
    .orderBy("owed_since")
    .orderBy("id")
    .limit(MAX_DASHBOARD_TASKS)
    .execute();
}

const netBy = (method: Payment["method"]) => sql<number>`coalesce(
  sum(case when kind = 'refund' then -amount_npr else amount_npr end)
  filter (where method = ${method}), 0)`;

export const takingsOn = (db: Db, venueId: string, date: NepalDate) =>
  db
    .selectFrom("payments")
    .select([netBy("online").as("online_npr"), netBy("cash").as("cash_npr")])
    .where("venue_id", "=", venueId)
    .where("settled_at", ">=", instantAt(date, 0))
    .where("settled_at", "<", instantAt(date, 24))
    .executeTakeFirstOrThrow();
