import {
  type BookingMove,
  canCancel,
  canMarkNoShow,
  canMove,
  depositOf,
  lengthInHours,
  netPaid,
  NO_SHOW_WINDOW_HOURS,
  nprLabel,
  periodOf,
  priceOfPeriod,
  refundOnCancel,
  refundOnNoShow,
  type Role,
} from "@futsal/core";
import { settleOwedCash } from "../payments";
import { refused, type Tx } from "../platform";
import { checkOnSale, claimHours, lockCourt, tellOfFreedHours } from "../venues";
import type { BookingsContext, StoredBooking } from "./context";
import { tellAbout } from "./notices";
import { checkAsShown } from "./terms";
import { announceBooking, cancel, changeBooking, CONFIRMED, refundPlayer } from "./transitions";

export async function cancelOnRequest(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  by: Role,
  shownRefundNpr?: number,
) {
  if (booking.status === "cancelled") return;
  if (!canCancel(booking, by, tx.now)) {
    throw refused("too_late_to_cancel", "This booking can no longer be cancelled");
  }
  const refund = refundOnCancel(booking, by, tx.now);
  checkAsShown(shownRefundNpr, refund, `The refund is now ${nprLabel(refund)}`);
  await cancel(context, tx, booking, { by });
}

export async function confirmAtCounter(context: BookingsContext, tx: Tx, booking: StoredBooking) {
  if (booking.status === "confirmed") return;
  if (booking.status !== "pending")
    throw refused("not_pending", "This booking is no longer pending");
  if (booking.expires_at) {
    throw refused("awaiting_payment", "The player is paying in the app, which will confirm it");
  }
  await changeBooking(tx, booking, CONFIRMED);
  await tellAbout(context, tx, booking, "booking_confirmed", ["player"]);
}

export async function markNoShow(context: BookingsContext, tx: Tx, booking: StoredBooking) {
  if (booking.status === "no_show") return;
  if (!canMarkNoShow(booking, tx.now)) {
    const message = `A no-show is marked in the ${NO_SHOW_WINDOW_HOURS} hours after a confirmed game`;
    throw refused("outside_no_show_window", message);
  }
  const refunded = await refundPlayer(context, tx, booking, refundOnNoShow(booking));
  await context.onBookingEnded(tx, await changeBooking(tx, refunded, { status: "no_show" }));
}

export async function markCashReturned(tx: Tx, booking: StoredBooking) {
  await settleOwedCash(tx, booking.id);
  announceBooking(tx, booking);
}

/** The caller has locked every court of the venue, since two moves may cross. */
export async function move(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  { court_id, starts_at, expected_price_npr }: BookingMove,
) {
  if (!canMove(booking, tx.now)) {
    const message = "A confirmed booking with no match can be moved while its full refund applies";
    throw refused("cannot_move", message);
  }
  if (court_id === booking.court_id && starts_at === booking.starts_at) return;

  const court = await lockCourt(tx, court_id);
  if (court.venue_id !== booking.venue_id) {
    throw refused("other_venue", "A booking can move only within its venue");
  }
  const period = periodOf(starts_at, lengthInHours(booking));
  checkOnSale(court, period, tx.now, "player");
  const price_npr = priceOfPeriod(court, period);
  checkAsShown(expected_price_npr, price_npr, `The price is now ${nprLabel(price_npr)}`);

  const deposit_npr = depositOf(price_npr, booking.deposit_pct);
  const change = changeBooking(tx, booking, { ...period, court_id, price_npr, deposit_npr });
  const moved = { ...(await claimHours(tx, court, change)), court_name: court.name };
  if (netPaid(moved) > price_npr)
    await refundPlayer(context, tx, moved, netPaid(moved) - price_npr);
  await tellAbout(context, tx, moved, "booking_moved", ["owner"]);
  await tellOfFreedHours(context, tx, booking);
}
