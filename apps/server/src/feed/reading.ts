import type { FeedFilters, Instant, PageQuery, Post } from "@futsal/core";
import { type InferResult, sql } from "kysely";
import { findMatches } from "../matches";
import { anyOf, type Db, notFound, pageByTime, type Platform } from "../platform";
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
    .select([authorVenueColumn, venueColumn, slotColumn, "match_id"]);

type PostRow = InferResult<ReturnType<typeof postRows>>[number];

async function presentPosts({ db, clock }: Platform, reader: Reader, rows: PostRow[]) {
  const matches = await findMatches(
    db,
    reader?.id,
    rows.flatMap((row) => row.match_id ?? []),
  );
  const now = clock.now();
  return rows.map((row): Post => ({
    ...row,
    author: authorOf(row),
    image_url: row.picture?.url ?? null,
    liked: row.liked ?? false,
    slot: row.slot && presentSlot(row.slot, now),
    match: matches.find(({ id }) => id === row.match_id) ?? null,
  }));
}

export async function listPosts(
  platform: Platform,
  reader: Reader,
  { kind, area, author_id, ids, ...paging }: FeedFilters & PageQuery,
) {
  let rows = postRows(platform.db, reader);
  if (kind) rows = rows.where("kind", "=", kind);
  if (area) rows = rows.where("area_key", "=", nameKey(area));
  if (author_id) rows = rows.where("author_id", "=", author_id);
  if (ids) rows = rows.where("posts.id", "=", anyOf(ids));
  const page = await pageByTime(rows, NEWEST_FIRST, paging);
  return { ...page, data: await presentPosts(platform, reader, page.data) };
}

export async function getPost(platform: Platform, reader: Reader, id: string) {
  const rows = await postRows(platform.db, reader).where("posts.id", "=", id).execute();
  const [post] = await presentPosts(platform, reader, rows);
  if (!post) throw notFound("Post");
  return post;
}
