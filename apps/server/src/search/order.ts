import type { VenueSearch } from "@futsal/core";
import { z } from "zod";
import { cheapestOffer, type Prospect } from "./free-slots";
import type { Listing } from "./listing";
import { isOnSale, lowestPriceAt, priceFloorAt, type Wish } from "./wish";

/** Later than any hour, and unlike Infinity it survives a cursor's JSON. */
const NEVER = 1e9;

/** A venue's place in a list: by each field in turn, lowest first. The last one's is the cursor. */
export const rank = z.object({
  mismatch: z.number(),
  unpinned: z.number(),
  /** The price or the hour that the list is sorted by. */
  lead: z.number(),
  distance: z.number(),
  name: z.string(),
  id: z.string(),
});
export type Rank = z.output<typeof rank>;

export const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export const compareRanks = (a: Rank, b: Rank) =>
  a.mismatch - b.mismatch ||
  a.unpinned - b.unpinned ||
  a.lead - b.lead ||
  a.distance - b.distance ||
  compareText(a.name, b.name) ||
  compareText(a.id, b.id);

export type Lead = {
  /** No venue has less. Left out where it takes a look at every venue to tell. */
  floor?: number;
  /** What the venue would have if nothing were booked. */
  atBest(listing: Listing): number;
  /** Left out where bookings have no bearing. */
  actual?(venue: Prospect): number;
};

export function leadOf({ sort }: VenueSearch, wish: Wish): Lead {
  if (sort === "soonest") {
    return {
      floor: wish.starts[0],
      atBest: (listing) => wish.starts.find((start) => isOnSale(listing, start, wish)) ?? NEVER,
      actual: ({ offers }) => offers[0]?.start ?? NEVER,
    };
  }
  if (sort !== "price") return { floor: 0, atBest: () => 0 };
  if (!wish.required) return { atBest: (listing) => lowestPriceAt(listing, wish) };
  return {
    atBest: (listing) => priceFloorAt(listing, wish),
    actual: (venue) => cheapestOffer(venue)?.price ?? NEVER,
  };
}
