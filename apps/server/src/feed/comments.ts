import { links, type PageQuery } from "@futsal/core";
import { sql } from "kysely";
import { type NotificationsContext, notify, withdrawNotifications } from "../notifications";
import {
  type Db,
  mapPage,
  notFound,
  pageByTime,
  type Platform,
  type Quota,
  type RequestKey,
  spendQuota,
  transact,
  transactOnce,
  type Tx,
  type Viewer,
} from "../platform";
import { lockPost, lockVisiblePost } from "./posts";
import { getPost } from "./reading";
import { authorOf, type Reader, visibleComments } from "./visibility";

const COMMENTING: Quota = {
  name: "comments",
  most: 120,
  minutes: 60,
  message: "You can write 120 comments an hour. Try again later",
};

const OLDEST_FIRST = { table: "comments", time: "created_at", direction: "asc" } as const;

const commentRows = (db: Db, reader: Reader) =>
  visibleComments(db, reader)
    .select(["comments.id", "post_id", "body", "comments.created_at"])
    .select(["author_id", "display_name", "avatar_url"]);

export async function listComments(
  platform: Platform,
  reader: Reader,
  postId: string,
  page: PageQuery,
) {
  await getPost(platform, reader, postId);
  const rows = commentRows(platform.db, reader).where("post_id", "=", postId);
  const comments = await pageByTime(rows, OLDEST_FIRST, page);
  return mapPage(comments, (row) => ({ ...row, author: authorOf(row) }));
}

/** The post must be locked. */
export async function recountComments(tx: Tx, postId: string) {
  const counts = await tx.db
    .updateTable("posts")
    .set({
      comment_count: sql`(select count(*) from comments where post_id = ${postId} and not hidden)`,
    })
    .where("id", "=", postId)
    .returning(["id as post_id", "comment_count"])
    .executeTakeFirst();
  if (counts) tx.announce({ to: "feed", type: "comments.changed", data: counts });
}

export async function addComment(
  context: NotificationsContext,
  viewer: Viewer,
  { post_id, body }: { post_id: string; body: string },
  key?: RequestKey,
) {
  const id = await transactOnce(context, key, async (tx, id) => {
    await spendQuota(context, tx, COMMENTING, viewer.id);
    const post = await lockVisiblePost(tx, viewer, post_id);
    await tx.db
      .insertInto("comments")
      .values({ id, post_id, body, author_id: viewer.id, created_at: tx.now })
      .execute();
    await recountComments(tx, post_id);

    if (!post.author_id || post.author_id === viewer.id) return;
    const title = `${viewer.display_name} commented on your post`;
    await notify(context, tx, {
      id,
      to: post.author_id,
      about: viewer.id,
      kind: "new_comment",
      payload: { title, body, link: links.post(post_id), post_id },
    });
  });

  const row = await commentRows(context.db, viewer)
    .where("comments.id", "=", id)
    .executeTakeFirst();
  if (!row) throw notFound("Comment");
  return { ...row, author: authorOf(row) };
}

export async function eraseComment(tx: Tx, comment: { id: string; post_id: string }) {
  await lockPost(tx, comment.post_id);
  await tx.db.deleteFrom("comments").where("id", "=", comment.id).execute();
  await withdrawNotifications(tx.db, [comment]);
  await recountComments(tx, comment.post_id);
}

export const deleteComment = (platform: Platform, viewer: Viewer, id: string) =>
  transact(platform, async (tx) => {
    const comment = await tx.db
      .selectFrom("comments")
      .select(["id", "post_id"])
      .where("id", "=", id)
      .where("author_id", "=", viewer.id)
      .executeTakeFirst();
    if (!comment) throw notFound("Comment");
    await eraseComment(tx, comment);
  });
