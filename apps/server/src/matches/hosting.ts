import { hostSurplus, type NewMatch, noShowDeadline, shareOf } from "@futsal/core";
import {
  type BookingsContext,
  changeBooking,
  lockBooking,
  refundPlayer,
  type StoredBooking,
} from "../bookings";
import { notFound, refused, type Tx } from "../platform";
import { refundShares } from "./joining";
import { tellOfCalledOff } from "./notices";
import { deleteSpot, insertMatch, spotsOf, updateMatch } from "./queries";
import { announceMatch, lockMatch, recount } from "./roster";

export async function openMatch(
  context: BookingsContext,
  tx: Tx,
  id: string,
  hostId: string,
  request: NewMatch,
) {
  if (!context.gateway) {
    throw refused("no_in_app_payment", "Shares are paid in the app, which is not available here");
  }
  const booking = await lockBooking(context, tx, request.booking_id);
  const { venue_id, starts_at, ends_at, price_npr } = booking;
  if (booking.player_id !== hostId) throw notFound("Booking");
  if (booking.match_id) throw refused("has_match", "This booking already has a match");
  if (booking.status !== "confirmed" || tx.now >= starts_at) {
    throw refused("cannot_host", "A match needs a confirmed booking that has not begun");
  }

  const match = await insertMatch(tx.db, {
    ...request,
    ...{ id, venue_id, starts_at, ends_at },
    host_id: hostId,
    spots_left: request.slots_total - request.host_spots,
    share_npr: shareOf(price_npr, request.slots_total),
    status: "open",
    created_at: tx.now,
  });
  await changeBooking(tx, booking, { match_id: id });
  announceMatch(tx, match);
}

/** A match follows its booking. A cancellation or a no-show returns every share. */
export async function endMatchOf(context: BookingsContext, tx: Tx, booking: StoredBooking) {
  if (!booking.match_id) return;
  const wasPlayed = booking.status === "completed";
  const ended = await updateMatch(tx.db, booking.match_id, {
    status: wasPlayed ? "played" : "cancelled",
    settle_after: wasPlayed ? noShowDeadline(booking) : null,
  });
  const holds = (await spotsOf(tx.db, ended.id)).filter((spot) => spot.held_until);
  for (const hold of holds) await deleteSpot(tx.db, hold);
  const match = { ...(await recount(tx, ended)), booking };
  if (wasPlayed) return;

  await refundShares(context, tx, match, match.spots);
  for (const { user_id } of match.spots) await tellOfCalledOff(context, tx, match, user_id);
}

/** Waits for the no-show window to close, since a no-show would take the shares back. */
export async function returnSurplus(context: BookingsContext, tx: Tx, matchId: string) {
  const { booking } = await lockMatch(context, tx, matchId);
  const surplus = hostSurplus(booking);
  if (surplus > 0) await refundPlayer(context, tx, booking, surplus);
  await updateMatch(tx.db, matchId, { settle_after: null });
}
