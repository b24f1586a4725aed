// Every change to a stored booking. Each takes a locked booking and returns it as it now stands.
import { type CancelReason, lapseOf, refundOnCancel, type Role, ROLES } from "@futsal/core";
import { refundFromBooking } from "../payments";
import { notFound, type Row, type Tx } from "../platform";
import { tellOfFreedHours } from "../venues";
import type { BookingsContext, StoredBooking } from "./context";
import { tellAbout } from "./notices";
import { findAndLockBooking, updateBooking } from "./queries";

type Change = Partial<Omit<Row<"bookings">, "id" | "timeline">>;

export function announceBooking(
  tx: Tx,
  { id, owner_id, player_id }: Pick<StoredBooking, "id" | "owner_id" | "player_id">,
) {
  for (const user of [player_id, owner_id]) {
    if (user)
      tx.announce({ to: `user:${user}`, type: "booking.changed", data: { booking_id: id } });
  }
}

/** A new status or a new start also goes on the timeline. */
export async function changeBooking(
  tx: Tx,
  booking: StoredBooking,
  change: Change,
): Promise<StoredBooking> {
  const event = change.starts_at ? ("moved" as const) : change.status;
  const timeline = event ? [...booking.timeline, { event, at: tx.now }] : booking.timeline;
  await updateBooking(tx.db, { ...change, id: booking.id, timeline: JSON.stringify(timeline) });
  announceBooking(tx, booking);
  return { ...booking, ...change, timeline };
}

export async function refundPlayer(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  amountNpr: number,
) {
  if (amountNpr > 0) await refundFromBooking(context, tx, booking.id, amountNpr);
  return changeBooking(tx, booking, { refund_npr: (booking.refund_npr ?? 0) + amountNpr });
}

export const CONFIRMED: Change = { status: "confirmed", expires_at: null };

/** `by` decides the refund. With a `reason` it is the system that acts, and no one is named. */
export async function cancel(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  { by = null, reason = null }: { by?: Role | null; reason?: CancelReason | null },
) {
  const refunded = await refundPlayer(context, tx, booking, refundOnCancel(booking, by, tx.now));
  const cancelled = await changeBooking(tx, refunded, {
    status: "cancelled",
    cancelled_by: reason ? null : by,
    cancel_reason: reason,
  });
  // The owner never heard of a hold that was not paid, and knows of their own cancellation.
  const ownerNeedNotHear = booking.expires_at !== null || by === "owner";
  await tellAbout(
    context,
    tx,
    cancelled,
    "booking_cancelled",
    ownerNeedNotHear ? ["player"] : [...ROLES],
  );
  await tellOfFreedHours(context, tx, cancelled);
  await context.onBookingEnded(tx, cancelled);
  return cancelled;
}

/** Stores whatever the passing of time has done to a booking. */
export async function applyLapse(context: BookingsContext, tx: Tx, booking: StoredBooking) {
  const lapse = lapseOf(booking, tx.now);
  if (!lapse) return booking;
  if (lapse.status === "cancelled") return cancel(context, tx, booking, lapse);

  const completed = await changeBooking(tx, booking, lapse);
  await context.onBookingEnded(tx, completed);
  return completed;
}

/** Locks a booking and brings it up to the clock, so that no rule waits on the sweep. */
export async function lockBooking(context: BookingsContext, tx: Tx, id: string) {
  const [booking] = await findAndLockBooking(tx.db, { id });
  if (!booking) throw notFound("Booking");
  return applyLapse(context, tx, booking);
}
