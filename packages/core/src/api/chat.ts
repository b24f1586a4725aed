import { z } from "zod";
import { person } from "./auth";
import { endpoint } from "./endpoint";
import * as field from "./fields";

const MAX_MESSAGE_CHARACTERS = 2000;

const chatMessage = z.object({
  id: z.guid(),
  conversation_id: z.uuid(),
  sender_id: z.uuid().nullable().describe("Null once the sender's account is deleted"),
  body: z.string(),
  sent_at: z.iso.datetime().describe("No two messages of a conversation have the same"),
  read_at: z.iso.datetime().nullable(),
});
export type ChatMessage = z.output<typeof chatMessage>;

/** The sender makes the id, so that a message sent twice is stored once. */
export const newMessage = z.object({
  id: field.id,
  conversation_id: field.id,
  body: field.text(MAX_MESSAGE_CHARACTERS, "Write a message"),
});
export type NewMessage = z.output<typeof newMessage>;

/** `up_to` is the `sent_at` of the newest message that was seen. Without it, all were. */
export const readMark = z.object({ conversation_id: field.id, up_to: field.instant.optional() });
export type ReadMark = z.output<typeof readMark>;

const conversation = z.object({
  id: z.uuid(),
  member_ids: z.array(z.uuid()),
  other_member: person
    .extend({ id: z.uuid().nullable() })
    .describe("A blocked, suspended or deleted user has no id, and cannot be written to"),
  venue_id: z.uuid().nullable(),
  venue_name: z.string().nullable(),
  last_message_at: z.iso.datetime().nullable(),
  last_sender_id: z.uuid().nullable(),
  preview: z.string().nullable().describe("The start of the last message"),
  unread_count: z.int(),
});
export type Conversation = z.output<typeof conversation>;

const newConversation = z
  .object({ user_id: field.id.optional(), venue_id: field.id.optional() })
  .refine(({ user_id, venue_id }) => user_id ?? venue_id, {
    path: ["user_id"],
    error: "Give a user_id or a venue_id",
  });
export type NewConversation = z.output<typeof newConversation>;

export const chatApi = {
  open: endpoint({
    method: "POST",
    path: "/conversations",
    summary: "Find or start your conversation with a user, or with a venue's owner about the venue",
    access: "user",
    body: newConversation,
    data: conversation,
    idempotent: true,
  }),
  inbox: endpoint({
    method: "GET",
    path: "/conversations",
    summary: "List your conversations, latest first",
    access: "user",
    pageOf: conversation,
  }),
  unread: endpoint({
    method: "GET",
    path: "/conversations/unread",
    summary: "Count your unread messages",
    access: "user",
    data: conversation.pick({ unread_count: true }),
  }),
  get: endpoint({
    method: "GET",
    path: "/conversations/:id",
    summary: "Read one of your conversations",
    access: "user",
    data: conversation,
  }),
  messages: endpoint({
    method: "GET",
    path: "/conversations/:id/messages",
    summary: "List a conversation's messages, newest first",
    access: "user",
    pageOf: chatMessage,
  }),
};
