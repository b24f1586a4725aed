import { type Db, notFound, refused, type Viewer } from "../platform";
import { findVenue } from "../venues";
import * as queries from "./queries";

/** Every search by their owner reads them all. */
export const MAX_FAVOURITES = 200;

export async function addFavourite(db: Db, viewer: Viewer, venueId: string) {
  if (!(await findVenue(db, venueId))?.active) throw notFound("Venue");
  const favourites = await queries.readFavourites(db, viewer.id);
  if (favourites.add(venueId).size > MAX_FAVOURITES) {
    throw refused(
      "too_many_favourites",
      `You can keep ${MAX_FAVOURITES} favourites. Remove one first`,
    );
  }
  await queries.insertFavourite(db, viewer.id, venueId);
}

export const removeFavourite = (db: Db, viewer: Viewer, venueId: string) =>
  queries.deleteFavourite(db, viewer.id, venueId);
