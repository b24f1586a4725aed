import { type NewCourt, newCourt } from "@futsal/core";
import {
  checkPatched,
  type Platform,
  refused,
  type RequestKey,
  transact,
  transactOnce,
  type Viewer,
} from "../platform";
import { announceSlotsChanged, lockOwnCourt } from "./claims";
import { changeCourt, courtsOfVenues, getCourt, insertCourt } from "./queries";
import { lockOwnVenue, refuseWhileBooked } from "./venues";

const MAX_COURTS = 30;

export async function addCourt(
  platform: Platform,
  owner: Viewer,
  venueId: string,
  fields: NewCourt,
  key?: RequestKey,
) {
  const courtId = await transactOnce(platform, key, async (tx, id) => {
    await lockOwnVenue(tx, owner, venueId);
    if ((await courtsOfVenues(tx.db, [venueId])).length >= MAX_COURTS) {
      throw refused("too_many_courts", `A venue holds ${MAX_COURTS} courts at most`);
    }
    await insertCourt(tx.db, { ...fields, id, venue_id: venueId });
    announceSlotsChanged(tx, venueId);
  });
  return getCourt(platform.db, courtId);
}

export const updateCourt = (
  platform: Platform,
  owner: Viewer,
  id: string,
  patch: Partial<NewCourt>,
) =>
  transact(platform, async (tx) => {
    const court = await lockOwnCourt(tx, owner, id);
    const { active = court.active } = patch;
    checkPatched(newCourt, { ...court, ...patch });
    if (!active) await refuseWhileBooked(tx, { venue_id: court.venue_id, court_id: id });

    await changeCourt(tx.db, id, { ...patch, active });
    announceSlotsChanged(tx, court.venue_id);
    return getCourt(tx.db, id);
  });
