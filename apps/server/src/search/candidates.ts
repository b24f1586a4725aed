import type { VenueSearch } from "@futsal/core";
import TinyQueue from "tinyqueue";
import type { Catalogue } from "./catalogue";
import type { Prospect } from "./free-slots";
import { isWithin, metresBetween, type Position } from "./geography";
import type { Listing } from "./listing";
import { compareRanks, type Lead, type Rank } from "./order";
import { couldSuit, hasFormat, type Wish } from "./wish";

export type Quest = {
  search: VenueSearch;
  wish: Wish;
  origin: Position | undefined;
  /** How many venues are wanted, and how many free slots of each. */
  venues: number;
  slots: number;
  favourites?: Set<string>;
  after?: Rank;
};

export type Candidate = Rank & Prospect;

/** Every filter that can be judged without knowing what is booked. */
function admits(listing: Listing, { search, wish }: Quest) {
  const { venue_id, except_venue_id, bounds, amenities } = search;
  if (venue_id && listing.id !== venue_id) return false;
  if (except_venue_id && listing.id === except_venue_id) return false;
  if (bounds && !isWithin(listing, bounds)) return false;
  if (amenities?.some((amenity) => !listing.amenities.includes(amenity))) return false;
  if (wish.required) return listing.courts.some((court) => couldSuit(court, wish));
  return !wish.format || listing.courts.some((court) => hasFormat(court, wish));
}

/**
 * The venues that a search admits, by the best rank that each could have. Where no text or area
 * narrows them, the catalogue is walked in order of distance or name, and only as far as needed.
 */
export function* candidatesFor(catalogue: Catalogue, quest: Quest, lead: Lead) {
  const { search, favourites } = quest;
  const origin = search.sort === "name" ? undefined : quest.origin;
  const matches = search.q ? catalogue.text.search(search.q) : undefined;
  const waiting = new TinyQueue<Candidate>([], compareRanks);

  function enqueue(listing: Listing) {
    const match = matches ? matches.get(listing) : 1;
    if (!match || !admits(listing, quest)) return undefined;
    const candidate: Candidate = {
      mismatch: search.sort ? 0 : Math.round(1000 * (1 - match)),
      unpinned: favourites?.has(listing.id) ? 0 : 1,
      lead: lead.atBest(listing),
      distance: origin ? metresBetween(origin, listing) : 0,
      name: listing.sortName,
      id: listing.id,
      listing,
      offers: [],
    };
    waiting.push(candidate);
    return candidate;
  }

  const narrowed = search.area ? catalogue.areas.listingsIn(search.area) : matches?.keys();
  if (narrowed || search.bounds || search.venue_id || lead.floor === undefined) {
    for (const listing of narrowed ?? catalogue.listings.values()) enqueue(listing);
  } else {
    [...(favourites ?? [])].flatMap((id) => catalogue.listings.get(id) ?? []).forEach(enqueue);
    for (const listing of origin ? catalogue.nearestFirst(origin) : catalogue.byName()) {
      const reached = !favourites?.has(listing.id) && enqueue(listing);
      if (!reached) continue;
      const { mismatch, unpinned, distance, name } = reached;
      const bestAhead = {
        mismatch,
        unpinned,
        lead: lead.floor,
        distance,
        name: origin ? "" : name,
        id: "",
      };
      while (compareRanks(waiting.peek()!, bestAhead) < 0) yield waiting.pop()!;
    }
  }
  while (waiting.length > 0) yield waiting.pop()!;
}
