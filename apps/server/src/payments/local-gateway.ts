import type { PaymentGateway } from "./gateway";

/** Moves no money. Every charge succeeds at once, except one of exactly `failAmountNpr`. */
export const createLocalGateway = (failAmountNpr?: number): PaymentGateway => ({
  start: async (_bookingId, amountNpr, paymentId) => ({
    status: amountNpr === failAmountNpr ? "failed" : "succeeded",
    provider_ref: `local-${paymentId}`,
  }),
  refund: async (_paymentId, _amountNpr, refundId) => ({ provider_ref: `local-${refundId}` }),
});
