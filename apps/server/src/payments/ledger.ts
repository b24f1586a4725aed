import type { LedgerTotals, PageQuery } from "@futsal/core";
import { type RawBuilder, sql } from "kysely";
import { type Db, pageByTime } from "../platform";

export const listLedger = (db: Db, userId: string, page: PageQuery) =>
  pageByTime(
    db
      .selectFrom("payments")
      .innerJoin("bookings", "bookings.id", "payments.booking_id")
      .innerJoin("venues", "venues.id", "payments.venue_id")
      .selectAll("payments")
      .select(["venues.name as venue_name", "bookings.starts_at"])
      .where("payments.user_id", "=", userId),
    { table: "payments", time: "created_at", direction: "desc" },
    page,
  );

const totalWhere = (condition: RawBuilder<unknown>) =>
  sql<number>`coalesce(sum(amount_npr) filter (where ${condition}), 0)`;

export async function ledgerTotals(db: Db, userId: string): Promise<LedgerTotals> {
  const waiting = sql`kind = 'refund' and status = 'initiated'`;
  const totals = await db
    .selectFrom("payments")
    .select([
      totalWhere(sql`kind <> 'refund' and settled_at is not null`).as("paid_npr"),
      totalWhere(sql`kind = 'refund'`).as("refunded_npr"),
      totalWhere(sql`${waiting} and method = 'online'`).as("refunds_under_way_npr"),
      totalWhere(sql`${waiting} and method = 'cash'`).as("owed_by_venues_npr"),
    ])
    .where("user_id", "=", userId)
    .executeTakeFirstOrThrow();
  return { ...totals, net_npr: totals.paid_npr - totals.refunded_npr };
}
