import type { Platform, Row, Tx } from "../platform";
import type { PaymentGateway } from "./gateway";

export type PaymentRow = Row<"payments">;

export type PaymentsContext = Platform & {
  gateway?: PaymentGateway;
  /** Online money has arrived. Runs once for a charge, in the transaction that records it. */
  onCharged(tx: Tx, charge: PaymentRow): Promise<void>;
};
