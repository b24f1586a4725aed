import { type Booking, type CancelReason, HOLD_MINUTES, nprLabel, type Role } from "@futsal/core";
import { Notice } from "@/components/ui";

const CANCELLATIONS: Record<Role | CancelReason, string> = {
  player: "You cancelled this booking.",
  owner: "The venue cancelled this booking.",
  payment_expired: `It wasn't paid within ${HOLD_MINUTES} minutes, so the slot was released.`,
  never_confirmed: "The venue didn't confirm this booking in time.",
  account_deleted: "The venue has closed its account.",
  venue_unlisted: "The venue is no longer taking bookings.",
};

type StatusNoticeProps = { booking: Booking };

/** Explains any status that a player would ask about. */
export function StatusNotice({ booking }: StatusNoticeProps) {
  const cause = booking.cancel_reason ?? booking.cancelled_by;
  const refund = booking.refund_npr ? ` Your refund is ${nprLabel(booking.refund_npr)}.` : "";
  if (booking.status === "pending") {
    return (
      <Notice
        icon="time"
        message="The slot is held for you. We'll tell you when the venue confirms it."
      />
    );
  }
  if (booking.status === "no_show") {
    return <Notice message={`The venue marked this game as a no-show.${refund}`} />;
  }
  return cause && <Notice message={CANCELLATIONS[cause] + refund} />;
}
