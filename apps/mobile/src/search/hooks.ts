import { lastBookableDate, MINUTE_MS, nepalDateOf, plusDays, searchApi } from "@futsal/core";
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { call, errorMessage, queryClient, refresh, useRefetchOnFocus } from "@/api";
import { withSignIn } from "@/auth";
import { serverNow } from "@/lib/clock";
import { restored } from "@/lib/device-store";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/toast";
import { dropOldResults, resultsQuery, type Search, showFavourite, suggestionsQuery } from "./api";
import { useFilters, useStoredFilters } from "./filters";
import { usePosition } from "./position";

const TYPING_PAUSE_MS = 150;

export function useVenueSearch(): Search {
  return { filters: useFilters(), here: usePosition().point };
}

/** Until the device has given back the last search, any request would be for the wrong one. */
function useIsSearchRestored() {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.all([useStoredFilters, usePosition].map(restored)).then(() => setRestored(true));
  }, []);
  return isRestored;
}

function prefetchNearDates({ filters, here }: Search) {
  const now = serverNow();
  const today = nepalDateOf(now);
  const dates = filters.date ? [plusDays(filters.date, 1), plusDays(filters.date, -1)] : [today];
  for (const date of dates.filter((each) => each >= today && each <= lastBookableDate(now))) {
    const query = resultsQuery({ filters: { ...filters, date }, here });
    void queryClient.prefetchInfiniteQuery({ ...query, staleTime: MINUTE_MS });
  }
}

export function useVenueResults(search: Search) {
  const results = useInfiniteQuery({
    ...resultsQuery(search),
    enabled: useIsSearchRestored(),
    placeholderData: keepPreviousData,
  });
  useRefetchOnFocus(results.refetch);

  const isAnswered = results.isSuccess && results.isFetchedAfterMount;
  useEffect(() => {
    if (!isAnswered) return;
    dropOldResults();
    prefetchNearDates(search);
  }, [isAnswered, search]);
  return results;
}
export type VenueResults = ReturnType<typeof useVenueResults>;

export function useSuggestions(text: string) {
  const [asked, setAsked] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useQuery({
    ...suggestionsQuery(asked, usePosition().point),
    placeholderData: keepPreviousData,
  });
}

type Heart = { id: string; favourite: boolean };

const HEARTS = { mutationKey: ["favourites"], scope: { id: "favourites" } };

/** The heart changes at once. Taps reach the server in order, and the list moves after the last. */
export function useSetFavourite() {
  const { mutate } = useMutation({
    ...HEARTS,
    mutationFn: ({ id, favourite }: Heart) =>
      call(favourite ? searchApi.addFavourite : searchApi.removeFavourite, { params: { id } }),
    onMutate: ({ id, favourite }) => showFavourite(id, favourite),
    onSuccess: (_, { favourite }) => favourite && toast.success("Pinned to the top of your list"),
    onError: (error, { id, favourite }) => {
      showFavourite(id, !favourite);
      toast.error("Favourite not saved", errorMessage(error));
    },
    onSettled: () => {
      if (queryClient.isMutating(HEARTS) === 1) void refresh(searchApi.venues);
    },
  });
  return (heart: Heart) => {
    haptics.tap();
    withSignIn("keep your favourites", () => mutate(heart));
  };
}
