import type { FeedFilters, Instant, PageQuery, Post } from "@futsal/core";
import { type InferResult, type RawBuilder, sql } from "kysely";
import { anyOf, type Db, mapPage, notFound, pageByTime, type Platform } from "../platform";
import { nameKey } from "../search";
import {
  authorVenueColumn,
  matchColumn,
  presentMatch,
  presentSlot,
  slotColumn,
  venueColumn,
} from "./attachments";
import { authorOf, type Reader, visiblePosts } from "./visibility";

const NEWEST_FIRST = { table: "feed", time: "created_at", direction: "desc" } as const;

// With `exists`, PostgreSQL may choose to read every like that the reader has ever given.
const likedColumn = (readerId: string) =>
  sql<true | null>`(select true from likes where post_id = posts.id and user_id = ${readerId})`.as(
    "liked",
  );

const postRows = (db: Db, readerId: string) =>
  visiblePosts(db, { id: readerId })
    .select(["posts.id", "body", "kind", "area", "area_key", "picture", "posts.created_at"])
    .select(["author_id", "display_name", "avatar_url", authorVenueColumn])
    .select(["like_count", "comment_count", "reported_count", likedColumn(readerId)])
    .select([venueColumn, slotColumn, matchColumn(db, readerId)]);

type PostRow = InferResult<ReturnType<typeof postRows>>[number];

let textAroundReader: RawBuilder<unknown>[] | undefined;

/** `postRows` is slow to build, and its only parameter is the reader, so its text is built once. */
function feedOf(db: Db, reader: Reader) {
  textAroundReader ??= postRows(db, "reader").compile().sql.split(/\$\d+/).map(sql.raw);
  const rows = sql.join(textAroundReader, sql.val(reader?.id ?? null));
  return db.selectFrom(sql<PostRow>`(${rows})`.as("feed")).selectAll();
}

// Written out, since spreading twenty rows takes a twentieth of a page's time.
const presentPost = (row: PostRow, now: Instant): Post => ({
  id: row.id,
  author_id: row.author_id,
  author: authorOf(row),
  author_venue: row.author_venue,
  body: row.body,
  kind: row.kind,
  area: row.area,
  image_url: row.picture?.url ?? null,
  picture: row.picture,
  venue: row.venue,
  slot: row.slot && presentSlot(row.slot, now),
  match: row.match && presentMatch(row.match),
  liked: row.liked ?? false,
  like_count: row.like_count,
  comment_count: row.comment_count,
  reported_count: row.reported_count,
  created_at: row.created_at,
});

export async function listPosts(
  { db, clock }: Platform,
  reader: Reader,
  { kind, area, author_id, ids, ...page }: FeedFilters & PageQuery,
) {
  let rows = feedOf(db, reader);
  if (kind) rows = rows.where("kind", "=", kind);
  if (area) rows = rows.where("area_key", "=", nameKey(area));
  if (author_id) rows = rows.where("author_id", "=", author_id);
  if (ids) rows = rows.where("id", "=", anyOf(ids));
  const now = clock.now();
  return mapPage(await pageByTime(rows, NEWEST_FIRST, page), (row) => presentPost(row, now));
}

export async function getPost({ db, clock }: Platform, reader: Reader, id: string) {
  const row = await feedOf(db, reader).where("id", "=", id).executeTakeFirst();
  if (!row) throw notFound("Post");
  return presentPost(row, clock.now());
}
