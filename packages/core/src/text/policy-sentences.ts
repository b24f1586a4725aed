import type { VenueTerms } from "../api/venues";
import { type PayChoice, payChoicesAt } from "../rules/price";
import { countLabel } from "./labels";

/** `share` tells how much of the deposit comes back. */
export type RefundRule = { share: "all" | "part" | "least"; sentence: string };

type Terms = Pick<VenueTerms, "deposit_pct" | "refund_policy">;

function shareReturned(returnedPct: number): RefundRule["share"] {
  if (returnedPct === 100) return "all";
  return returnedPct > 0 ? "part" : "least";
}

function outcomeOf(returnedPct: number, depositPct: number) {
  if (returnedPct === 100) return "you get back everything you paid";
  if (depositPct === 100) {
    return returnedPct > 0 ? `you get back ${returnedPct}% of the price` : "there is no refund";
  }
  return returnedPct > 0
    ? `you get back ${returnedPct}% of the deposit, plus anything you paid above it`
    : "the venue keeps the deposit. You get back anything you paid above it";
}

function noticeOf(hours: number, isFirstRule: boolean) {
  if (hours > 0) return `more than ${countLabel(hours, "hour")} before the start`;
  return isFirstRule ? "at any time before the start" : "later than that";
}

/** What a player who cancels gets back, best first, without the steps that change nothing. */
export function refundPolicyRules({ deposit_pct, refund_policy: policy }: Terms): RefundRule[] {
  const step = (hours: number, pct: number) => ({ hours, pct: deposit_pct === 0 ? 100 : pct });
  return [
    step(policy.full_refund_hours, 100),
    step(policy.partial_refund_hours, policy.partial_pct),
    step(0, 0),
  ]
    .filter(({ hours }, index, steps) => hours !== steps[index - 1]?.hours)
    .filter(({ pct }, index, steps) => pct !== steps[index + 1]?.pct)
    .map(({ hours, pct }, index) => ({
      share: shareReturned(pct),
      sentence: `Cancel ${noticeOf(hours, index === 0)} and ${outcomeOf(pct, deposit_pct)}.`,
    }));
}

/** `To book, pay a 30% deposit, or the full price.` */
export function paymentTermsSentence(
  terms: Pick<VenueTerms, "deposit_pct" | "allow_counter_payment">,
) {
  const wording: Record<PayChoice, string> = {
    deposit: `a ${terms.deposit_pct}% deposit`,
    full: "the full price",
    counter: "nothing until you reach the counter",
  };
  const ways = payChoicesAt(terms).map((choice) => wording[choice]);
  return `To book, pay ${ways.join(", or ")}.`;
}
