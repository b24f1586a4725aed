import fc from "fast-check";
import { expect, test } from "vitest";
import { refundSchedule } from "../../rules/refund";
import { plusHours } from "../../rules/time";
import { paymentTermsSentence, refundPolicyRules } from "../policy-sentences";

const policy = (full: number, partial: number, pct: number) => ({
  full_refund_hours: full,
  partial_refund_hours: partial,
  partial_pct: pct,
});

const sentences = (deposit_pct: number, refund_policy: ReturnType<typeof policy>) =>
  refundPolicyRules({ deposit_pct, refund_policy }).map((rule) => rule.sentence);

test("a policy reads as one sentence for each refund", () => {
  expect(sentences(30, policy(24, 6, 50))).toEqual([
    "Cancel more than 24 hours before the start and you get back everything you paid.",
    "Cancel more than 6 hours before the start and you get back 50% of the deposit, plus anything you paid above it.",
    "Cancel later than that and the venue keeps the deposit. You get back anything you paid above it.",
  ]);
});

test("with no deposit, or no notice needed, everything always comes back", () => {
  const always = ["Cancel at any time before the start and you get back everything you paid."];
  expect(sentences(0, policy(24, 6, 50))).toEqual(always);
  expect(sentences(30, policy(0, 0, 50))).toEqual(always);
});

test("a deposit of the whole price is not called a deposit", () => {
  expect(sentences(100, policy(24, 1, 50)).slice(1)).toEqual([
    "Cancel more than 1 hour before the start and you get back 50% of the price.",
    "Cancel later than that and there is no refund.",
  ]);
});

test("the sentences have as many steps as the refunds that are paid", () => {
  const hours = fc.nat(3);
  const percent = fc.constantFrom(0, 30, 100);
  fc.assert(
    fc.property(hours, hours, percent, percent, (partial, more, pct, depositPct) => {
      const now = "2027-02-01T00:15:00.000Z";
      const refund_policy = policy(partial + more, partial, pct);
      const paid = { paid_npr: 2000, refund_npr: null, deposit_npr: 20 * depositPct };
      const steps = refundSchedule({ ...paid, refund_policy, starts_at: plusHours(now, 48) }, now);
      expect(sentences(depositPct, refund_policy)).toHaveLength(steps.length);
    }),
  );
});

test("the ways to pay are those that checkout offers", () => {
  expect(paymentTermsSentence({ deposit_pct: 30, allow_counter_payment: false })).toBe(
    "To book, pay a 30% deposit, or the full price.",
  );
  expect(paymentTermsSentence({ deposit_pct: 0, allow_counter_payment: true })).toBe(
    "To book, pay the full price, or nothing until you reach the counter.",
  );
});
