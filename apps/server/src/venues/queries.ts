import { earliestRunningStart, type PageQuery } from "@futsal/core";
import { anyOf, type Db, type NewRow, pageByTime, type RowChange, type Tx } from "../platform";

const venueById = (db: Db, id: string) => db.selectFrom("venues").selectAll().where("id", "=", id);

export const findVenue = (db: Db, id: string) => venueById(db, id).executeTakeFirst();

export const lockVenue = (tx: Tx, id: string) =>
  venueById(tx.db, id).forNoKeyUpdate().executeTakeFirst();

export const listVenuesOf = (db: Db, ownerId: string, page: PageQuery) =>
  pageByTime(
    db.selectFrom("venues").selectAll().where("owner_id", "=", ownerId),
    { table: "venues", time: "created_at", direction: "asc" },
    page,
  );

export const insertVenue = (db: Db, venue: NewRow<"venues">) =>
  db.insertInto("venues").values(venue).execute();

export const changeVenue = (db: Db, id: string, change: RowChange<"venues">) =>
  db.updateTable("venues").set(change).where("id", "=", id).execute();

export const courtsOfVenues = (db: Db, venueIds: string[]) =>
  db
    .selectFrom("courts")
    .selectAll()
    .where("venue_id", "=", anyOf(venueIds))
    .orderBy("id")
    .execute();

export const getCourt = (db: Db, id: string) =>
  db.selectFrom("courts").selectAll().where("id", "=", id).executeTakeFirstOrThrow();

export const insertCourt = (db: Db, court: NewRow<"courts">) =>
  db.insertInto("courts").values(court).execute();

export const changeCourt = (db: Db, id: string, change: RowChange<"courts">) =>
  db.updateTable("courts").set(change).where("id", "=", id).execute();

export async function countFutureBookings(tx: Tx, at: { venue_id: string; court_id?: string }) {
  const { count } = await tx.db
    .selectFrom("bookings")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where(({ and }) => and(at))
    .where("starts_at", ">", earliestRunningStart(tx.now))
    .where("ends_at", ">", tx.now)
    .where("status", "in", ["pending", "confirmed"])
    .executeTakeFirstOrThrow();
  return count;
}
