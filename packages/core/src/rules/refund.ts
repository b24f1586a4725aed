import { percentRoundedUp } from "./price";
import { type Instant, plusHours } from "./time";

export type RefundPolicy = {
  full_refund_hours: number;
  partial_refund_hours: number;
  partial_pct: number;
};

type Paid = { paid_npr: number; refund_npr: number | null };
type Secured = Paid & { deposit_npr: number };
type Refundable = Secured & { starts_at: Instant; refund_policy: RefundPolicy };

/** Cancelling strictly before `before` returns `refund_npr`. */
export type RefundStep = { before: Instant; refund_npr: number };

export const netPaid = (booking: Paid) => booking.paid_npr - (booking.refund_npr ?? 0);

/** What is left to pay, after the player's own payments and the shares of a public match. */
export const amountDue = (booking: Paid & { price_npr: number; shares_npr: number }) =>
  Math.max(0, booking.price_npr - netPaid(booking) - booking.shares_npr);

function refundReturning(depositPct: number, booking: Secured) {
  const kept = booking.deposit_npr - percentRoundedUp(booking.deposit_npr, depositPct);
  return Math.max(0, netPaid(booking) - kept);
}

/** The refunds still ahead of a player, best first. Steps that return the same are merged. */
export function refundSchedule(booking: Refundable, now: Instant): RefundStep[] {
  const policy = booking.refund_policy;
  const step = (hoursAhead: number, depositPct: number) => ({
    before: plusHours(booking.starts_at, -hoursAhead),
    refund_npr: refundReturning(depositPct, booking),
  });
  return [
    step(policy.full_refund_hours, 100),
    step(policy.partial_refund_hours, policy.partial_pct),
    step(0, 0),
  ]
    .filter(({ before }, index, steps) => before > now && before !== steps[index - 1]?.before)
    .filter(({ refund_npr }, index, steps) => refund_npr !== steps[index + 1]?.refund_npr);
}

export const refundOnNoShow = (booking: Secured) => refundReturning(0, booking);

/** Only a player's own cancellation follows the policy; any other returns everything. */
export function refundOnCancel(booking: Refundable, by: "player" | "owner" | null, now: Instant) {
  if (by !== "player") return netPaid(booking);
  return refundSchedule(booking, now)[0]?.refund_npr ?? refundOnNoShow(booking);
}

type Source = { method: "online" | "cash"; refundable_npr: number };

/** Money goes back the way it came, online first. */
export function splitRefund<Charge extends Source>(amountNpr: number, charges: Charge[]) {
  const paidBy = (method: Source["method"]) => charges.filter((each) => each.method === method);
  const parts: { charge: Charge; amount_npr: number }[] = [];
  let left = amountNpr;
  for (const charge of [...paidBy("online"), ...paidBy("cash")]) {
    const amount_npr = Math.min(left, charge.refundable_npr);
    if (amount_npr > 0) parts.push({ charge, amount_npr });
    left -= amount_npr;
  }
  return parts;
}
