import { type BookingDetail, canCancel, refundOnCancel, toInstant } from "@futsal/core";
import { notFound, type Platform, type Viewer } from "../platform";
import type { StoredBooking } from "./context";
import { findBookingWithPayments } from "./queries";

/** A booking exists only for its player and its venue's owner. */
export function seenBy<Found extends StoredBooking>(viewer: Viewer, booking: Found | undefined) {
  if (booking?.player_id === viewer.id || booking?.owner_id === viewer.id) return booking;
  throw notFound("Booking");
}

export async function readBooking(
  { db, clock }: Platform,
  viewer: Viewer,
  id: string,
): Promise<BookingDetail> {
  const [found] = await findBookingWithPayments(db, { id });
  const booking = seenBy(viewer, found);
  const now = clock.now();
  return {
    ...booking,
    payments: booking.payments.map((payment) => ({
      ...payment,
      created_at: toInstant(payment.created_at),
      // The gateway's page is for the payer alone.
      checkout_url: viewer.role === "player" ? payment.checkout_url : null,
    })),
    refund_if_cancelled_npr: canCancel(booking, viewer.role, now)
      ? refundOnCancel(booking, viewer.role, now)
      : null,
  };
}
