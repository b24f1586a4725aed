import type { ChatMessage, Conversation, Instant } from "@futsal/core";
import type { Generated } from "kysely";

export type ChatTables = {
  conversations: Omit<Conversation, "other_member" | "venue_name" | "unread_count">;
  /** A conversation as one of its members has it. */
  inbox_entries: {
    /** The conversation's. */
    id: string;
    user_id: string;
    other_id: string | null;
    unread_count: Generated<number>;
    /** Null until this member opens the conversation or is written to. */
    listed_at: Instant | null;
  };
  messages: ChatMessage;
};
