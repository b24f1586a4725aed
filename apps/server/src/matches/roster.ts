import { type BookingsContext, lockBooking, type StoredBooking } from "../bookings";
import type { Row, Tx } from "../platform";
import { deleteSpot, getMatchRow, type Spot, spotsOf, updateMatch } from "./queries";

export type LockedMatch = Row<"matches"> & { booking: StoredBooking; spots: Spot[] };

export const announceMatch = (tx: Tx, { id, status, spots_left }: Row<"matches">) =>
  tx.announce({ to: "matches", type: "match.changed", data: { id, status, spots_left } });

/** Call after any change of players or status. A held spot is not left, but only paid ones fill. */
export async function recount(tx: Tx, match: Row<"matches">) {
  const spots = await spotsOf(tx.db, match.id);
  const offered = match.slots_total - match.host_spots;
  const isFull = spots.filter((spot) => spot.joined_at).length === offered;
  const hasEnded = match.status === "cancelled" || match.status === "played";
  const counted = await updateMatch(tx.db, match.id, {
    spots_left: offered - spots.length,
    ...(!hasEnded && { status: isFull ? "full" : "open" }),
  });
  announceMatch(tx, counted);
  return { ...counted, spots };
}

/** A match is guarded by its booking's lock. Holds that have run out are let go on the way. */
export async function lockMatch(
  context: BookingsContext,
  tx: Tx,
  id: string,
): Promise<LockedMatch> {
  const { booking_id } = await getMatchRow(tx.db, id);
  const booking = await lockBooking(context, tx, booking_id);
  const match = { ...(await getMatchRow(tx.db, id)), spots: await spotsOf(tx.db, id) };

  const lapsed = match.spots.filter(({ held_until }) => held_until && held_until <= tx.now);
  for (const hold of lapsed) await deleteSpot(tx.db, hold);
  return { ...(lapsed.length > 0 ? await recount(tx, match) : match), booking };
}
