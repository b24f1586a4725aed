import fc from "fast-check";
import { expect, test } from "vitest";
import { canCancel, canMarkNoShow, canMove, lapseOf, statusAt } from "../booking-states";
import { plusHours, toInstant } from "../time";
import { anyInstant, at, bookingWith, hoursAhead } from "./examples";

const justBefore = (instant) => toInstant(Date.parse(instant) - 1);
const confirmed = bookingWith();
const unpaidHold = bookingWith({ status: "pending", expires_at: at(10.25) });
const atCounter = bookingWith({ status: "pending" });

test("an unpaid hold lapses at its deadline", () => {
  expect(statusAt(unpaidHold, justBefore(at(10.25)))).toBe("pending");
  expect(lapseOf(unpaidHold, at(10.25))).toEqual({
    status: "cancelled",
    reason: "payment_expired",
  });
  expect(canCancel(unpaidHold, "player", at(10.25))).toBe(false);
});

test("a counter booking holds until its end, and is then cancelled rather than completed", () => {
  expect(statusAt(atCounter, justBefore(at(19)))).toBe("pending");
  expect(lapseOf(atCounter, at(19))).toEqual({ status: "cancelled", reason: "never_confirmed" });
});

test("a confirmed booking completes at its end", () => {
  expect(statusAt(confirmed, justBefore(at(19)))).toBe("confirmed");
  expect(statusAt(confirmed, at(19))).toBe("completed");
});

test.each([
  ["player", at(18)],
  ["owner", at(19)],
])("the %s can cancel until %s", (by, limit) => {
  expect(canCancel(confirmed, by, justBefore(limit))).toBe(true);
  expect(canCancel(confirmed, by, limit)).toBe(false);
});

test("a no-show is marked within 24 hours after a confirmed game's end", () => {
  const allowedAfter = (hours) => canMarkNoShow(confirmed, plusHours(at(19), hours));
  expect([-0.01, 0, 24, 24.01].map(allowedAfter)).toEqual([false, true, true, false]);
  expect(canMarkNoShow(atCounter, at(20))).toBe(false);
});

test("a booking moves only while confirmed, fully refundable and without a match", () => {
  expect(canMove(confirmed, justBefore(hoursAhead(24)))).toBe(true);
  expect(canMove(confirmed, hoursAhead(24))).toBe(false);
  expect(canMove(atCounter, hoursAhead(48))).toBe(false);
  expect(canMove(bookingWith({ match_id: "a match" }), hoursAhead(48))).toBe(false);
});

test("time never reopens a booking that is over", () => {
  fc.assert(
    fc.property(fc.constantFrom("cancelled", "completed", "no_show"), anyInstant, (status, now) => {
      expect(statusAt(bookingWith({ status }), now)).toBe(status);
      expect(canCancel(bookingWith({ status }), "owner", now)).toBe(false);
    }),
  );
});
