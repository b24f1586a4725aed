import {
  amountDue,
  isPayable,
  netPaid,
  nprLabel,
  type OnlinePayment,
  type Role,
} from "@futsal/core";
import {
  type PaymentRow,
  paymentsOfBooking,
  refundCharge,
  refuseWhilePaying,
  startCharge,
  storeCash,
} from "../payments";
import { refused, type Tx } from "../platform";
import type { BookingsContext, StoredBooking } from "./context";
import { tellAbout } from "./notices";
import { checkAsShown } from "./terms";
import { changeBooking, CONFIRMED, lockBooking } from "./transitions";

function checkPayable(booking: StoredBooking) {
  if (!isPayable(booking)) throw refused("booking_closed", "This booking can no longer be paid");
}

function chargeFor(booking: StoredBooking, amount_npr: number) {
  const first = amount_npr === booking.price_npr ? "full" : "deposit";
  const kind = netPaid(booking) + booking.shares_npr > 0 ? "balance" : first;
  const { id: booking_id, venue_id, player_id: user_id } = booking;
  return { booking_id, venue_id, user_id, amount_npr, kind } as const;
}

/** Any money confirms a pending booking. `sides` are those for whom that is news. */
async function credit(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  amountNpr: number,
  sides: Role[],
) {
  const confirms = booking.status === "pending";
  const paid_npr = booking.paid_npr + amountNpr;
  const credited = await changeBooking(tx, booking, { paid_npr, ...(confirms && CONFIRMED) });
  if (confirms) await tellAbout(context, tx, credited, "booking_confirmed", sides);
  return credited;
}

export async function payOnline(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  { kind, expected_amount_npr }: OnlinePayment,
) {
  checkPayable(booking);
  const due = amountDue(booking);
  const amount = kind === "deposit" ? Math.min(due, booking.deposit_npr - netPaid(booking)) : due;
  if (amount <= 0) {
    throw refused(
      "nothing_due",
      kind === "deposit" ? "No deposit is due" : "Nothing is left to pay",
    );
  }
  checkAsShown(expected_amount_npr, amount, `The amount to pay is now ${nprLabel(amount)}`);
  refuseWhilePaying(await paymentsOfBooking(tx.db, booking.id), tx.now);
  await startCharge(context, tx, chargeFor(booking, amount));
}

export async function recordCash(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  amountNpr: number,
) {
  checkPayable(booking);
  if (amountNpr > amountDue(booking)) {
    const message = `That is more than the ${nprLabel(amountDue(booking))} still due`;
    throw refused("above_amount_due", message, { amount_npr: message });
  }
  await storeCash(tx, chargeFor(booking, amountNpr));
  await credit(context, tx, booking, amountNpr, ["player"]);
}

/** Online money is always recorded. What comes too late, or above what is due, goes straight back. */
export async function applyCharge(context: BookingsContext, tx: Tx, charge: PaymentRow) {
  const booking = await lockBooking(context, tx, charge.booking_id);
  const excess = charge.amount_npr - (isPayable(booking) ? amountDue(booking) : 0);
  const credited = await credit(context, tx, booking, charge.amount_npr, ["player", "owner"]);
  if (excess <= 0) return;

  await refundCharge(context, tx, charge, excess);
  await changeBooking(tx, credited, { refund_npr: (credited.refund_npr ?? 0) + excess });
}
