import {
  type bookingsApi,
  earliestRunningStart,
  type Instant,
  type ParsedQuery,
  type Payment,
} from "@futsal/core";
import { sql } from "kysely";
import {
  type Db,
  type NewRow,
  pageByTime,
  type RowChange,
  type Tx,
  type Viewer,
  prepared,
} from "../platform";

// Subqueries, because a join would lose a locked booking that was moved while the lock was awaited.
const namedBookings = (db: Db) =>
  db
    .selectFrom("bookings")
    .innerJoin("venues", "venues.id", "bookings.venue_id")
    .selectAll("bookings")
    .select([
      "venues.owner_id",
      "venues.name as venue_name",
      "venues.address as venue_address",
      sql<string>`(select name from courts where id = court_id)`.as("court_name"),
      sql<string | null>`(select display_name from users where id = player_id)`.as("player_name"),
    ]);

const ownPayments = sql<Payment[]>`(
  select coalesce(json_agg(payments order by created_at, id), '[]') from payments
  where booking_id = bookings.id and payments.match_id is null)`.as("payments");

/** One statement, so that the booking and its payments are of one moment. */
export const findBookingWithPayments = prepared((db, { id }: { id: string }) =>
  namedBookings(db).select(ownPayments).where("bookings.id", "=", id),
);

export const findAndLockBooking = prepared((db, { id }: { id: string }) =>
  namedBookings(db).where("bookings.id", "=", id).forNoKeyUpdate("bookings"),
);

const lapsesAt = sql<Instant>`coalesce(expires_at, ends_at)`;

export const lapsedBookings = (tx: Tx) =>
  namedBookings(tx.db)
    // Written out, since a parameter would not match the partial index.
    .where(sql<boolean>`status in ('pending', 'confirmed')`)
    .where(lapsesAt, "<=", tx.now)
    .orderBy(lapsesAt)
    .forNoKeyUpdate("bookings");

export const insertBooking = prepared((db, booking: NewRow<"bookings">) =>
  db.insertInto("bookings").values(booking),
);

export const updateBooking = prepared(
  (db, { id, ...change }: RowChange<"bookings"> & { id: string }) =>
    db.updateTable("bookings").set(change).where("id", "=", id),
);

const pendingBookings = prepared((db, at: { playerId: string; since: Instant; now: Instant }) =>
  db
    .selectFrom("bookings")
    .select(["starts_at", "ends_at", "expires_at"])
    .where("player_id", "=", at.playerId)
    .where("starts_at", ">", at.since)
    .where("status", "=", "pending")
    .where(lapsesAt, ">", at.now),
);

export const pendingBookingsOf = ({ db, now }: Tx, playerId: string) =>
  pendingBookings(db, { playerId, since: earliestRunningStart(now), now });

type Party = Pick<Viewer, "id" | "role">;

const bookingsOf = (db: Db, { id, role }: Party) =>
  namedBookings(db).where(role === "owner" ? "owner_id" : "player_id", "=", id);

const upcomingAt = (now: Instant) => sql<boolean>`(status <> 'cancelled'
  and starts_at > ${earliestRunningStart(now)} and ends_at > ${now})`;

export const upcomingBookingsOf = (db: Db, party: Party, now: Instant) =>
  bookingsOf(db, party).where(upcomingAt(now)).execute();
export const standingBookingsAt = (db: Db, venueId: string) =>
  db
    .selectFrom("bookings")
    .select("id")
    .where("venue_id", "=", venueId)
    .where("status", "in", ["pending", "confirmed"])
    .execute();

export function listBookings(
  db: Db,
  viewer: Viewer,
  { when, status, venue_id, court_id, ...page }: ParsedQuery<typeof bookingsApi.list>,
  now: Instant,
) {
  const upcoming = upcomingAt(now);
  let bookings = bookingsOf(db, viewer).where(({ and }) => and({ status, venue_id, court_id }));
  if (when)
    bookings = bookings.where(({ not }) => (when === "upcoming" ? upcoming : not(upcoming)));

  const direction = when === "upcoming" ? "asc" : "desc";
  return pageByTime(bookings, { table: "bookings", time: "starts_at", direction }, page);
}
