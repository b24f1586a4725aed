import { splitRefund, sumOf } from "@futsal/core";
import { newId, type Tx } from "../platform";
import type { PaymentRow, PaymentsContext } from "./context";
import { callGatewayAfterCommit, firstRetryAfter } from "./gateway-calls";
import { insertPayment, paymentsOfBooking } from "./queries";
import { settleRefund } from "./settling";

/** Online money goes back through the gateway; cash stays owed until the owner hands it over. */
export async function refundCharge(
  context: PaymentsContext,
  tx: Tx,
  charge: PaymentRow,
  amount_npr = charge.amount_npr,
) {
  const { booking_id, venue_id, match_id, user_id, method } = charge;
  const refund = await insertPayment(tx.db, {
    ...{ booking_id, venue_id, match_id, user_id, method, amount_npr },
    id: newId(),
    kind: "refund",
    status: "initiated",
    charge_id: charge.id,
    created_at: tx.now,
    retry_at: method === "online" ? firstRetryAfter(tx.now) : null,
  });
  if (method === "online") callGatewayAfterCommit(context, tx, refund);
}

/** Returns an amount out of what was paid for a booking, online money first. */
export async function refundFromBooking(
  context: PaymentsContext,
  tx: Tx,
  bookingId: string,
  amountNpr: number,
) {
  const payments = await paymentsOfBooking(tx.db, bookingId);
  const refundedOf = ({ id }: PaymentRow) =>
    sumOf(payments.filter((each) => each.charge_id === id).map((each) => each.amount_npr));
  const charges = payments
    .filter(({ kind, status }) => kind !== "refund" && status === "succeeded")
    .map((charge) => ({ ...charge, refundable_npr: charge.amount_npr - refundedOf(charge) }));

  for (const { charge, amount_npr } of splitRefund(amountNpr, charges)) {
    await refundCharge(context, tx, charge, amount_npr);
  }
}

export async function settleOwedCash(tx: Tx, bookingId: string) {
  const payments = await paymentsOfBooking(tx.db, bookingId);
  const owed = payments.filter(({ method, status }) => method === "cash" && status === "initiated");
  for (const refund of owed) await settleRefund(tx, refund);
}
