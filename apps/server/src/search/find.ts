import { type Candidate, candidatesFor, type Quest } from "./candidates";
import type { Catalogue } from "./catalogue";
import { findOffers, type ReadTakenHours } from "./free-slots";
import { compareRanks, leadOf } from "./order";

const MAX_VENUES_PER_READ = 1000;
const MAX_GROWTH = 4;
/** Reading a few venues too many costs less than another query. */
const SPARE_PLACES = 6;

/** Enough to fill the places left, at the rate at which candidates have filled them so far. */
function nextBatchSize(tried: number, placed: number, wanted: number) {
  const enough = ((wanted - placed + SPARE_PLACES) * tried) / placed;
  return Math.min(enough, MAX_GROWTH * tried, MAX_VENUES_PER_READ);
}

/**
 * The first venues of a search. Bookings are read for a batch of candidates at a time, until none
 * of those left could come before the last one wanted.
 */
export async function findVenues(catalogue: Catalogue, quest: Quest, read: ReadTakenHours) {
  const { search, wish, venues, after } = quest;
  const lead = leadOf(search, wish);
  const isUnseen = (venue: Candidate) => !after || compareRanks(venue, after) > 0;
  const slots = Math.max(quest.slots, wish.required || lead.actual ? 1 : 0);
  const mayGetCheaper = (venue: Candidate) =>
    search.sort === "price" && (lead.actual?.(venue) ?? 0) > venue.lead;
  const hasEnough = (venue: Candidate) => venue.offers.length >= slots && !mayGetCheaper(venue);

  const candidates = candidatesFor(catalogue, quest, lead);
  const found: Candidate[] = [];
  let next = candidates.next().value;
  let tried = 0;
  let size = wish.required ? 2 * venues : venues;

  while (next) {
    const batch: Candidate[] = [];
    for (; next && batch.length < size; next = candidates.next().value) {
      if (lead.actual || isUnseen(next)) batch.push(next);
    }
    await findOffers(batch, wish, hasEnough, read);
    for (const venue of batch) {
      venue.lead = lead.actual?.(venue) ?? venue.lead;
      if (isUnseen(venue) && (venue.offers.length > 0 || !wish.required)) found.push(venue);
    }

    tried += batch.length;
    const placed = found.filter((venue) => !next || compareRanks(venue, next) < 0).length;
    if (placed >= venues) break;
    size = nextBatchSize(tried, placed, venues);
  }
  return found.sort(compareRanks).slice(0, venues);
}
