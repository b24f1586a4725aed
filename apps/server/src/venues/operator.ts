import { getPresentUser } from "../auth";
import { type Db, notFound, type Platform, refused, transact, type Tx } from "../platform";
import { announceSlotsChanged } from "./claims";
import { changeVenue, lockVenue } from "./queries";
import { refuseWhileBooked } from "./venues";

export const listAllVenues = (db: Db) =>
  db
    .selectFrom("venues")
    .leftJoin("users", "users.id", "venues.owner_id")
    .select(["venues.id", "name", "area", "active", "barred"])
    .select(({ fn }) => fn.coalesce("phone", "email").as("owner"))
    .orderBy("name")
    .execute();

async function setBarred(tx: Tx, id: string, barred: boolean) {
  const venue = await lockVenue(tx, id);
  if (!venue) throw notFound("Venue");
  await changeVenue(tx.db, id, { barred, active: !barred });
  announceSlotsChanged(tx, id);
  return venue;
}

/** Unlists a venue so that its owner cannot list it again. */
export const barVenue = (platform: Platform, id: string, { despiteBookings = false }) =>
  transact(platform, async (tx) => {
    await setBarred(tx, id, true);
    if (!despiteBookings) await refuseWhileBooked(tx, { venue_id: id });
  });

export const relistVenue = (platform: Platform, id: string) =>
  transact(platform, async (tx) => {
    const { barred, owner_id } = await setBarred(tx, id, false);
    if (!barred) throw refused("not_barred", "This venue was not unlisted by the operator");
    await getPresentUser(tx.db, owner_id);
  });
