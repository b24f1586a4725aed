import { type FreeSlot, links, type VenueTerms } from "@futsal/core";
import { router } from "expo-router";
import { haptics } from "@/lib/haptics";

/** All that checkout shows. */
export type Offer = { venue: VenueTerms; slot: FreeSlot };

let lastTapped: { link: string; offer: Offer } | undefined;

/** Opens checkout from what is already on screen, so it waits for no request. */
export function openCheckout(venue: VenueTerms, slot: FreeSlot) {
  const link = links.checkout({ venue_id: venue.id, ...slot });
  lastTapped = { link, offer: { venue, slot } };
  haptics.tap();
  router.navigate(link);
}

/** Nothing is in hand when the link came from outside, as from a notification. */
export const offerInHand = (link: string) =>
  lastTapped?.link === link ? lastTapped.offer : undefined;
