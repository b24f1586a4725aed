import { type BookingDetail, canCancel, refundOnCancel } from "@futsal/core";
import { paymentsOfBooking } from "../payments";
import { notFound, type Platform, type Viewer } from "../platform";
import type { StoredBooking } from "./context";
import { findBooking } from "./queries";

/** A booking exists only for its player and its venue's owner. */
export function seenBy(viewer: Viewer, booking: StoredBooking | undefined) {
  if (booking?.player_id !== viewer.id && booking?.owner_id !== viewer.id)
    throw notFound("Booking");
  return booking;
}

export async function readBooking(
  { db, clock }: Platform,
  viewer: Viewer,
  id: string,
): Promise<BookingDetail> {
  // In this order, a payment seen to have succeeded has always had its effect on the booking.
  const payments = await paymentsOfBooking(db, id);
  const booking = seenBy(viewer, await findBooking(db, id));
  const now = clock.now();
  return {
    ...booking,
    // The gateway's page is for the payer alone.
    payments:
      viewer.role === "owner"
        ? payments.map((each) => ({ ...each, checkout_url: null }))
        : payments,
    refund_if_cancelled_npr: canCancel(booking, viewer.role, now)
      ? refundOnCancel(booking, viewer.role, now)
      : null,
  };
}
