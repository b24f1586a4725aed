import type { RefundPolicy } from "./refund";
import type { Period } from "./slots";
import { type Instant, plusHours, plusMinutes } from "./time";

export const BOOKING_STATUSES = [
  "pending",
  "confirmed",
  "cancelled",
  "completed",
  "no_show",
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const CANCEL_REASONS = [
  "payment_expired",
  "never_confirmed",
  "account_deleted",
  "venue_unlisted",
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const HOLD_MINUTES = 15;
export const PAYMENT_ATTEMPT_MINUTES = 3;
export const NO_SHOW_WINDOW_HOURS = 24;
export const MAX_UNPAID_HOLDS = 3;
export const MAX_UNCONFIRMED_COUNTER_HOURS = 5;

/** `expires_at` is set while a booking waits for an in-app payment; counter bookings have none. */
type Staged = Period & { status: BookingStatus; expires_at: Instant | null };

export type Lapse = { status: "completed" } | { status: "cancelled"; reason: CancelReason };

/** Pending or confirmed: the booking still has a future. */
export const isStanding = ({ status }: { status: BookingStatus }) =>
  status === "pending" || status === "confirmed";

/** A game that was cancelled or missed takes no more money. */
export const isPayable = ({ status }: { status: BookingStatus }) =>
  status !== "cancelled" && status !== "no_show";

/** What the passing of time alone has done to a booking, whether or not it is stored yet. */
export function lapseOf(booking: Staged, now: Instant): Lapse | undefined {
  const { status, expires_at, ends_at } = booking;
  if (status === "confirmed" && now >= ends_at) return { status: "completed" };
  if (status === "pending" && now >= (expires_at ?? ends_at)) {
    return { status: "cancelled", reason: expires_at ? "payment_expired" : "never_confirmed" };
  }
  return undefined;
}

export const statusAt = (booking: Staged, now: Instant): BookingStatus =>
  lapseOf(booking, now)?.status ?? booking.status;

export const canCancel = (booking: Staged, by: "player" | "owner", now: Instant) =>
  isStanding({ status: statusAt(booking, now) }) && (by === "owner" || now < booking.starts_at);

/** An attempt with no answer yet, which for a few minutes stands in the way of another. */
export const isAwaited = (charge: { status: string; created_at: Instant }, now: Instant) =>
  charge.status === "initiated" && now < plusMinutes(charge.created_at, PAYMENT_ATTEMPT_MINUTES);

export const noShowDeadline = (booking: Period) => plusHours(booking.ends_at, NO_SHOW_WINDOW_HOURS);

export const canMarkNoShow = (booking: Staged, now: Instant) =>
  statusAt(booking, now) === "completed" && now <= noShowDeadline(booking);

export const canMove = (
  booking: Staged & { refund_policy: RefundPolicy; match_id: string | null },
  now: Instant,
) =>
  booking.status === "confirmed" &&
  booking.match_id === null &&
  now < plusHours(booking.starts_at, -booking.refund_policy.full_refund_hours);
