import { type Instant, isAwaited } from "@futsal/core";
import { newId, refused, type Tx } from "../platform";
import type { PaymentRow, PaymentsContext } from "./context";
import { callGatewayAfterCommit, firstRetryAfter } from "./gateway-calls";
import { insertPayment } from "./queries";

type Charge = Pick<PaymentRow, "booking_id" | "venue_id" | "user_id" | "amount_npr" | "kind"> & {
  match_id?: string;
};

/** Stores an online charge, and has the gateway take it once the transaction commits. */
export async function startCharge(context: PaymentsContext, tx: Tx, charge: Charge) {
  if (!context.gateway) throw refused("no_in_app_payment", "Paying in the app is not available");
  const payment = await insertPayment(tx.db, {
    ...charge,
    id: newId(),
    method: "online",
    status: "initiated",
    created_at: tx.now,
    retry_at: firstRetryAfter(tx.now),
  });
  callGatewayAfterCommit(context, tx, payment);
  return payment;
}

export const storeCash = (tx: Tx, charge: Charge) =>
  insertPayment(tx.db, {
    ...charge,
    id: newId(),
    method: "cash",
    status: "succeeded",
    created_at: tx.now,
    settled_at: tx.now,
  });

/** One attempt at a time, unless the last has gone unanswered for minutes. */
export function refuseWhilePaying(earlier: PaymentRow[], now: Instant) {
  if (earlier.some((payment) => payment.kind !== "refund" && isAwaited(payment, now))) {
    throw refused("payment_under_way", "A payment is still under way. Wait for its result");
  }
}
