import type { Instant } from "@futsal/core";
import { sql } from "kysely";
import { type Db, type NewRow, prepared, type RowChange, type Tx } from "../platform";

/** Makes the contact's row if it has none, so that there is always one to queue on. */
export const lockCode = (tx: Tx, contact_hash: string) =>
  tx.db
    .insertInto("sign_in_codes")
    .values({ contact_hash, sent_at: tx.now })
    .onConflict((conflict) => conflict.column("contact_hash").doUpdateSet({ contact_hash }))
    .returningAll()
    .executeTakeFirstOrThrow();

export const changeCode = (db: Db, contactHash: string, change: RowChange<"sign_in_codes">) =>
  db.updateTable("sign_in_codes").set(change).where("contact_hash", "=", contactHash).execute();

export const deleteCode = (db: Db, contactHash: string) =>
  db.deleteFrom("sign_in_codes").where("contact_hash", "=", contactHash).execute();

export const deleteCodesSentBefore = (db: Db, time: Instant) =>
  db.deleteFrom("sign_in_codes").where("sent_at", "<", time).execute();

/** Holds for a row of `users` that has neither been suspended nor asked to be deleted. */
export const IS_PRESENT = sql<boolean>`(suspended_at is null and deletion_requested_at is null)`;

export const findUserBy = (db: Db, column: "id" | "phone" | "email", value: string) =>
  db.selectFrom("users").selectAll().where(column, "=", value).executeTakeFirst();

export const insertUser = (db: Db, user: NewRow<"users">) =>
  db.insertInto("users").values(user).returningAll().executeTakeFirstOrThrow();

export const changeUser = (db: Db, id: string, change: RowChange<"users">) =>
  db.updateTable("users").set(change).where("id", "=", id).returningAll().executeTakeFirstOrThrow();

export const insertSession = (tx: Tx, user_id: string, token_hash: string) =>
  tx.db.insertInto("sessions").values({ user_id, token_hash, created_at: tx.now }).execute();

export const deleteSessionsBy = (db: Db, column: "token_hash" | "user_id", value: string) =>
  db.deleteFrom("sessions").where(column, "=", value).execute();

/** A sign-in that races a suspension or a deletion can leave a session behind, which must not count. */
export const findViewer = async (db: Db, tokenHash: string) =>
  (await viewers(db, { tokenHash }))[0];

const viewers = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .select(["users.id", "role", "display_name", "token_hash"])
    .where("token_hash", "=", tokenHash)
    .where(IS_PRESENT),
);
