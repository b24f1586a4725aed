import {
  canLeave,
  clockLabel,
  countLabel,
  dateLabel,
  gameTimeLabel,
  type Instant,
  LEAVE_NOTICE_HOURS,
  leaveDeadline,
  nepalDateOf,
  nprLabel,
  type PublicMatch,
  type Skill,
} from "@futsal/core";
import type { BadgeTone } from "@/components/ui";

export const SKILL_LABELS: Record<Skill, string> = { casual: "Casual", competitive: "Competitive" };

type BadgeLook = { label: string; tone: BadgeTone };

export const OWN_SPOT_LOOKS: Record<NonNullable<PublicMatch["my_spot"]>, BadgeLook> = {
  host: { label: "Hosting", tone: "action" },
  joined: { label: "Joined", tone: "success" },
  held: { label: "Not paid yet", tone: "live" },
};

export function roomLookOf(
  { status, spots_left, starts_at }: PublicMatch,
  now: Instant,
): BadgeLook {
  if (status === "cancelled") return { label: "Cancelled", tone: "danger" };
  if (status === "played") return { label: "Played", tone: "neutral" };
  if (now >= starts_at) return { label: "Playing now", tone: "live" };
  if (status === "full") return { label: "Full", tone: "neutral" };
  if (spots_left === 0) return { label: "Last spot held", tone: "warning" };
  return {
    label: `${countLabel(spots_left, "spot")} left`,
    tone: spots_left === 1 ? "warning" : "success",
  };
}

export function leavingTerms(match: PublicMatch, now: Instant) {
  if (!canLeave(match, now)) {
    return `It starts in under ${LEAVE_NOTICE_HOURS} hours, which is too late to leave with a refund.`;
  }
  const deadline = leaveDeadline(match);
  return `You can leave until ${dateLabel(nepalDateOf(deadline))}, ${clockLabel(deadline)}, with a full refund.`;
}

export const invitationOf = (match: PublicMatch, link: string) =>
  [
    `Join a ${match.skill} futsal match on ${gameTimeLabel(match)}`,
    `${match.venue_name}, ${match.area}`,
    `${nprLabel(match.share_npr)} each`,
    link,
  ].join("\n");
