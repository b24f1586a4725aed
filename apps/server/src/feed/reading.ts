import type { FeedFilters, Instant, PageQuery, Post } from "@futsal/core";
import { type InferResult, sql } from "kysely";
import { anyOf, type Db, mapPage, notFound, pageByTime, type Platform } from "../platform";
import { nameKey } from "../search";
import { authorVenueColumn, presentSlot, slotColumn, venueColumn } from "./attachments";
import { authorOf, type Reader, visiblePosts } from "./visibility";

const NEWEST_FIRST = { table: "posts", time: "created_at", direction: "desc" } as const;

// With `exists`, PostgreSQL may choose to read every like that the reader has ever given.
const likedBy = (reader: Reader) =>
  sql<
    true | null
  >`(select true from likes where post_id = posts.id and user_id = ${reader?.id ?? null})`;

const postRows = (db: Db, reader: Reader) =>
  visiblePosts(db, reader)
    .select(["posts.id", "body", "kind", "area", "picture", "posts.created_at"])
    .select(["author_id", "display_name", "avatar_url"])
    .select(["like_count", "comment_count", "reported_count", likedBy(reader).as("liked")])
    .select([authorVenueColumn, venueColumn, slotColumn]);

type PostRow = InferResult<ReturnType<typeof postRows>>[number];

const presentPost = (row: PostRow, now: Instant): Post => ({
  ...row,
  author: authorOf(row),
  image_url: row.picture?.url ?? null,
  liked: row.liked ?? false,
  slot: row.slot && presentSlot(row.slot, now),
});

export async function listPosts(
  { db, clock }: Platform,
  reader: Reader,
  { kind, area, author_id, ids, ...page }: FeedFilters & PageQuery,
) {
  let rows = postRows(db, reader);
  if (kind) rows = rows.where("kind", "=", kind);
  if (area) rows = rows.where("area_key", "=", nameKey(area));
  if (author_id) rows = rows.where("author_id", "=", author_id);
  if (ids) rows = rows.where("posts.id", "=", anyOf(ids));
  const now = clock.now();
  return mapPage(await pageByTime(rows, NEWEST_FIRST, page), (row) => presentPost(row, now));
}

export async function getPost({ db, clock }: Platform, reader: Reader, id: string) {
  const row = await postRows(db, reader).where("posts.id", "=", id).executeTakeFirst();
  if (!row) throw notFound("Post");
  return presentPost(row, clock.now());
}
