import type { VenueSearch } from "@futsal/core";
import TinyQueue from "tinyqueue";
import type { Catalogue } from "./catalogue";
import { findOffers, type Prospect, type ReadTakenHours } from "./free-slots";
import { isWithin, metresBetween, type SpherePoint } from "./geography";
import type { Listing } from "./listing";
import { compareRanks, type Rank } from "./order";
import { couldSuit, hasFormat, isOnSale, lowestPriceAt, priceFloorAt, type Wish } from "./wish";

const MAX_VENUES_PER_READ = 1000;
/** Later than any hour, and unlike Infinity it survives a cursor's JSON. */
const NEVER = 1e9;

export type Quest = {
  search: VenueSearch;
  wish: Wish;
  origin: SpherePoint | undefined;
  /** How many venues are wanted, and how many free slots of each. */
  venues: number;
  slots: number;
  favourites?: Set<string>;
  after?: Rank;
};

export type Found = Rank & Prospect;

export const cheapestOffer = ({ offers }: Prospect) =>
  offers.reduce((best, offer) => (offer.price < best!.price ? offer : best), offers[0]);

/** What a list is sorted by. Where bookings bear on it, `atBest` is the most that can be hoped. */
type Lead = { atBest(listing: Listing): number; actual?(found: Found): number };

function leadOf({ search, wish }: Quest): Lead {
  if (search.sort === "soonest") {
    return {
      atBest: (listing) => wish.starts.find((start) => isOnSale(listing, start, wish)) ?? NEVER,
      actual: ({ offers }) => offers[0]?.start ?? NEVER,
    };
  }
  if (search.sort !== "price") return { atBest: () => 0 };
  if (!wish.required) return { atBest: (listing) => lowestPriceAt(listing, wish) };
  return {
    atBest: (listing) => priceFloorAt(listing, wish),
    actual: (found) => cheapestOffer(found)?.price ?? NEVER,
  };
}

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

function candidatesFor(catalogue: Catalogue, quest: Quest, lead: Lead) {
  const { search, origin, favourites } = quest;
  const matches = search.q ? catalogue.text.search(search.q) : undefined;
  const inArea = search.area ? catalogue.areas.listingsIn(search.area) : undefined;

  const candidates: Found[] = [];
  for (const listing of inArea ?? matches?.keys() ?? catalogue.listings.values()) {
    const match = matches ? matches.get(listing) : 1;
    if (!match || !admits(listing, quest)) continue;
    candidates.push({
      mismatch: search.sort ? 0 : Math.round(1000 * (1 - match)),
      unpinned: favourites?.has(listing.id) ? 0 : 1,
      lead: lead.atBest(listing),
      distance: origin && search.sort !== "name" ? metresBetween(origin, listing.point) : 0,
      name: listing.sortName,
      id: listing.id,
      listing,
      offers: [],
    });
  }
  return candidates;
}

/**
 * The first venues of a search. They queue by the best rank that they could have, and bookings are
 * read for a few at a time, until no venue still waiting could come before the last one wanted.
 */
export async function findVenues(catalogue: Catalogue, quest: Quest, read: ReadTakenHours) {
  const { search, wish, venues, after } = quest;
  const lead = leadOf(quest);
  const isUnseen = (venue: Found) => !after || compareRanks(venue, after) > 0;
  const slots = Math.max(quest.slots, wish.required || lead.actual ? 1 : 0);
  const mayGetCheaper = (venue: Found) =>
    search.sort === "price" && (lead.actual?.(venue) ?? 0) > venue.lead;
  const hasEnough = (venue: Found) => venue.offers.length >= slots && !mayGetCheaper(venue);

  const candidates = candidatesFor(catalogue, quest, lead);
  const waiting = new TinyQueue(
    after && !lead.actual ? candidates.filter(isUnseen) : candidates,
    compareRanks,
  );
  const found: Found[] = [];
  const couldPlace = (next: Found | undefined, last = found[venues - 1]) =>
    next && (!last || compareRanks(next, last) < 0);

  for (let size = wish.required ? 2 * venues : venues; couldPlace(waiting.peek()); size *= 3) {
    const length = Math.min(size, waiting.length, MAX_VENUES_PER_READ);
    const batch = Array.from({ length }, () => waiting.pop()!);
    await findOffers(batch, wish, hasEnough, read);
    for (const venue of batch) {
      venue.lead = lead.actual?.(venue) ?? venue.lead;
      if (isUnseen(venue) && (venue.offers.length > 0 || !wish.required)) found.push(venue);
    }
    found.sort(compareRanks);
  }
  return found.slice(0, venues);
}
