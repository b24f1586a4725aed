import type { Feature } from "../platform";
import type { PaymentsContext } from "./context";
import { retryGatewayCalls } from "./gateway-calls";
import { paymentRoutes } from "./routes";

export { refuseWhilePaying, startCharge, storeCash } from "./charges";
export type { PaymentRow, PaymentsContext } from "./context";
export type { CallbackRequest, ChargeOutcome, PaymentGateway, StartedCharge } from "./gateway";
export { createLocalGateway } from "./local-gateway";
export {
  amountsOwedToVenues,
  hastenRefunds,
  listUnfinishedRefunds,
  settleRefundByHand,
} from "./operator";
export { getPayment, paymentsOfBooking } from "./queries";
export { refundCharge, refundFromBooking, settleOwedCash } from "./refunds";

export const paymentsFeature = (context: PaymentsContext): Feature => ({
  routes: paymentRoutes(context),
  chores: [() => retryGatewayCalls(context)],
});
