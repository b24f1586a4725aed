import { countLabel, type NewVenue, newVenue, type PageQuery, type Venue } from "@futsal/core";
import { keepImages, releaseImages } from "../images";
import {
  checkPatched,
  type Db,
  mapPage,
  notFound,
  type Platform,
  type Quota,
  refused,
  type RequestKey,
  type Row,
  spendQuota,
  transact,
  transactOnce,
  type Tx,
  type Viewer,
} from "../platform";
import { announceSlotsChanged } from "./claims";
import * as queries from "./queries";

const NEW_VENUES: Quota = {
  name: "venues",
  most: 50,
  minutes: 24 * 60,
  message: "You have added many venues today. Add more tomorrow",
};

const present = (venue: Row<"venues">, courts: Row<"courts">[]): Venue => ({
  ...venue,
  photos: venue.pictures.map(({ url }) => url),
  courts: courts.filter((court) => court.venue_id === venue.id),
});

/** Its owner sees a venue whole; others see it only while it is listed, with its active courts. */
export async function getVenue(db: Db, viewer: Viewer | null, id: string) {
  const venue = await queries.findVenue(db, id);
  const isVisible = ({ active }: { active: boolean }) => active || venue?.owner_id === viewer?.id;
  if (!venue || !isVisible(venue)) throw notFound("Venue");
  return present(venue, (await queries.courtsOfVenues(db, [id])).filter(isVisible));
}

export async function listOwnVenues(db: Db, owner: Viewer, page: PageQuery) {
  const venues = await queries.listVenuesOf(db, owner.id, page);
  const ids = venues.data.map(({ id }) => id);
  const courts = await queries.courtsOfVenues(db, ids);
  return mapPage(venues, (venue) => present(venue, courts));
}

export async function lockOwnVenue(tx: Tx, owner: Viewer, id: string) {
  const venue = await queries.lockVenue(tx, id);
  if (venue?.owner_id !== owner.id) throw notFound("Venue");
  return venue;
}

export async function refuseWhileBooked(tx: Tx, at: { venue_id: string; court_id?: string }) {
  const count = await queries.countFutureBookings(tx, at);
  if (count > 0)
    throw refused("has_bookings", `Cancel ${countLabel(count, "future booking")} first`);
}

export async function createVenue(
  platform: Platform,
  owner: Viewer,
  { photos = [], ...fields }: NewVenue,
  key?: RequestKey,
) {
  const venueId = await transactOnce(platform, key, async (tx, id) => {
    await spendQuota(platform, tx, NEW_VENUES, owner.id);
    const pictures = JSON.stringify(await keepImages(tx, owner.id, photos, "photos"));
    const venue = { ...fields, id, owner_id: owner.id, pictures, created_at: tx.now };
    await queries.insertVenue(tx.db, venue);
  });
  return getVenue(platform.db, owner, venueId);
}

async function replacePictures(tx: Tx, venue: Row<"venues">, photos: string[]) {
  const pictures = await keepImages(tx, venue.owner_id, photos, "photos");
  await releaseImages(tx, present(venue, []).photos);
  return pictures;
}

export async function updateVenue(
  platform: Platform,
  owner: Viewer,
  id: string,
  { photos, ...patch }: Partial<NewVenue>,
) {
  await transact(platform, async (tx) => {
    const venue = await lockOwnVenue(tx, owner, id);
    checkPatched(newVenue, { ...venue, ...patch });
    if (patch.active && venue.barred) {
      const message = "This venue was taken off the marketplace, and only its operator can list it";
      throw refused("venue_barred", message, { active: message });
    }
    if (patch.active === false) await refuseWhileBooked(tx, { venue_id: id });

    const pictures = photos ? await replacePictures(tx, venue, photos) : venue.pictures;
    await queries.changeVenue(tx.db, id, { ...patch, pictures: JSON.stringify(pictures) });
    announceSlotsChanged(tx, id);
  });
  return getVenue(platform.db, owner, id);
}
