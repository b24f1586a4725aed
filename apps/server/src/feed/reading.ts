import type { FeedFilters, Instant, PageQuery, Post } from "@futsal/core";
import { type InferResult, sql } from "kysely";
import { anyOf, type Db, mapPage, notFound, type Platform, preparedPages } from "../platform";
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

// With `exists`, PostgreSQL may choose to read every like that the reader has ever given.
const likedColumn = (readerId: string | null = null) =>
  sql<true | null>`(select true from likes where post_id = posts.id and user_id = ${readerId})`.as(
    "liked",
  );

const postRows = (db: Db, readerId?: string) =>
  visiblePosts(db, readerId ? { id: readerId } : null)
    .select(["posts.id", "body", "kind", "area", "picture", "posts.created_at"])
    .select(["author_id", "display_name", "avatar_url", authorVenueColumn])
    .select(["like_count", "comment_count", "reported_count", likedColumn(readerId)])
    .select([venueColumn, slotColumn, matchColumn(db, readerId)]);

type PostRow = InferResult<ReturnType<typeof postRows>>[number];

type Wanted = Omit<FeedFilters, "area"> & { readerId?: string; areaKey?: string };

function wantedPosts(db: Db, { readerId, kind, areaKey, author_id, ids }: Wanted) {
  let rows = postRows(db, readerId);
  if (kind) rows = rows.where("kind", "=", kind);
  if (areaKey) rows = rows.where("area_key", "=", areaKey);
  if (author_id) rows = rows.where("author_id", "=", author_id);
  if (ids) rows = rows.where("posts.id", "=", anyOf(ids));
  return rows;
}

const feedPage = preparedPages(wantedPosts, {
  table: "posts",
  time: "created_at",
  direction: "desc",
});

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
  const wanted = {
    readerId: reader?.id,
    kind: kind ?? undefined,
    areaKey: area ? nameKey(area) : undefined,
    author_id: author_id ?? undefined,
    ids: ids ?? undefined,
  };
  const now = clock.now();
  return mapPage(await feedPage(db, wanted, page), (row) => presentPost(row, now));
}

export async function getPost(platform: Platform, reader: Reader, id: string) {
  const [post] = (await listPosts(platform, reader, { ids: [id], limit: 1 })).data;
  if (!post) throw notFound("Post");
  return post;
}
