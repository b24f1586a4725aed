import { isAhead, type MatchChange, type PublicMatch } from "@futsal/core";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { itemsOf, useFrame, useOnReconnect, useRefetchOnFocus, useTopic } from "@/api";
import { useUser } from "@/auth";
import { useServerNow } from "@/lib/clock";
import { usePaysInApp } from "@/payments";
import { type MatchListName, matchListQueries, matchQuery, showInList } from "./api";

export function useMatchChanges(hear: (change: MatchChange) => unknown) {
  useTopic("matches");
  useFrame("match.changed", hear);
}

export function useMatchList(name: MatchListName) {
  const list = useInfiniteQuery(matchListQueries[name]);
  useMatchChanges((change) => {
    if (itemsOf(list.data).some(({ id }) => id === change.id)) showInList(name, change);
    // Only a list that is loaded to its end can tell a new match from one further down.
    else if (name === "all" && change.status === "open" && !list.hasNextPage) list.refetch();
  });
  useOnReconnect(list.refetch);
  useRefetchOnFocus(list.refetch);
  return list;
}

export function usePublicMatch(id: string) {
  const match = useQuery(matchQuery(id));
  const { data, refetch } = match;
  useMatchChanges((change) => change.id === id && refetch());
  // A failed share changes nothing public, and is told to its payer alone.
  useFrame("booking.changed", ({ booking_id }) => booking_id === data?.booking_id && refetch());
  useOnReconnect(refetch);
  useRefetchOnFocus(refetch);
  return match;
}

/** True for guests too, who sign in on the way. */
export function useCanJoin(match: PublicMatch) {
  const isOwner = useUser()?.role === "owner";
  const paysInApp = usePaysInApp();
  const hasRoom = isAhead(match, useServerNow()) && match.spots_left > 0;
  return hasRoom && paysInApp && !isOwner && match.my_spot === null;
}
