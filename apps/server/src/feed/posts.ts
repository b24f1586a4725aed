import type { NewPost } from "@futsal/core";
import { keepImages, releaseImages } from "../images";
import { withdrawNotifications } from "../notifications";
import {
  notFound,
  type Platform,
  type Quota,
  type RequestKey,
  spendQuota,
  transact,
  transactOnce,
  type Tx,
  type Viewer,
} from "../platform";
import { nameKey } from "../search";
import { findAttachedMatch, findAttachedVenue } from "./attachments";
import { getPost } from "./reading";
import { visiblePosts } from "./visibility";

const POSTING: Quota = {
  name: "posts",
  most: 30,
  minutes: 60,
  message: "You can write 30 posts an hour. Try again later",
};

export async function createPost(
  platform: Platform,
  viewer: Viewer,
  post: NewPost,
  key?: RequestKey,
) {
  const id = await transactOnce(platform, key, async (tx, id) => {
    await spendQuota(platform, tx, POSTING, viewer.id);
    const venue = await findAttachedVenue(tx, post);
    const match = await findAttachedMatch(tx, post);
    const urls = post.image_url ? [post.image_url] : [];
    const [picture] = await keepImages(tx, viewer.id, urls, "image_url");
    const area = post.area ?? venue?.area ?? match?.area;
    await tx.db
      .insertInto("posts")
      .values({
        id,
        author_id: viewer.id,
        body: post.body,
        kind: post.kind,
        area,
        area_key: area && nameKey(area),
        picture,
        venue_id: venue?.id,
        ...post.slot,
        match_id: match?.id,
        created_at: tx.now,
      })
      .execute();
    tx.announce({ to: "feed", type: "post.new", data: { post_id: id } });
  });
  return getPost(platform, viewer, id);
}

/** Whatever changes a post's likes, comments or reports locks the post first, so counts are exact. */
export const lockPost = (tx: Tx, id: string) =>
  tx.db.selectFrom("posts").select("author_id").where("id", "=", id).forUpdate().executeTakeFirst();

export async function lockVisiblePost(tx: Tx, viewer: Viewer, id: string) {
  const post = await visiblePosts(tx.db, viewer)
    .select(["author_id", "like_count"])
    .where("posts.id", "=", id)
    .forUpdate("posts")
    .executeTakeFirst();
  if (!post) throw notFound("Post");
  return post;
}

export async function erasePost(tx: Tx, id: string) {
  const comments = tx.db.deleteFrom("comments").where("post_id", "=", id).returning("id");
  await withdrawNotifications(tx.db, await comments.execute());
  const erased = await tx.db
    .deleteFrom("posts")
    .where("id", "=", id)
    .returning("picture")
    .execute();
  await releaseImages(
    tx,
    erased.flatMap(({ picture }) => picture?.url ?? []),
  );
  tx.announce({ to: "feed", type: "post.deleted", data: { post_id: id } });
}

export const deletePost = (platform: Platform, viewer: Viewer, id: string) =>
  transact(platform, async (tx) => {
    const post = await lockPost(tx, id);
    if (post?.author_id !== viewer.id) throw notFound("Post");
    await erasePost(tx, id);
  });

export const setLiked = (platform: Platform, viewer: Viewer, id: string, liked: boolean) =>
  transact(platform, async (tx) => {
    const post = await lockVisiblePost(tx, viewer, id);
    const like = { post_id: id, user_id: viewer.id };
    const write = liked
      ? tx.db
          .insertInto("likes")
          .values(like)
          .onConflict((conflict) => conflict.doNothing())
          .returning("post_id")
      : tx.db
          .deleteFrom("likes")
          .where((row) => row.and(like))
          .returning("post_id");
    const { length: changed } = await write.execute();
    const like_count = post.like_count + (liked ? changed : -changed);
    await tx.db.updateTable("posts").set({ like_count }).where("id", "=", id).execute();
    return { liked, like_count };
  });
