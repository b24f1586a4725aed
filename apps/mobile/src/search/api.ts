import { type Page, searchApi, type VenueCard } from "@futsal/core";
import type { InfiniteData } from "@tanstack/react-query";
import { editItems, keptOffline, keyFor, pagesFor, queryClient, queryFor } from "@/api";
import type { Point } from "@/lib/location";
import { type Filters, paramsOf, sortOf } from "./filters";

const KEPT_SEARCHES = 8;

export type Search = { filters: Filters; here?: Point };

export const resultsQuery = ({ filters, here }: Search) => ({
  ...pagesFor(searchApi.venues, {
    query: { ...paramsOf(filters, here), sort: sortOf(filters, here) },
  }),
  ...keptOffline,
});

export const pinCardQuery = ({ filters, here }: Search, venueId: string) =>
  pagesFor(searchApi.venues, { query: { ...paramsOf(filters, here), venue_id: venueId } });

export const pinsQuery = ({ filters, here }: Search) =>
  queryFor(searchApi.pins, { query: paramsOf(filters, here) });

export const alternativesQuery = ({ filters, here }: Search) =>
  queryFor(searchApi.alternatives, { query: paramsOf(filters, here) });

export const suggestionsQuery = (q: string, here?: Point) =>
  queryFor(searchApi.suggestions, { query: { q, ...here } });

/** Each tap on a filter makes a list, and they would crowd bookings out of the device's copy. */
export function dropOldResults() {
  const cache = queryClient.getQueryCache();
  const newestFirst = cache
    .findAll({ queryKey: keyFor(searchApi.venues), type: "inactive", fetchStatus: "idle" })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newestFirst.slice(KEPT_SEARCHES)) cache.remove(query);
}

export const showFavourite = (id: string, favourite: boolean) =>
  queryClient.setQueriesData<InfiniteData<Page<VenueCard>>>(
    { queryKey: [...keyFor(searchApi.venues), "pages"] },
    (list) =>
      editItems(list, (cards) =>
        cards.map((card) => (card.id === id ? { ...card, favourite } : card)),
      ),
  );
