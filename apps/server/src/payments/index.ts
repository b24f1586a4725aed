export type { CallbackRequest, ChargeOutcome, PaymentGateway, StartedCharge } from "./gateway";
export { createLocalGateway } from "./local-gateway";
