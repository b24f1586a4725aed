import { lastBookableDate, MINUTE_MS, type NepalDate, nepalDateOf, plusDays } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryClient, useFrame, useOnReconnect, useRefetchOnFocus, useTopic } from "@/api";
import { serverNow } from "@/lib/clock";
import { dayGridQuery, refreshSlots, venueQuery } from "./api";

export const useVenue = (id: string) => useQuery(venueQuery(id));

/** Keeps a venue's grids current while others take and free its hours. */
export function useLiveSlots(venueId: string) {
  useTopic(`venue:${venueId}`);
  useFrame("slots.changed", ({ venue_id }) => venue_id === venueId && refreshSlots(venueId));
  useOnReconnect(() => refreshSlots(venueId));
}

function prefetchNeighbours(venueId: string, date: NepalDate) {
  const now = serverNow();
  for (const day of [plusDays(date, 1), plusDays(date, -1)]) {
    if (day < nepalDateOf(now) || day > lastBookableDate(now)) continue;
    queryClient.prefetchQuery({ ...dayGridQuery(venueId, day), staleTime: MINUTE_MS });
  }
}

export function useDayGrid(venueId: string, date: NepalDate) {
  // The socket does not tell of an hour that has begun, and some networks block it altogether.
  const grid = useQuery({ ...dayGridQuery(venueId, date), refetchInterval: MINUTE_MS });
  useRefetchOnFocus(grid.refetch);
  // The neighbours wait their turn, so that a thin connection serves the day on screen first.
  useEffect(() => {
    if (grid.isSuccess) prefetchNeighbours(venueId, date);
  }, [grid.isSuccess, venueId, date]);
  return grid;
}
