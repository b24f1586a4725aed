// What an account has going with other people, and what ending it would cost.
import {
  canCancel,
  canLeave,
  type DeletionPreview,
  type Instant,
  MAX_CANCELLATIONS_LISTED,
  netPaid,
  refundOnCancel,
  type Role,
  sumOf,
} from "@futsal/core";
import { upcomingBookingsOf } from "../bookings";
import { comingSpotsOf } from "../matches";
import type { Db } from "../platform";

export type Account = { id: string; role: Role };
export type Commitments = Awaited<ReturnType<typeof commitmentsOf>>;

export async function commitmentsOf(db: Db, account: Account, now: Instant) {
  const upcoming = await upcomingBookingsOf(db, account, now);
  return {
    bookings: upcoming.filter((booking) => canCancel(booking, account.role, now)),
    spots: await comingSpotsOf(db, account.id, now),
    venues: await db.selectFrom("venues").select("id").where("owner_id", "=", account.id).execute(),
  };
}

export function previewOf(
  { bookings, spots, venues }: Commitments,
  role: Role,
  now: Instant,
): DeletionPreview {
  const cancellations = [
    ...bookings.map((booking) => ({
      ...booking,
      kind: "booking" as const,
      paid_npr: netPaid(booking),
      refund_npr: refundOnCancel(booking, role, now),
    })),
    ...spots.map((match) => {
      const paid_npr = match.my_spot === "joined" ? match.share_npr : 0;
      const refund_npr = canLeave(match, now) ? paid_npr : 0;
      return { ...match, kind: "match_spot" as const, paid_npr, refund_npr };
    }),
  ].sort((one, other) => one.starts_at.localeCompare(other.starts_at));

  const refundedShares = role === "owner" ? sumOf(bookings.map((each) => each.shares_npr)) : 0;
  return {
    cancellations: cancellations.slice(0, MAX_CANCELLATIONS_LISTED),
    booking_count: bookings.length,
    hosted_match_count: bookings.filter((booking) => booking.match_id).length,
    match_spot_count: spots.length,
    venue_count: venues.length,
    refund_npr: sumOf(cancellations.map((each) => each.refund_npr)) + refundedShares,
  };
}
