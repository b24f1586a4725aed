import { z } from "zod";
import type { Instant } from "../rules/time";
import { type ChatMessage, newMessage, readMark } from "./chat";
import type { ErrorReply } from "./endpoint";
import type { MatchChange } from "./matches";
import type { UserNotification } from "./notifications";

export const SOCKET_PATH = "/socket";
/** The close code for a token that has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

/** What anyone, guests included, may follow. A user's own events need no asking. */
export const publicTopic = z.union([
  z.literal(["feed", "matches"]),
  z.templateLiteral(["venue:", z.guid()]),
]);
export type PublicTopic = z.output<typeof publicTopic>;

/** The `data` of each frame that a client may send. */
export const clientFrames = {
  ping: z.object({}),
  watch: z.object({ topic: publicTopic }),
  unwatch: z.object({ topic: publicTopic }),
  "message.send": newMessage,
  "message.read": readMark,
};
export type ClientFrames = {
  [Type in keyof typeof clientFrames]: z.output<(typeof clientFrames)[Type]>;
};

/** The `data` of each frame that the server sends. */
export type ServerFrames = {
  pong: Record<string, never>;
  /** `id` repeats the `id` of the refused frame, if it had one; `status` is as in HTTP. */
  error: ErrorReply["error"] & { status: number; id?: string };
  "notification.new": UserNotification;
  "slots.changed": { venue_id: string };
  "booking.changed": { booking_id: string };
  "message.new": ChatMessage;
  /** The reader has seen all that the other member sent until `up_to`. */
  "message.read": { conversation_id: string; reader_id: string; up_to: Instant; read_at: Instant };
  "conversation.unread": { conversation_id: string; unread_count: number };
  "match.changed": MatchChange;
  "post.new": { post_id: string };
  "post.deleted": { post_id: string };
  "comments.changed": { post_id: string; comment_count: number };
};

export type Frame<Frames> = {
  [Type in keyof Frames]: { type: Type; data: Frames[Type] };
}[keyof Frames];
