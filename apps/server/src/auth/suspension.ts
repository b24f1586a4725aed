import { sql } from "kysely";
import { type Db, notFound, type Platform, transact } from "../platform";
import { changeUser } from "./queries";
import { signOutEverywhere } from "./sessions";

/** `who` is an id, or a phone number or e-mail address in its stored form. */
export const setSuspended = (platform: Platform, who: string, suspended: boolean) =>
  transact(platform, async (tx) => {
    const user = await tx.db
      .selectFrom("users")
      .select("id")
      .where(sql<boolean>`${who} in (id::text, phone, email)`)
      .executeTakeFirst();
    if (!user) throw notFound("User");
    if (suspended) await signOutEverywhere(tx, user.id);
    return changeUser(tx.db, user.id, { suspended_at: suspended ? tx.now : null });
  });

export const listSuspended = (db: Db) =>
  db
    .selectFrom("users")
    .select(["id", "display_name", "role", "suspended_at"])
    .where("suspended_at", "is not", null)
    .orderBy("suspended_at", "desc")
    .execute();
