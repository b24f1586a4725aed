import { sql } from "kysely";
import { type Db, type NewRow, prepared, type RowChange, type Tx } from "../platform";
import type { ChargeOutcome } from "./gateway";

const RETRIES_AT_ONCE = 50;

const insertedPayments = prepared((db, payment: NewRow<"payments">) =>
  db.insertInto("payments").values(payment).returningAll(),
);

export const insertPayment = async (db: Db, payment: NewRow<"payments">) =>
  (await insertedPayments(db, payment))[0]!;

export const changeWhileInitiated = (db: Db, id: string, change: RowChange<"payments">) =>
  db
    .updateTable("payments")
    .set(change)
    .where("id", "=", id)
    .where("status", "=", "initiated")
    .returningAll()
    .executeTakeFirst();

/** Finds no row if the outcome is old news. A success overrides a failure, but never the reverse. */
export const storeOutcome = (tx: Tx, { payment_id, status, provider_ref }: ChargeOutcome) =>
  tx.db
    .updateTable("payments")
    .set({ status, provider_ref, checkout_url: null, retry_at: null })
    .set("settled_at", status === "succeeded" ? tx.now : null)
    .where("id", "=", payment_id)
    .where("kind", "<>", "refund")
    .where("status", "in", status === "succeeded" ? ["initiated", "failed"] : ["initiated"])
    .returningAll()
    .executeTakeFirst();

/** A booking's own payments, which leaves out the shares of its match. */
export const paymentsOfBooking = (db: Db, bookingId: string) =>
  db
    .selectFrom("payments")
    .selectAll()
    .where("booking_id", "=", bookingId)
    .where("match_id", "is", null)
    .orderBy("created_at")
    .orderBy("id")
    .execute();

const paymentById = (db: Db, id: string) =>
  db.selectFrom("payments").selectAll().where("id", "=", id);

export const getPayment = (db: Db, id: string) => paymentById(db, id).executeTakeFirstOrThrow();

export const lockPayment = (tx: Tx, id: string) =>
  paymentById(tx.db, id).forNoKeyUpdate().executeTakeFirstOrThrow();

export const markIfWhollyRefunded = (db: Db, chargeId: string) =>
  sql`
    update payments as charge set status = 'refunded'
    where id = ${chargeId} and amount_npr = (
      select sum(amount_npr) from payments
      where booking_id = charge.booking_id and charge_id = charge.id and status = 'succeeded'
    )`.execute(db);

/** Takes the calls that are due, and doubles the wait before their next try, up to an hour. */
export async function claimRetries({ db, now }: Tx) {
  const due = db
    .selectFrom("payments")
    .select("id")
    .where("retry_at", "<=", now)
    .orderBy("retry_at")
    .limit(RETRIES_AT_ONCE)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable("payments")
    .set({
      tries: sql`tries + 1`,
      retry_at: sql`${now}::timestamptz + least(2 ^ least(tries, 6), 60) * interval '1 minute'`,
    })
    .where("id", "=", sql<string>`any(array${due})`)
    .returningAll()
    .execute();
}
