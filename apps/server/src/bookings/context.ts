import type { Booking, TimelineEntry } from "@futsal/core";
import type { NotificationsContext } from "../notifications";
import type { PaymentsContext } from "../payments";
import type { Tx } from "../platform";

export type StoredBooking = Booking & { owner_id: string; timeline: TimelineEntry[] };

export type BookingsContext = PaymentsContext &
  NotificationsContext & {
    /** The booking was cancelled, completed or marked a no-show. Runs in that transaction. */
    onBookingEnded(tx: Tx, booking: StoredBooking): Promise<void>;
  };
