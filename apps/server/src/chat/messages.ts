import {
  type ChatMessage,
  type Instant,
  links,
  type NewMessage,
  type PageQuery,
  type ReadMark,
  toInstant,
} from "@futsal/core";
import { type NotificationsContext, notify } from "../notifications";
import {
  type Db,
  notFound,
  type Platform,
  type Quota,
  refused,
  spendQuota,
  transact,
  type Tx,
  type Viewer,
} from "../platform";
import { getRecipient } from "./conversations";
import * as queries from "./queries";

const PREVIEW_CODE_POINTS = 100;

const MESSAGES: Quota = {
  name: "messages",
  most: 60,
  minutes: 1,
  message: "You are sending messages too fast. Wait a minute",
};

function previewOf(body: string) {
  const line = [...body.replace(/\s+/g, " ")];
  return (
    line.slice(0, PREVIEW_CODE_POINTS).join("") + (line.length > PREVIEW_CODE_POINTS ? "…" : "")
  );
}

/** Ids are random and clocks differ between processes, so the time alone must keep the order. */
const timeAfter = (last: Instant | null, now: Instant) =>
  last && last >= now ? toInstant(Date.parse(last) + 1) : now;

async function lockAsMember(tx: Tx, viewer: Viewer, id: string) {
  const conversation = await queries.lockConversation(tx, id);
  if (!conversation?.member_ids.includes(viewer.id)) throw notFound("Conversation");
  return conversation;
}

async function earlierCopyOf(db: Db, { id, sender_id, conversation_id, body }: ChatMessage) {
  const earlier = await queries.findMessage(db, id);
  const isSame =
    earlier?.sender_id === sender_id &&
    earlier.conversation_id === conversation_id &&
    earlier.body === body;
  if (!isSame) throw refused("id_reused", "This id belongs to another message");
  return earlier;
}

async function tellMembers(
  context: NotificationsContext,
  tx: Tx,
  sender: Viewer,
  message: ChatMessage,
) {
  const { conversation_id } = message;
  const preview = previewOf(message.body);
  for (const { user_id, unread_count } of await queries.recordLatest(tx.db, message, preview)) {
    const to = `user:${user_id}` as const;
    tx.announce({ to, type: "message.new", id: message.id });
    if (user_id === sender.id) continue;
    tx.announce({ to, type: "conversation.unread", data: { conversation_id, unread_count } });
    const link = links.conversation(conversation_id);
    await notify(context, tx, {
      to: user_id,
      about: sender.id,
      kind: "new_message",
      payload: { title: sender.display_name, body: preview, link, conversation_id },
    });
  }
}

/** Stores a message and announces it. A resend changes nothing, and returns what was stored. */
export const sendMessage = (context: NotificationsContext, viewer: Viewer, draft: NewMessage) =>
  transact(context, async (tx) => {
    const { member_ids, last_message_at } = await lockAsMember(tx, viewer, draft.conversation_id);
    const sent_at = timeAfter(last_message_at, tx.now);
    const message = { ...draft, sender_id: viewer.id, sent_at, read_at: null };
    if (!(await queries.insertMessage(tx.db, message))) return earlierCopyOf(tx.db, message);

    const otherId = member_ids.find((id) => id !== viewer.id);
    await getRecipient(tx.db, viewer, otherId);
    await spendQuota(context, tx, MESSAGES, viewer.id);
    await tellMembers(context, tx, viewer, message);
    return undefined;
  });

export const markRead = (platform: Platform, viewer: Viewer, mark: ReadMark) =>
  transact(platform, async (tx) => {
    const { conversation_id } = mark;
    const { member_ids, last_message_at } = await lockAsMember(tx, viewer, conversation_id);
    const up_to = mark.up_to ?? last_message_at;
    const entry = up_to && (await queries.markMessagesRead(tx, conversation_id, viewer.id, up_to));
    if (!entry) return;

    const data = { conversation_id, up_to, reader_id: viewer.id, read_at: tx.now };
    for (const id of member_ids) tx.announce({ to: `user:${id}`, type: "message.read", data });
    tx.announce({
      to: `user:${viewer.id}`,
      type: "conversation.unread",
      data: { conversation_id, ...entry },
    });
  });

export async function listMessages(db: Db, viewer: Viewer, id: string, page: PageQuery) {
  if (!(await queries.findEntry(db, id, viewer.id))) throw notFound("Conversation");
  return queries.pageOfMessages(db, { id }, page);
}
