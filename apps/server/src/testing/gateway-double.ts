import { randomUUID } from "node:crypto";
import { sumOf } from "@futsal/core";
import type { ChargeOutcome, PaymentGateway } from "../payments";

type Status = ChargeOutcome["status"];
type Charge = { id: string; bookingId: string; amount: number; status?: Status };
type Refund = { chargeId: string; amount: number };

/** A gateway with books of its own, whose callbacks a test sends when and as often as it likes. */
export function createGatewayDouble(callbackUrl: () => string) {
  const signature = randomUUID();
  const charges = new Map<string, Charge>();
  const refunds = new Map<string, Refund>();

  const double = {
    charges,
    refunds,
    /** How a new charge is answered: at once, by a later callback, or by an error after charging. */
    answer: "succeeded" as Status | "later" | "lost",
    refundsFail: false,

    charged: () =>
      [...charges.values()]
        .filter((each) => each.status === "succeeded")
        .map((each) => each.amount),
    refunded: () => [...refunds.values()].map((each) => each.amount),
    held: () => sumOf(double.charged()) - sumOf(double.refunded()),

    /** Reports an outcome over HTTP. Money once taken stays taken, whatever is reported later. */
    callBack(payment_id: string, status: Status) {
      const charge = charges.get(payment_id);
      if (charge && charge.status !== "succeeded") charge.status = status;
      return fetch(callbackUrl(), {
        method: "POST",
        headers: { "content-type": "application/json", signature },
        body: JSON.stringify({ payment_id, status }),
      });
    },
  };

  const gateway: PaymentGateway = {
    async start(bookingId, amount, id) {
      const { answer } = double;
      const status = answer === "later" ? undefined : answer === "lost" ? "succeeded" : answer;
      const charge = charges.get(id) ?? { id, bookingId, amount, status };
      charges.set(id, charge);
      if (answer === "lost") throw new Error("The gateway's answer was lost");
      return { status: charge.status, provider_ref: `double-${id}` };
    },
    async refund(chargeId, amount, id) {
      if (double.refundsFail) throw new Error("The gateway is down");
      refunds.set(id, { chargeId, amount });
      return { provider_ref: `double-${id}` };
    },
    readCallback: async ({ headers, body }) =>
      headers.signature === signature ? (JSON.parse(body) as ChargeOutcome) : undefined,
  };

  return Object.assign(double, gateway);
}
