import { type Conversation, FORMER_USER, type PageQuery } from "@futsal/core";
import { type InferResult, sql } from "kysely";
import { blockedEitherWay, IS_PRESENT } from "../auth";
import { type Db, mapPage, notFound, preparedPages } from "../platform";

/** Those with whom a user can exchange messages. Everyone else is a "Former user" to them. */
export const reachableBy = (db: Db, userId: string) =>
  db
    .selectFrom("users")
    .select(["id", "display_name", "avatar_url"])
    .where(IS_PRESENT)
    .where("id", "not in", blockedEitherWay(userId));

const entriesOf = (db: Db, userId: string) =>
  db
    .selectFrom("inbox_entries")
    .innerJoin("conversations", "conversations.id", "inbox_entries.id")
    .leftJoin(reachableBy(db, userId).as("other"), "other.id", "other_id")
    .leftJoin("venues", "venues.id", "venue_id")
    .selectAll("conversations")
    .select(["other.id as reachable_id", "display_name", "avatar_url"])
    .select(["venues.name as venue_name", "unread_count", "listed_at"])
    .where("user_id", "=", userId);

const present = (entry: InferResult<ReturnType<typeof entriesOf>>[number]): Conversation => ({
  id: entry.id,
  member_ids: entry.member_ids,
  venue_id: entry.venue_id,
  venue_name: entry.venue_name,
  last_message_at: entry.last_message_at,
  last_sender_id: entry.last_sender_id,
  preview: entry.preview,
  unread_count: entry.unread_count,
  other_member: {
    id: entry.reachable_id,
    display_name: entry.display_name ?? FORMER_USER,
    avatar_url: entry.avatar_url,
  },
});

export async function getConversation(db: Db, userId: string, id: string) {
  const entry = await entriesOf(db, userId).where("inbox_entries.id", "=", id).executeTakeFirst();
  if (!entry) throw notFound("Conversation");
  return present(entry);
}

const inboxPage = preparedPages(
  (db: Db, { userId }: { userId: string }) =>
    entriesOf(db, userId).where("listed_at", "is not", null),
  { table: "inbox_entries", time: "listed_at", direction: "desc" },
);

export const listConversations = async (db: Db, userId: string, page: PageQuery) =>
  mapPage(await inboxPage(db, { userId }, page), present);

export const countUnread = (db: Db, userId: string) =>
  db
    .selectFrom("inbox_entries")
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as("unread_count"))
    .where("user_id", "=", userId)
    .where("unread_count", ">", sql.lit(0))
    .executeTakeFirstOrThrow();
