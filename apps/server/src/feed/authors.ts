import { sql } from "kysely";
import { changeUser, signOutEverywhere } from "../auth";
import { releaseImages } from "../images";
import { type Db, notFound, type Platform, transact, type Tx } from "../platform";

/** Leaves a user's words under "Former user", and nothing in the feed that leads back to them. */
export async function anonymiseInFeed(tx: Tx, userId: string) {
  const { db } = tx;
  const posts = await db
    .selectFrom("posts")
    .select("picture")
    .where("author_id", "=", userId)
    .forUpdate()
    .execute();
  // One at a time, since two posts can share a picture.
  for (const { picture } of posts) if (picture) await releaseImages(tx, [picture.url]);

  await db
    .updateTable("posts")
    .set({ author_id: null, picture: null })
    .where("author_id", "=", userId)
    .execute();
  await db
    .updateTable("comments")
    .set({ author_id: null })
    .where("author_id", "=", userId)
    .execute();
  await db.deleteFrom("reports").where("reporter_id", "=", userId).execute();
  await sql`
    with taken_back as (delete from likes where user_id = ${userId} returning post_id)
    update posts set like_count = like_count - 1 from taken_back where id = post_id`.execute(db);
}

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
