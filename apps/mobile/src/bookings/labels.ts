import {
  type Booking,
  type BookingStatus,
  clockLabel,
  gameTimeLabel,
  hoursBetween,
  hoursLabel,
  inNepal,
  type Instant,
  nepalDateOf,
  netPaid,
  nprLabel,
  type Period,
  refundSchedule,
  relativeDateLabel,
} from "@futsal/core";
import type { BadgeTone, IconName } from "@/components/ui";

type StatusLook = { label: string; tone: BadgeTone; icon?: IconName };

const STATUS_LOOKS: Record<BookingStatus | "unpaid", StatusLook> = {
  unpaid: { label: "Payment pending", tone: "live" },
  pending: { label: "Pending", tone: "warning", icon: "time" },
  confirmed: { label: "Confirmed", tone: "success", icon: "checkmark-circle" },
  cancelled: { label: "Cancelled", tone: "danger", icon: "close-circle" },
  completed: { label: "Completed", tone: "neutral", icon: "flag" },
  no_show: { label: "No-show", tone: "danger", icon: "alert-circle" },
};

export const statusLookOf = ({ status, expires_at }: Booking) =>
  STATUS_LOOKS[status === "pending" && expires_at ? "unpaid" : status];

/** `Himal Arena, Sat 6 Feb, 7 pm – 9 pm` */
export const gameLabel = (game: Period & { venue_name: string }) =>
  `${game.venue_name}, ${gameTimeLabel(game)}`;

/** `Tomorrow, 7 pm – 9 pm` */
export const whenLabel = (period: Period, now: Instant) =>
  `${relativeDateLabel(nepalDateOf(period.starts_at), now)}, ${hoursLabel(period)}`;

/** `14:05` */
export function countdownLabel(now: Instant, until: Instant) {
  const seconds = Math.max(0, Math.floor((Date.parse(until) - Date.parse(now)) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** A weekday alone names one day only within the week ahead. */
function deadlineLabel(deadline: Instant, now: Instant) {
  const day = hoursBetween(now, deadline) < 6 * 24 ? "ddd" : "ddd D MMM";
  return `${inNepal(deadline).format(day)} ${clockLabel(deadline)}`;
}

export type Refundable = Parameters<typeof refundSchedule>[0];

/** `Full refund before Fri 7:00 am; NPR 300 before Sat 1:00 am; nothing after that.` */
export function refundSentence(booking: Refundable, now: Instant) {
  const paid = netPaid(booking);
  if (paid === 0) return "Free to cancel until the game starts.";
  const parts = refundSchedule(booking, now).map(({ before, refund_npr }, index) => {
    const deadline = `before ${deadlineLabel(before, now)}`;
    if (refund_npr === paid) return `Full refund ${deadline}`;
    if (refund_npr > 0) return `${nprLabel(refund_npr)} ${index === 0 ? "back " : ""}${deadline}`;
    return index === 0 ? "No refund if you cancel this close to the game" : "nothing after that";
  });
  return `${parts.join("; ")}.`;
}
