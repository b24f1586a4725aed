import { canLeave, DELETION_DAYS, FORMER_USER, nprLabel, plusHours } from "@futsal/core";
import { changeUser, lockUser } from "../auth";
import { type BookingsContext, cancel, checkAsShown, lockBooking } from "../bookings";
import { giveUpSpot } from "../matches";
import { forEachDue, type Platform, transact, type Tx } from "../platform";
import { type Account, type Commitments, commitmentsOf, previewOf } from "./commitments";
import { closeVenuesOf, eraseTraces, eraseWalkInsOf } from "./erasing";

// A day early, so that a server that is down for some hours still keeps the promise.
const PURGE_AFTER_HOURS = (DELETION_DAYS - 1) * 24;

export async function previewDeletion({ db, clock }: Platform, account: Account) {
  const now = clock.now();
  return previewOf(await commitmentsOf(db, account, now), account.role, now);
}

/** Locks in the order of the ids, since two people who leave at once may share several games. */
async function lockCommitments(context: BookingsContext, tx: Tx, account: Account) {
  const { bookings, spots } = await commitmentsOf(tx.db, account, tx.now);
  const ids = [...bookings.map(({ id }) => id), ...spots.map(({ booking_id }) => booking_id)];
  for (const id of ids.sort()) await lockBooking(context, tx, id);
  return commitmentsOf(tx.db, account, tx.now);
}

/** A paid spot that it is too late to leave stays filled, by a former user. */
async function endCommitments(
  context: BookingsContext,
  tx: Tx,
  account: Account,
  { bookings, spots }: Commitments,
) {
  for (const booking of bookings) {
    await cancel(context, tx, booking, { by: account.role, reason: "account_deleted" });
  }
  const leavable = spots.filter((match) => match.my_spot === "held" || canLeave(match, tx.now));
  for (const match of leavable) await giveUpSpot(context, tx, match.id, account.id);
}

export const requestDeletion = (
  context: BookingsContext,
  userId: string,
  shownRefundNpr?: number,
) =>
  transact(context, async (tx) => {
    const user = await lockUser(tx, userId);
    await closeVenuesOf(tx, userId);
    const commitments = await lockCommitments(context, tx, user);
    const { refund_npr } = previewOf(commitments, user.role, tx.now);
    checkAsShown(shownRefundNpr, refund_npr, `The refunds now come to ${nprLabel(refund_npr)}`);

    await endCommitments(context, tx, user, commitments);
    await eraseTraces(tx, userId);
    if (user.phone) await eraseWalkInsOf(tx, user.phone);
    return changeUser(tx.db, userId, {
      ...{ phone: null, email: null, avatar_url: null, push_token: null },
      display_name: FORMER_USER,
      deletion_requested_at: tx.now,
    });
  });

const accountsToPurge = ({ db, now }: Tx) =>
  db
    .selectFrom("users")
    .select("id")
    .where("deletion_requested_at", "<=", plusHours(now, -PURGE_AFTER_HOURS))
    .orderBy("deletion_requested_at")
    .forUpdate();

/** Erases once more, for whatever a request under way at the time of the deletion went on to store. */
export const purgeDeletedAccounts = (platform: Platform) =>
  forEachDue(platform, accountsToPurge, async (tx, { id }) => {
    await closeVenuesOf(tx, id);
    await eraseTraces(tx, id);
    await tx.db.deleteFrom("users").where("id", "=", id).execute();
  });
