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

const sortOrigin = ({ search, origin }: Quest) => (search.sort === "name" ? undefined : origin);

function toCandidate(listing: Listing, quest: Quest, lead: Lead, match = 1): Candidate {
  const origin = sortOrigin(quest);
  return {
    mismatch: quest.search.sort ? 0 : Math.round(1000 * (1 - match)),
    unpinned: quest.favourites?.has(listing.id) ? 0 : 1,
    lead: lead.atBest(listing),
    distance: origin ? metresBetween(origin, listing) : 0,
    name: listing.sortName,
    id: listing.id,
    listing,
    offers: [],
  };
}

function* rankingAll(catalogue: Catalogue, quest: Quest, lead: Lead) {
  const { q, area } = quest.search;
  const matches = q ? catalogue.text.search(q) : undefined;
  const narrowed = area ? catalogue.areas.listingsIn(area) : matches?.keys();
  const waiting = new TinyQueue<Candidate>([], compareRanks);
  for (const listing of narrowed ?? catalogue.listings.values()) {
    const match = matches ? matches.get(listing) : 1;
    if (match && admits(listing, quest)) waiting.push(toCandidate(listing, quest, lead, match));
  }
  while (waiting.length > 0) yield waiting.pop()!;
}

/** Goes by distance or name, and hands a venue on once none further along could come before it. */
function* walking(catalogue: Catalogue, quest: Quest, lead: Lead, floor: number) {
  const origin = sortOrigin(quest);
  const pinned = [...(quest.favourites ?? [])]
    .flatMap((id) => catalogue.listings.get(id) ?? [])
    .filter((listing) => admits(listing, quest))
    .map((listing) => toCandidate(listing, quest, lead));
  const waiting = new TinyQueue(pinned, compareRanks);

  for (const listing of origin ? catalogue.nearestFirst(origin) : catalogue.byName()) {
    if (quest.favourites?.has(listing.id) || !admits(listing, quest)) continue;
    const reached = toCandidate(listing, quest, lead);
    waiting.push(reached);
    const { distance, name } = reached;
    const bestAhead = {
      mismatch: 0,
      unpinned: 1,
      lead: floor,
      distance,
      name: origin ? "" : name,
      id: "",
    };
    while (compareRanks(waiting.peek()!, bestAhead) < 0) yield waiting.pop()!;
  }
  while (waiting.length > 0) yield waiting.pop()!;
}

/** The venues that a search admits, by the best rank that each could have. */
export function candidatesFor(catalogue: Catalogue, quest: Quest, lead: Lead) {
  const { q, area, bounds, venue_id } = quest.search;
  return (q ?? area ?? bounds ?? venue_id) || lead.floor === undefined
    ? rankingAll(catalogue, quest, lead)
    : walking(catalogue, quest, lead, lead.floor);
}
