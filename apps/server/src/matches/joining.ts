import {
  canLeave,
  HOLD_MINUTES,
  isAhead,
  LEAVE_NOTICE_HOURS,
  MAX_UNPAID_HOLDS,
  plusMinutes,
} from "@futsal/core";
import { lockUser } from "../auth";
import { type BookingsContext, changeBooking } from "../bookings";
import {
  getPayment,
  type PaymentRow,
  refundCharge,
  refuseWhilePaying,
  startCharge,
} from "../payments";
import { type Quota, refused, spendQuota, type Tx } from "../platform";
import { tellHostOfJoin } from "./notices";
import { deleteSpot, holdsOf, saveSpot, type Spot } from "./queries";
import { type LockedMatch, lockMatch, recount } from "./roster";

// Each one calls the gateway, and may notify the host.
const JOINS: Quota = {
  name: "joins",
  most: 30,
  minutes: 24 * 60,
  message: "You have tried to join 30 times today. Try again tomorrow",
};

const spotOf = (match: LockedMatch, playerId: string | null) =>
  match.spots.find((spot) => spot.user_id === playerId);

function checkAhead(tx: Tx, match: LockedMatch) {
  if (isAhead(match, tx.now)) return;
  const fate = match.status === "cancelled" ? "was cancelled" : "has already begun";
  throw refused("match_closed", `This match ${fate}`);
}

async function checkRoomFor(tx: Tx, match: LockedMatch, playerId: string) {
  if (match.status === "full") throw refused("match_full", "This match is full");
  if (match.spots_left === 0) throw refused("match_full", "Someone is paying for the last spot");
  if ((await holdsOf(tx, playerId)).length >= MAX_UNPAID_HOLDS) {
    const message = `You hold ${MAX_UNPAID_HOLDS} unpaid spots. Pay for one or leave it first`;
    throw refused("too_many_holds", message);
  }
}

/** Holds the spot before any charge, so that whoever loses a race pays nothing. */
export async function holdSpot(
  context: BookingsContext,
  tx: Tx,
  matchId: string,
  playerId: string,
) {
  await lockUser(tx, playerId);
  const match = await lockMatch(context, tx, matchId);
  if (match.host_id === playerId) throw refused("own_match", "You are hosting this match");
  checkAhead(tx, match);

  const spot = spotOf(match, playerId);
  if (spot?.joined_at) return;
  if (spot) refuseWhilePaying([await getPayment(tx.db, spot.payment_id)], tx.now);
  else await checkRoomFor(tx, match, playerId);
  await spendQuota(context, tx, JOINS, playerId);

  const { booking_id, venue_id, share_npr: amount_npr } = match;
  const player = { match_id: matchId, user_id: playerId };
  const share = { ...player, booking_id, venue_id, amount_npr, kind: "share" } as const;
  const payment = await startCharge(context, tx, share);
  const held_until = spot?.held_until ?? plusMinutes(tx.now, HOLD_MINUTES);
  await saveSpot(tx.db, { ...player, payment_id: payment.id, held_until, joined_at: null });
  await recount(tx, match);
}

/** A share pays for a spot that is still held. Any other goes straight back. */
export async function applyShare(
  context: BookingsContext,
  tx: Tx,
  matchId: string,
  charge: PaymentRow,
) {
  const match = await lockMatch(context, tx, matchId);
  const spot = spotOf(match, charge.user_id);
  if (!spot?.held_until) return refundCharge(context, tx, charge);

  const { booking } = match;
  await saveSpot(tx.db, { ...spot, payment_id: charge.id, held_until: null, joined_at: tx.now });
  await changeBooking(tx, booking, { shares_npr: booking.shares_npr + charge.amount_npr });
  await tellHostOfJoin(context, tx, { ...(await recount(tx, match)), booking }, spot.user_id);
}

export async function refundShares(
  context: BookingsContext,
  tx: Tx,
  { booking, share_npr }: LockedMatch,
  spots: Spot[],
) {
  for (const spot of spots)
    await refundCharge(context, tx, await getPayment(tx.db, spot.payment_id));
  await changeBooking(tx, booking, { shares_npr: booking.shares_npr - share_npr * spots.length });
}

/** An unpaid hold can be given up at any time. */
export async function giveUpSpot(
  context: BookingsContext,
  tx: Tx,
  matchId: string,
  playerId: string,
) {
  const match = await lockMatch(context, tx, matchId);
  if (match.host_id === playerId) {
    throw refused("own_match", "You are the host. Cancel the booking to call the match off");
  }
  const spot = spotOf(match, playerId);
  if (!spot) return;

  if (spot.joined_at) {
    checkAhead(tx, match);
    if (!canLeave(match, tx.now)) {
      const message = `You can leave until ${LEAVE_NOTICE_HOURS} hours before the start`;
      throw refused("too_late_to_leave", message);
    }
    await refundShares(context, tx, match, [spot]);
  }
  await deleteSpot(tx.db, spot);
  await recount(tx, match);
}
