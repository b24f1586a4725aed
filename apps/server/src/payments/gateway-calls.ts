import { type Instant, plusMinutes } from "@futsal/core";
import { transact, type Tx } from "../platform";
import type { PaymentRow, PaymentsContext } from "./context";
import type { PaymentGateway } from "./gateway";
import { changeWhileInitiated, claimRetries } from "./queries";
import { settleCharge, settleRefund } from "./settling";

// Under the app's 15 seconds, so that the player hears "pending" and not silence.
const GATEWAY_TIMEOUT_MS = 10_000;
// About a week's worth, since the money may have been taken. Refunds are tried for ever.
const MAX_CHARGE_RETRIES = 7 * 24;

export const firstRetryAfter = (now: Instant) => plusMinutes(now, 0.25);

const answerInTime = <Answer>(call: Promise<Answer>) =>
  new Promise<Answer>((resolve, reject) => {
    const giveUp = () => reject(new Error("The gateway did not answer in time"));
    const timer = setTimeout(giveUp, GATEWAY_TIMEOUT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });

async function startAtGateway(
  context: PaymentsContext,
  gateway: PaymentGateway,
  charge: PaymentRow,
) {
  const { id: payment_id, booking_id, amount_npr, tries } = charge;
  if (tries > MAX_CHARGE_RETRIES) {
    context.log.error({ payment: payment_id }, "gave up on a charge; check it with the provider");
    return settleCharge(context, { payment_id, status: "failed" });
  }

  const started = await answerInTime(gateway.start(booking_id, amount_npr, payment_id));
  const { status, provider_ref, checkout_url } = started;
  if (status) return settleCharge(context, { payment_id, status, provider_ref });
  await changeWhileInitiated(context.db, payment_id, {
    provider_ref,
    checkout_url,
    retry_at: null,
  });
}

async function callGateway(context: PaymentsContext, payment: PaymentRow) {
  const { gateway } = context;
  if (!gateway) throw new Error("No payment gateway is configured");
  if (!payment.charge_id) return startAtGateway(context, gateway, payment);

  const done = await answerInTime(
    gateway.refund(payment.charge_id, payment.amount_npr, payment.id),
  );
  await transact(context, (tx) => settleRefund(tx, payment, done?.provider_ref));
}

/** The row is committed first. If the call fails, or the process dies, its `retry_at` comes due. */
export function callGatewayAfterCommit(context: PaymentsContext, tx: Tx, payment: PaymentRow) {
  tx.afterCommit(() =>
    callGateway(context, payment).catch((error) =>
      context.log.warn({ payment: payment.id, reason: String(error) }, "a gateway call failed"),
    ),
  );
}

export const retryGatewayCalls = (context: PaymentsContext) =>
  transact(context, async (tx) => {
    for (const payment of await claimRetries(tx)) callGatewayAfterCommit(context, tx, payment);
  });
