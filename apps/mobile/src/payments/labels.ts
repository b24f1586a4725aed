import { nprLabel, type Payment } from "@futsal/core";
import type { Tone } from "@/components/ui";

const KINDS: Record<Payment["kind"], string> = {
  deposit: "Deposit",
  balance: "Balance",
  full: "Full payment",
  share: "Match share",
  refund: "Refund",
};

type Standing = { label: string; tone: Tone };

const CHARGES: Record<Payment["status"], Standing> = {
  initiated: { label: "Waiting", tone: "warning" },
  succeeded: { label: "Paid", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
  refunded: { label: "Paid, then refunded", tone: "muted" },
};

const UNFINISHED_REFUNDS: Record<Payment["method"], Standing> = {
  online: { label: "Under way", tone: "warning" },
  cash: { label: "Owed by the venue", tone: "warning" },
};

export const paymentKindLabel = (kind: Payment["kind"]) => KINDS[kind];

export function standingOf({ kind, status, method }: Payment): Standing {
  if (kind !== "refund") return CHARGES[status];
  return status === "succeeded"
    ? { label: "Returned", tone: "success" }
    : UNFINISHED_REFUNDS[method];
}

export const signedAmountLabel = ({ kind, amount_npr }: Payment) =>
  `${kind === "refund" ? "− " : ""}${nprLabel(amount_npr)}`;
