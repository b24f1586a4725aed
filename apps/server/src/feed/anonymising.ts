import { sql } from "kysely";
import { releaseImages } from "../images";
import type { Tx } from "../platform";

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
