import type { FreeSlot, Instant, VenueCard, VenuePin, VenueSuggestion } from "@futsal/core";
import { instantOfClaimHour } from "../venues";
import type { Candidate, Quest } from "./candidates";
import { cheapestOffer, type Offer } from "./free-slots";
import { metresBetween } from "./geography";
import { lowestPriceAt } from "./wish";

/** Writing an instant is slow, and every page needs the same few. This gains 24 a day. */
const instants = new Map<number, Instant>();

function instantOf(hour: number) {
  if (!instants.has(hour)) instants.set(hour, instantOfClaimHour(hour));
  return instants.get(hour)!;
}

const toFreeSlot = ({ court, start, price }: Offer, hours: number): FreeSlot => ({
  court_id: court.id,
  court_name: court.name,
  starts_at: instantOf(start),
  hours,
  price_npr: price,
});

export const toCard = (
  { listing, offers, unpinned }: Candidate,
  { origin, wish, slots }: Quest,
): VenueCard => ({
  id: listing.id,
  name: listing.name,
  area: listing.area,
  lat: listing.lat,
  lng: listing.lng,
  picture: listing.picture,
  deposit_pct: listing.deposit_pct,
  allow_counter_payment: listing.allow_counter_payment,
  refund_policy: listing.refund_policy,
  distance_m: origin ? metresBetween(origin, listing) : null,
  lowest_price_npr: lowestPriceAt(listing, wish),
  favourite: !unpinned,
  free_slots: offers.slice(0, slots).map((offer) => toFreeSlot(offer, wish.hours)),
});

export function toPin(venue: Candidate, { wish }: Quest): VenuePin {
  const { id, name, area, lat, lng } = venue.listing;
  const offer = cheapestOffer(venue);
  const price_npr = offer
    ? Math.round(offer.price / wish.hours)
    : lowestPriceAt(venue.listing, wish);
  return { id, name, area, lat, lng, price_npr };
}

export function toSuggestion({ listing }: Candidate, { origin }: Quest): VenueSuggestion {
  const { id, name, area, address, lat, lng } = listing;
  const distance_m = origin ? metresBetween(origin, listing) : null;
  return { id, name, area, address, lat, lng, distance_m };
}
