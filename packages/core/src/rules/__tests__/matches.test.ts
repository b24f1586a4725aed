import fc from "fast-check";
import { expect, test } from "vitest";
import { canLeave, hostSurplus, shareOf } from "../matches";
import { instantAt, plusMinutes } from "../time";

test("a share is the least whole amount with which all spots cover the price", () => {
  expect(shareOf(2000, 14)).toBe(143);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4e6 }),
      fc.integer({ min: 2, max: 14 }),
      (price, spots) => {
        const share = shareOf(price, spots);
        return share * spots >= price && (share - 1) * spots < price;
      },
    ),
  );
});

test("a player may leave exactly two hours ahead, and no later", () => {
  const match = { status: "full", starts_at: instantAt("2027-02-06", 19) } as const;
  expect(canLeave(match, instantAt("2027-02-06", 17))).toBe(true);
  expect(canLeave(match, plusMinutes(instantAt("2027-02-06", 17), 0.001))).toBe(false);
});

test.each([
  { paid_npr: 600, refund_npr: null, shares_npr: 13 * 143, price_npr: 2000, surplus: 459 },
  { paid_npr: 600, refund_npr: null, shares_npr: 400, price_npr: 2000, surplus: 0 },
  { paid_npr: 2600, refund_npr: 600, shares_npr: 400, price_npr: 2000, surplus: 400 },
  { paid_npr: 3, refund_npr: null, shares_npr: 13, price_npr: 10, surplus: 3 },
])("$paid_npr paid and $shares_npr in shares leave the host $surplus", (booking) => {
  expect(hostSurplus(booking)).toBe(booking.surplus);
});
