import { type NepalDate, nepalDateOf, type Venue, venuesApi } from "@futsal/core";
import { router } from "expo-router";
import { keyFor, queryClient } from "@/api";
import { serverNow } from "@/lib/clock";
import { dayGridQuery, venueQuery } from "./api";

/** The day and hour that a player is looking at. */
export type Browsed = { date?: NepalDate; hour?: number };

/** Asks for the venue and its grid together, rather than one after the other. */
export function openVenue(id: string, { date, hour }: Browsed = {}) {
  queryClient.prefetchQuery(venueQuery(id));
  queryClient.prefetchQuery(dayGridQuery(id, date ?? nepalDateOf(serverNow())));
  router.navigate({ pathname: "/venues/[id]", params: { id, date, hour } });
}

/** The venues that can be read without a connection, the last viewed first. */
export const viewedVenues = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: keyFor(venuesApi.get) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<Venue>(queryKey) ?? []);
