import { amountDue, type Instant, isAwaited, isStanding } from "@futsal/core";
import type { KnownBooking } from "./api";

export const lastCharge = ({ payments = [] }: KnownBooking) =>
  payments.filter(({ kind }) => kind !== "refund").at(-1);

/** The attempt whose result is awaited, which for a few minutes stands in the way of another. */
export function chargeUnderWay(booking: KnownBooking, now: Instant) {
  const charge = lastCharge(booking);
  return charge && isAwaited(charge, now) ? charge : undefined;
}

/** What the player can pay in the app next: what failed, a deposit that confirms, or the rest. */
export function nextCharge(booking: KnownBooking) {
  const due = amountDue(booking);
  if (!isStanding(booking) || due === 0) return undefined;
  const wantsDeposit = booking.status === "pending" && lastCharge(booking)?.kind !== "full";
  if (wantsDeposit && booking.deposit_npr > 0 && booking.deposit_npr < due) {
    return { kind: "deposit", expected_amount_npr: booking.deposit_npr } as const;
  }
  return { kind: due < booking.price_npr ? "balance" : "full", expected_amount_npr: due } as const;
}
