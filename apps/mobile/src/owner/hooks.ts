import type { NepalDate } from "@futsal/core";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  errorMessage,
  itemsOf,
  useFrame,
  useOnReconnect,
  useRefetchOnFocus,
  useTopic,
} from "@/api";
import { privateStore } from "@/lib/device-store";
import { toast } from "@/lib/toast";
import { type CounterStep, dashboardQuery, myVenuesQuery, refreshDashboard, takeStep } from "./api";

const useChosenVenue = privateStore("dashboard-venue", { id: "" });

export const chooseVenue = (id: string) => useChosenVenue.setState({ id });

/** All of the owner's venues, and the one that the dashboard shows. */
export function useMyVenues() {
  const query = useInfiniteQuery(myVenuesQuery);
  const { data, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [data, hasNextPage, fetchNextPage]);

  const chosenId = useChosenVenue(({ id }) => id);
  const venues = itemsOf(data);
  return { query, venues, chosen: venues.find(({ id }) => id === chosenId) ?? venues[0] };
}

export function useLiveDashboard(venueId: string, date: NepalDate) {
  const query = useQuery(dashboardQuery(venueId, date));
  useTopic(`venue:${venueId}`);
  useFrame("slots.changed", ({ venue_id }) => venue_id === venueId && refreshDashboard());
  useFrame("booking.changed", refreshDashboard);
  useOnReconnect(refreshDashboard);
  useRefetchOnFocus(query.refetch);
  return query;
}

const STEP_RESULTS: Record<CounterStep, string> = {
  confirm: "Booking confirmed",
  markNoShow: "Marked as a no-show",
  markCashReturned: "Cash marked as returned",
};

export const useCounterStep = (step: CounterStep, bookingId: string) =>
  useMutation({
    mutationFn: () => takeStep(step, bookingId),
    onSuccess: () => toast.success(STEP_RESULTS[step]),
    onError: (error) => toast.error(errorMessage(error)),
  });
