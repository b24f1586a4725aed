import { links, listingDateOf, nepalDateOf, problemWithHours } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { isRefusal } from "@/api";
import { useServerNow } from "@/lib/clock";
import { dayGridQuery, offerInHand, useLiveSlots, useVenue } from "@/venues";
import { isTaken, longestStay } from "./free-hours";
import { offerAt, periodWanted, type WantedHours } from "./orders";

export type SlotAddress = WantedHours & { venue_id: string };

/** Starts from what the tapped screen showed, and follows the server once it has answered. */
export function useOffer(address: SlotAddress) {
  const now = useServerNow();
  const venueQuery = useVenue(address.venue_id);
  const venue = venueQuery.data;
  const date =
    (venue && listingDateOf(venue.open_hours, address.starts_at)) ?? nepalDateOf(address.starts_at);
  const gridQuery = useQuery(dayGridQuery(address.venue_id, date));
  const grid = gridQuery.data;
  useLiveSlots(address.venue_id);

  // What the cache held before checkout opened may be older than what is in hand.
  const freshVenue = venueQuery.isFetchedAfterMount && venueQuery.isSuccess ? venue : undefined;
  const freshGrid = gridQuery.isFetchedAfterMount && gridQuery.isSuccess ? grid : undefined;

  const inHand = offerInHand(links.checkout(address));
  const priced = venue && offerAt(venue, address);
  const offer = freshVenue ? priced : (inHand ?? priced);
  const isWithdrawn = isRefusal(venueQuery.error, "not_found") || (freshVenue && !priced);

  return {
    offer,
    venueQuery,
    grid,
    maxHours: Math.max(address.hours, venue && grid ? longestStay(grid, address) : 0),
    isRepriced: Boolean(inHand && offer && inHand.slot.price_npr !== offer.slot.price_npr),
    isTaken: Boolean(freshGrid && isTaken(freshGrid, address)),
    problem: isWithdrawn
      ? ("withdrawn" as const)
      : freshVenue && problemWithHours(periodWanted(address), freshVenue.open_hours, now, "player"),
  };
}
