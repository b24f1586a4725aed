import type { ChatMessage, Instant } from "@futsal/core";
import { sql } from "kysely";
import { anyOf, type Db, preparedPages, type Row, type Tx } from "../platform";

/** `member_ids` is sorted, so that a pair has one spelling. */
export type Pairing = Pick<Row<"conversations">, "member_ids" | "venue_id">;

export const getConversationOf = (db: Db, { member_ids, venue_id }: Pairing) =>
  db
    .selectFrom("conversations")
    .select("id")
    .where(sql<boolean>`member_ids = ${member_ids} and cardinality(member_ids) = 2`)
    .where("venue_id", "is not distinct from", venue_id)
    .executeTakeFirstOrThrow();

/** False if the pair has this conversation already. */
export async function insertConversation(db: Db, id: string, pairing: Pairing) {
  const inserted = await db
    .insertInto("conversations")
    .values({ id, ...pairing })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) return false;
  const entries = pairing.member_ids.map((user_id, index, both) => ({
    id,
    user_id,
    other_id: both[1 - index],
  }));
  await db.insertInto("inbox_entries").values(entries).execute();
  return true;
}

export const listInInbox = (tx: Tx, id: string, userId: string) =>
  tx.db
    .updateTable("inbox_entries")
    .set({ listed_at: tx.now })
    .where("id", "=", id)
    .where("user_id", "=", userId)
    .where("listed_at", "is", null)
    .execute();

/** Every change to a conversation's messages or counts takes this lock first. */
export const lockConversation = (tx: Tx, id: string) =>
  tx.db
    .selectFrom("conversations")
    .select(["member_ids", "last_message_at"])
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const findMessage = (db: Db, id: string) =>
  db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();

export const insertMessage = (db: Db, message: ChatMessage) =>
  db
    .insertInto("messages")
    .values(message)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

/** Moves the conversation to the top of both inboxes, and returns their unread counts. */
export function recordLatest(db: Db, message: ChatMessage, preview: string) {
  const { conversation_id, sender_id, sent_at } = message;
  return db
    .with("conversation", (query) =>
      query
        .updateTable("conversations")
        .set({ last_message_at: sent_at, last_sender_id: sender_id, preview })
        .where("id", "=", conversation_id),
    )
    .updateTable("inbox_entries")
    .set({ listed_at: sent_at, unread_count: sql`unread_count + (user_id <> ${sender_id})::int` })
    .where("id", "=", conversation_id)
    .returning(["user_id", "unread_count"])
    .execute();
}

/** Returns the reader's new unread count, or nothing if there was nothing to mark. */
export async function markMessagesRead(tx: Tx, id: string, readerId: string, upTo: Instant) {
  const { numUpdatedRows } = await tx.db
    .updateTable("messages")
    .set({ read_at: sql`greatest(sent_at, ${tx.now})` })
    .where("conversation_id", "=", id)
    .where("read_at", "is", null)
    .where("sender_id", "is distinct from", readerId)
    .where("sent_at", "<=", upTo)
    .executeTakeFirst();
  if (!numUpdatedRows) return undefined;
  return tx.db
    .updateTable("inbox_entries")
    .set((column) => ({ unread_count: column("unread_count", "-", Number(numUpdatedRows)) }))
    .where("id", "=", id)
    .where("user_id", "=", readerId)
    .returning("unread_count")
    .executeTakeFirst();
}

export const findEntry = (db: Db, id: string, userId: string) =>
  db
    .selectFrom("inbox_entries")
    .select("id")
    .where("id", "=", id)
    .where("user_id", "=", userId)
    .executeTakeFirst();

export const pageOfMessages = preparedPages(
  (db: Db, { id }: { id: string }) =>
    db.selectFrom("messages").selectAll().where("conversation_id", "=", id),
  { table: "messages", time: "sent_at", direction: "desc" },
);

/** Leaves a user's messages to those who received them, with nothing that says who sent them. */
export async function anonymiseInChat({ db }: Tx, userId: string) {
  const theirs = db.selectFrom("inbox_entries").select("id").where("user_id", "=", userId);
  const left = await db
    .updateTable("conversations")
    .set({
      member_ids: sql`array_remove(member_ids, ${userId})`,
      last_sender_id: sql`nullif(last_sender_id, ${userId})`,
    })
    .where("id", "in", theirs)
    .returning("id")
    .execute();
  const ids = anyOf(left.map(({ id }) => id));
  await db.deleteFrom("inbox_entries").where("user_id", "=", userId).execute();
  await db.updateTable("inbox_entries").set({ other_id: null }).where("id", "=", ids).execute();
  await db
    .updateTable("messages")
    .set({ sender_id: null })
    .where("sender_id", "=", userId)
    .execute();
  await db
    .deleteFrom("conversations")
    .where("id", "=", ids)
    .where(sql<boolean>`cardinality(member_ids) = 0`)
    .execute();
}
