import {
  bookingsApi,
  type MatchChange,
  matchesApi,
  type MatchWithPlayers,
  type NewMatch,
} from "@futsal/core";
import { callOnce, editItems, keptOffline, pagesFor, queryClient, queryFor, refresh } from "@/api";
import { refreshLedger } from "@/payments";

export const matchQuery = (id: string) => ({
  ...queryFor(matchesApi.get, { params: { id } }),
  ...keptOffline,
});

export const matchListQueries = {
  all: pagesFor(matchesApi.list),
  mine: { ...pagesFor(matchesApi.mine), ...keptOffline },
};
export type MatchListName = keyof typeof matchListQueries;

export const showInList = (name: MatchListName, change: MatchChange) =>
  queryClient.setQueryData(matchListQueries[name].queryKey, (list) =>
    editItems(list, (matches) =>
      matches.map((match) => (match.id === change.id ? { ...match, ...change } : match)),
    ),
  );

/** Takes the server's reply to a change, so that every screen shows it. */
function showMatch(match: MatchWithPlayers) {
  queryClient.setQueryData(matchQuery(match.id).queryKey, match);
  // A read that began before the change must not have the last word.
  refresh(matchesApi.get, { params: { id: match.id } });
  refresh(matchesApi.list);
  refresh(matchesApi.mine);
  refresh(bookingsApi.get, { params: { id: match.booking_id } });
  refreshLedger();
  return match;
}

export const hostMatch = (body: NewMatch) => callOnce(matchesApi.create, { body }).then(showMatch);

export const joinMatch = (id: string) =>
  callOnce(matchesApi.join, { params: { id } }).then(showMatch);

export const leaveMatch = (id: string) =>
  callOnce(matchesApi.leave, { params: { id } }).then(showMatch);
