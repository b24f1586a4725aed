import { type Booking, type BookingDetail, bookingsApi } from "@futsal/core";
import { itemsOf, keptOffline, pagesFor, queryClient, queryFor, refresh } from "@/api";
import { refreshLedger } from "@/payments";
import { refreshSlots } from "@/venues";

/** A list's copy of a booking has its ticket, but not its payments or timeline. */
export type KnownBooking = Booking & Partial<BookingDetail>;

export const bookingQuery = (id: string) => ({
  ...queryFor(bookingsApi.get, { params: { id } }),
  ...keptOffline,
});

export const bookingListQueries = {
  // The largest page, since reminders and offline tickets come from this list.
  upcoming: {
    ...pagesFor(bookingsApi.list, { query: { when: "upcoming", limit: 50 } }),
    ...keptOffline,
  },
  past: { ...pagesFor(bookingsApi.list, { query: { when: "past" } }), ...keptOffline },
};

// Kept, so that its row does not arrive late and push Home's times from under a thumb.
export const usualSlotQuery = { ...queryFor(bookingsApi.usual), ...keptOffline };

export const listedBooking = (id: string) =>
  Object.values(bookingListQueries)
    .flatMap(({ queryKey }) => itemsOf(queryClient.getQueryData(queryKey)))
    .find((booking) => booking.id === id);

/** Refreshes one booking, or all of them, with the lists and totals that they are part of. */
export function refreshBookings(id?: string) {
  refresh(bookingsApi.get, id ? { params: { id } } : {});
  refresh(bookingsApi.list);
  refresh(bookingsApi.usual);
  refreshLedger();
}

/** Takes the server's reply to a change, so that every screen shows it. */
export function showBooking(booking: BookingDetail) {
  queryClient.setQueryData(bookingQuery(booking.id).queryKey, booking);
  refreshBookings(booking.id);
  refreshSlots(booking.venue_id);
}
