import { transact, type Tx } from "../platform";
import type { PaymentRow, PaymentsContext } from "./context";
import type { ChargeOutcome } from "./gateway";
import { changeWhileInitiated, lockPayment, markIfWhollyRefunded, storeOutcome } from "./queries";

function tellPayer(tx: Tx, { user_id, booking_id }: PaymentRow) {
  if (user_id)
    tx.announce({ to: `user:${user_id}`, type: "booking.changed", data: { booking_id } });
}

/** Outcomes may come late, twice or out of order. */
export const settleCharge = (context: PaymentsContext, outcome: ChargeOutcome) =>
  transact(context, async (tx) => {
    const charge = await storeOutcome(tx, outcome);
    if (!charge) return;
    tellPayer(tx, charge);
    if (charge.status === "succeeded") await context.onCharged(tx, charge);
  });

export async function settleRefund(tx: Tx, refund: PaymentRow, provider_ref?: string) {
  if (!refund.charge_id) throw new Error(`Payment ${refund.id} is not a refund`);
  // Two refunds of one charge could otherwise each miss that the other has gone through.
  await lockPayment(tx, refund.charge_id);
  await changeWhileInitiated(tx.db, refund.id, {
    status: "succeeded",
    provider_ref,
    retry_at: null,
    settled_at: tx.now,
  });
  await markIfWhollyRefunded(tx.db, refund.charge_id);
  tellPayer(tx, refund);
}
