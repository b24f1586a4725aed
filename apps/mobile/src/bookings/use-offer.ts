import {
  links,
  listingDateOf,
  MAX_BOOKING_HOURS,
  type NepalDate,
  nepalDateOf,
  plusDays,
  plusHours,
  problemWithHours,
  type Venue,
} from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { isRefusal } from "@/api";
import { useServerNow } from "@/lib/clock";
import { dayGridQuery, offerInHand, useLiveSlots, useVenue } from "@/venues";
import { continuedBy, isTaken, longestStay } from "./free-hours";
import { offerAt, periodWanted, type WantedHours } from "./orders";

export type SlotAddress = WantedHours & { venue_id: string };

/** The following day's grid, where the longest game would run into it. */
function useNextGrid(address: SlotAddress, venue: Venue | undefined, date: NepalDate) {
  const nextDate = plusDays(date, 1);
  const lastHour = plusHours(address.starts_at, MAX_BOOKING_HOURS - 1);
  const enabled = venue !== undefined && listingDateOf(venue.open_hours, lastHour) === nextDate;
  const next = useQuery({ ...dayGridQuery(address.venue_id, nextDate), enabled });
  return enabled && next.isFetchedAfterMount ? next.data : undefined;
}

/** Starts from what the tapped screen showed, and follows the server once it has answered. */
export function useOffer(address: SlotAddress) {
  const now = useServerNow();
  const venueQuery = useVenue(address.venue_id);
  const venue = venueQuery.data;
  const date =
    (venue && listingDateOf(venue.open_hours, address.starts_at)) ?? nepalDateOf(address.starts_at);
  const gridQuery = useQuery(dayGridQuery(address.venue_id, date));
  const nextGrid = useNextGrid(address, venue, date);
  const grid = gridQuery.data && nextGrid ? continuedBy(gridQuery.data, nextGrid) : gridQuery.data;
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
