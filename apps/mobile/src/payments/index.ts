export { refreshLedger } from "./api";
export { Ledger } from "./components/ledger";
export { PaymentList } from "./components/payment-line";
export {
  NEEDS_CONNECTION,
  PayButton,
  PaymentSheet,
  PaymentSummary,
} from "./components/payment-sheet";
export { openGatewayPage } from "./gateway-page";
export { usePaysInApp } from "./hooks";
export { paymentKindLabel } from "./labels";
