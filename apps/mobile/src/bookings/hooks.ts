import { isStanding } from "@futsal/core";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { itemsOf, queryClient, useFrame, useOnReconnect, useRefetchOnFocus } from "@/api";
import { useServerInfo, useUser } from "@/auth";
import { serverNow, useServerNow } from "@/lib/clock";
import { bookingListQueries, bookingQuery, refreshBookings, usualSlotQuery } from "./api";
import { chargeUnderWay } from "./charges";
import { resumePurchases } from "./purchases";
import { useReminders } from "./reminders";

const POLL_MS = 5000;

const useIsPlayer = () => useUser()?.role === "player";

export function useBooking(id: string) {
  const booking = useQuery({
    ...bookingQuery(id),
    enabled: useUser() !== null,
    // A payment's result must not depend on the socket, which some networks block.
    refetchInterval: ({ state }) =>
      state.data && chargeUnderWay(state.data, serverNow()) ? POLL_MS : false,
  });
  useRefetchOnFocus(booking.refetch);
  return booking;
}

export const useUpcomingBookings = () =>
  useInfiniteQuery({ ...bookingListQueries.upcoming, enabled: useIsPlayer() });

/** The player's games that are still on, soonest first. */
export const useComingGames = () => itemsOf(useUpcomingBookings().data).filter(isStanding);

const refreshUsualSlot = () => queryClient.invalidateQueries(usualSlotQuery);

export function useUsualSlot() {
  const now = useServerNow();
  const usual = useQuery({ ...usualSlotQuery, enabled: useIsPlayer() }).data;
  useRefetchOnFocus(refreshUsualSlot);
  return usual && usual.slot.starts_at > now ? usual : undefined;
}

/** Mounted once, for the whole app. */
export function useLiveBookings() {
  useFrame("booking.changed", ({ booking_id }) => refreshBookings(booking_id));
  useOnReconnect(() => refreshBookings());
  useReminders(useUpcomingBookings().data);
  useEffect(() => void resumePurchases(), []);
  // Fetched ahead, so that checkout opens knowing the ways of paying.
  useServerInfo();
}
