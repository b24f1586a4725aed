import { clockTimeAt, listingDateOf, nepalHourOf, searchApi, type Venue } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { queryFor } from "@/api";
import { periodWanted, type WantedHours } from "./orders";

const VENUES_OFFERED = 3;
const NEARBY_METRES = 10_000;

const searchAround = (venue: Venue, wanted: WantedHours) => ({
  lat: venue.lat,
  lng: venue.lng,
  except_venue_id: venue.id,
  date: listingDateOf(venue.open_hours, wanted.starts_at),
  from: clockTimeAt(nepalHourOf(wanted.starts_at)),
  to: clockTimeAt(nepalHourOf(periodWanted(wanted).ends_at) || 24),
  hours: wanted.hours,
  sort: "distance" as const,
});

/** The same hours at the venues nearest to this one. */
export function useNearbyOffers(wanted: WantedHours, venue: Venue | undefined) {
  const { data, isLoading } = useQuery({
    ...queryFor(searchApi.venues, { query: venue && searchAround(venue, wanted) }),
    enabled: venue !== undefined,
  });
  const offers = (data?.data ?? [])
    .flatMap((card) => {
      const slot = card.free_slots.find(({ starts_at }) => starts_at === wanted.starts_at);
      const distance_m = card.distance_m ?? Infinity;
      return slot && distance_m <= NEARBY_METRES ? [{ venue: card, slot, distance_m }] : [];
    })
    // A search puts favourites first, however far away they are.
    .sort((a, b) => a.distance_m - b.distance_m)
    .slice(0, VENUES_OFFERED);
  return { offers, isLoading };
}
