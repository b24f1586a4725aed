import {
  type BookingMove,
  type CancelReason,
  isStanding,
  type NewBooking,
  type NewWalkIn,
} from "@futsal/core";
import {
  forEachDue,
  type RequestKey,
  transact,
  transactOnce,
  type Tx,
  type Viewer,
} from "../platform";
import { lockCourtsBeside } from "../venues";
import { move } from "./changing";
import type { BookingsContext, StoredBooking } from "./context";
import { placeBooking, placeWalkIn } from "./placing";
import { lapsedBookings, standingBookingsAt } from "./queries";
import { readBooking, seenBy } from "./reading";
import { applyLapse, cancel, lockBooking } from "./transitions";

/** A request about one booking. */
type About = { viewer: Viewer; params: { id: string }; key?: RequestKey };

export async function book(
  context: BookingsContext,
  player: Viewer,
  request: NewBooking,
  key?: RequestKey,
) {
  const place = (tx: Tx, id: string) => placeBooking(context, tx, id, player, request);
  return readBooking(context, player, await transactOnce(context, key, place));
}

export async function enterWalkIn(
  context: BookingsContext,
  owner: Viewer,
  request: NewWalkIn,
  key?: RequestKey,
) {
  const place = (tx: Tx, id: string) => placeWalkIn(context, tx, id, owner, request);
  return readBooking(context, owner, await transactOnce(context, key, place));
}

/** Locks the viewer's booking, acts on it once, and answers with how it then stands. */
export async function actOn(
  context: BookingsContext,
  { viewer, params: { id }, key }: About,
  act: (tx: Tx, booking: StoredBooking) => Promise<void>,
) {
  await transactOnce(context, key, async (tx) =>
    act(tx, seenBy(viewer, await lockBooking(context, tx, id))),
  );
  return readBooking(context, viewer, id);
}

export async function moveBooking(
  context: BookingsContext,
  { viewer, params: { id }, key }: About,
  request: BookingMove,
) {
  await transactOnce(context, key, async (tx) => {
    await lockCourtsBeside(tx, request.court_id);
    await move(context, tx, seenBy(viewer, await lockBooking(context, tx, id)), request);
  });
  return readBooking(context, viewer, id);
}

/** Cancels a venue's future bookings with full refunds, and tells how many there were. */
export async function cancelAllAtVenue(
  context: BookingsContext,
  venueId: string,
  reason: CancelReason,
) {
  let count = 0;
  for (const { id } of await standingBookingsAt(context.db, venueId)) {
    await transact(context, async (tx) => {
      const booking = await lockBooking(context, tx, id);
      if (!isStanding(booking)) return;
      await cancel(context, tx, booking, { reason });
      count += 1;
    });
  }
  return count;
}

/** Expires unpaid holds, cancels what was never confirmed, and completes what has been played. */
export const sweepLapsedBookings = (context: BookingsContext) =>
  forEachDue(context, lapsedBookings, (tx, booking) => applyLapse(context, tx, booking));
