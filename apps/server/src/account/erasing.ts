import { FORMER_USER } from "@futsal/core";
import { signOutEverywhere } from "../auth";
import { anonymiseInChat } from "../chat";
import { anonymiseInFeed } from "../feed";
import type { Db, Tx } from "../platform";

const NO_WALK_IN_CONTACT = { walk_in_name: FORMER_USER, walk_in_phone: null };

const venueIdsOf = (db: Db, ownerId: string) =>
  db.selectFrom("venues").select("id").where("owner_id", "=", ownerId);

/** Once this returns, no booking is being placed at the owner's venues, and none can be. */
export async function closeVenuesOf({ db }: Tx, ownerId: string) {
  await db
    .selectFrom("courts")
    .select("id")
    .where("venue_id", "in", venueIdsOf(db, ownerId))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  await db
    .updateTable("venues")
    .set({ active: false, pictures: "[]" })
    .where("owner_id", "=", ownerId)
    .execute();
}

/** A venue's name and address stay, since its players' payments are listed under them. */
async function eraseCounterNotes({ db }: Tx, ownerId: string) {
  const venueIds = venueIdsOf(db, ownerId);
  await db
    .updateTable("bookings")
    .set(NO_WALK_IN_CONTACT)
    .where("venue_id", "in", venueIds)
    .where("source", "=", "offline")
    .execute();
  await db
    .deleteFrom("blocks")
    .where("court_id", "in", db.selectFrom("courts").select("id").where("venue_id", "in", venueIds))
    .execute();
}

/** A venue may also have taken this number down at its counter. */
export const eraseWalkInsOf = ({ db }: Tx, phone: string) =>
  db.updateTable("bookings").set(NO_WALK_IN_CONTACT).where("walk_in_phone", "=", phone).execute();

/** Removes all that points to a person, except their bookings and payments. Safe to repeat. */
export async function eraseTraces(tx: Tx, userId: string) {
  const { db } = tx;
  await signOutEverywhere(tx, userId);
  await anonymiseInChat(tx, userId);
  await anonymiseInFeed(tx, userId);
  await eraseCounterNotes(tx, userId);
  await db.deleteFrom("images").where("owner_id", "=", userId).execute();
  await db.deleteFrom("slot_alerts").where("user_id", "=", userId).execute();
  await db.deleteFrom("favourites").where("user_id", "=", userId).execute();
  await db
    .deleteFrom("user_blocks")
    .where(({ or }) => or({ blocker_id: userId, blocked_id: userId }))
    .execute();
  await db
    .deleteFrom("notifications")
    .where(({ or }) => or({ user_id: userId, actor_id: userId }))
    .execute();
}
