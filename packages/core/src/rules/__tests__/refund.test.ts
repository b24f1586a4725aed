import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { depositOf, sumOf } from "../price";
import {
  amountDue,
  netPaid,
  refundOnCancel,
  refundOnNoShow,
  refundSchedule,
  splitRefund,
} from "../refund";
import { plusMinutes } from "../time";
import { anyPrice, at, bookingWith, hoursAhead } from "./examples";

const refundAt = (hours, booking) => refundOnCancel(booking, "player", hoursAhead(hours));

describe("a player's refund", () => {
  test.each([
    [24.001, 2000],
    [24, 1700],
    [10, 1700],
    [6.001, 1700],
    [6, 1400],
    [0.1, 1400],
  ])("paid in full, %d hours ahead, is %i", (hours, refund) => {
    expect(refundAt(hours, bookingWith())).toBe(refund);
  });

  test("rounds its fraction up", () => {
    expect(refundAt(10, bookingWith({ paid_npr: 1250, deposit_npr: 375 }))).toBe(1063);
  });

  test("is never below 0 when less than the deposit was paid", () => {
    expect(refundAt(10, bookingWith({ paid_npr: 400 }))).toBe(100);
    expect(refundAt(2, bookingWith({ paid_npr: 400 }))).toBe(0);
  });

  test("leaves out what was already refunded", () => {
    expect(refundAt(48, bookingWith({ refund_npr: 500 }))).toBe(1500);
  });

  test("is shown as the steps still ahead", () => {
    expect(refundSchedule(bookingWith(), hoursAhead(10))).toEqual([
      { before: hoursAhead(6), refund_npr: 1700 },
      { before: at(18), refund_npr: 1400 },
    ]);
  });
});

test.each(["owner", null])("a cancellation by %s returns everything, however late", (by) => {
  expect(refundOnCancel(bookingWith(), by, hoursAhead(-0.5))).toBe(2000);
});

test("a no-show keeps the deposit only", () => {
  expect(refundOnNoShow(bookingWith())).toBe(1400);
});

test.each([
  [{ paid_npr: 600 }, 1400],
  [{ paid_npr: 2500, refund_npr: 1000 }, 500],
  [{ paid_npr: 600, shares_npr: 400 }, 1000],
  [{ paid_npr: 600, shares_npr: 13 * 143 }, 0],
])("with %j, %i is due", (money, due) => {
  expect(amountDue(bookingWith(money))).toBe(due);
});

describe("under any policy", () => {
  const anyBooking = fc
    .tuple(anyPrice, fc.nat(100), fc.nat(100), fc.nat(100), fc.nat(24), fc.nat(24), fc.nat(100))
    .map(([price, depositPct, paidPct, refundedPct, partialHours, moreHours, partial_pct]) => {
      const paid_npr = depositOf(price, paidPct);
      return bookingWith({
        price_npr: price,
        deposit_npr: depositOf(price, depositPct),
        paid_npr,
        refund_npr: depositOf(paid_npr, refundedPct),
        refund_policy: {
          full_refund_hours: partialHours + moreHours,
          partial_refund_hours: partialHours,
          partial_pct,
        },
      });
    });
  const anyNotice = fc.integer({ min: 1, max: 100 }).map((halves) => halves / 2);
  const always = (check) =>
    fc.assert(fc.property(anyBooking, anyNotice, anyNotice, check), { numRuns: 1000 });

  test("a refund is whole rupees, from 0 to what was paid", () =>
    always((booking, hours) => {
      const refund = refundAt(hours, booking);
      expect(refund).toSatisfy(Number.isInteger);
      expect(refund).toBeGreaterThanOrEqual(0);
      expect(refund).toBeLessThanOrEqual(booking.paid_npr - booking.refund_npr);
    }));

  test("a refund never grows as the start nears", () =>
    always((booking, hours, more) => {
      expect(refundAt(hours, booking)).toBeLessThanOrEqual(refundAt(hours + more, booking));
    }));

  test("a refund follows the policy's three bands", () =>
    always((booking, hours) => {
      const { full_refund_hours, partial_refund_hours, partial_pct } = booking.refund_policy;
      const latePercent = hours > partial_refund_hours ? partial_pct : 0;
      const percent = hours > full_refund_hours ? 100 : latePercent;
      const depositBack = Math.ceil((booking.deposit_npr * percent) / 100);
      expect(refundAt(hours, booking)).toBe(
        Math.max(0, netPaid(booking) - booking.deposit_npr + depositBack),
      );
    }));

  test("each step that is shown is kept until its last minute", () =>
    always((booking, hours) => {
      for (const { before, refund_npr } of refundSchedule(booking, hoursAhead(hours))) {
        expect(refundOnCancel(booking, "player", plusMinutes(before, -1))).toBe(refund_npr);
      }
    }));
});

describe("splitting a refund", () => {
  test("money goes back the way it came, online first", () => {
    const cash = { method: "cash", refundable_npr: 1400 };
    const online = { method: "online", refundable_npr: 600 };
    expect(splitRefund(1700, [cash, online])).toEqual([
      { charge: online, amount_npr: 600 },
      { charge: cash, amount_npr: 1100 },
    ]);
  });

  test("the parts add up, and none is empty or above its charge", () => {
    const anyCharges = fc.array(
      fc.record({ method: fc.constantFrom("online", "cash"), refundable_npr: fc.nat(5000) }),
    );
    fc.assert(
      fc.property(anyCharges, fc.nat(100), (charges, percent) => {
        const amount = depositOf(sumOf(charges.map((each) => each.refundable_npr)), percent);
        const parts = splitRefund(amount, charges);
        expect(sumOf(parts.map((part) => part.amount_npr))).toBe(amount);
        for (const { charge, amount_npr } of parts) {
          expect(amount_npr).toBeGreaterThan(0);
          expect(amount_npr).toBeLessThanOrEqual(charge.refundable_npr);
        }
      }),
    );
  });
});
