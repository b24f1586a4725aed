import { netPaid } from "./refund";
import { type Instant, plusHours } from "./time";

export const MATCH_STATUSES = ["open", "full", "cancelled", "played"] as const;

export const SKILLS = ["casual", "competitive"] as const;
export type Skill = (typeof SKILLS)[number];

export const MIN_MATCH_SPOTS = 2;
export const MAX_MATCH_SPOTS = 14;
export const LEAVE_NOTICE_HOURS = 2;

type Scheduled = { status: (typeof MATCH_STATUSES)[number]; starts_at: Instant };

export const shareOf = (priceNpr: number, spots: number) => Math.ceil(priceNpr / spots);

/** Neither called off nor begun. */
export const isAhead = ({ status, starts_at }: Scheduled, now: Instant) =>
  (status === "open" || status === "full") && now < starts_at;

export const leaveDeadline = (match: Scheduled) => plusHours(match.starts_at, -LEAVE_NOTICE_HOURS);

export const canLeave = (match: Scheduled, now: Instant) =>
  isAhead(match, now) && now <= leaveDeadline(match);

type Shared = Parameters<typeof netPaid>[0] & { price_npr: number; shares_npr: number };

/** What the venue holds above the price. Like any refund, it is at most what the host paid. */
export const hostSurplus = (booking: Shared) =>
  Math.max(0, netPaid(booking) - Math.max(0, booking.price_npr - booking.shares_npr));
