import type { Period } from "@futsal/core";
import { sql } from "kysely";
import { type Db, notFound, type Platform, transact } from "../platform";
import { settleRefund } from "./settling";

const UNFINISHED_REFUND = { kind: "refund", method: "online", status: "initiated" } as const;

export const listUnfinishedRefunds = (db: Db) =>
  db
    .selectFrom("payments")
    .select(["id", "amount_npr", "charge_id", "created_at", "tries", "retry_at"])
    .where(({ and }) => and(UNFINISHED_REFUND))
    .orderBy("created_at")
    .execute();

/** Makes them due at the next sweep, and tells how many there are. */
export async function hastenRefunds({ db, clock }: Platform) {
  const { numUpdatedRows } = await db
    .updateTable("payments")
    .set({ retry_at: clock.now() })
    .where(({ and }) => and(UNFINISHED_REFUND))
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

export const settleRefundByHand = (platform: Platform, id: string, reference: string) =>
  transact(platform, async (tx) => {
    const refund = await tx.db
      .selectFrom("payments")
      .selectAll()
      .where(({ and }) => and({ ...UNFINISHED_REFUND, id }))
      .executeTakeFirstOrThrow(() => notFound("Unfinished refund"));
    await settleRefund(tx, refund, reference);
  });

/**
 * Online money is held by the operator; cash never leaves the venue. A charge counts once it has
 * arrived and a refund once it is owed, so that a past period never changes.
 */
export async function amountsOwedToVenues(db: Db, { starts_at, ends_at }: Period) {
  const { rows } = await sql<Record<string, string | number | null>>`
    with online as (
      select venue_id, amount_npr, kind = 'refund' as is_refund,
        case when kind = 'refund' then created_at else settled_at end as counted_at
      from payments where method = 'online'
    ), totals as (
      select venue_id,
        coalesce(sum(amount_npr) filter (where not is_refund), 0) as paid_online_npr,
        coalesce(sum(amount_npr) filter (where is_refund), 0) as refunded_online_npr
      from online where counted_at >= ${starts_at} and counted_at < ${ends_at}
      group by venue_id
    )
    select totals.*, paid_online_npr - refunded_online_npr as owed_npr,
      name as venue, area, display_name as owner, coalesce(phone, email) as owner_contact
    from totals
    join venues on venues.id = venue_id
    left join users on users.id = owner_id
    order by name, venue_id`.execute(db);
  return rows;
}
