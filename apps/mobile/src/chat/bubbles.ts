import type { MessageType } from "@flyerhq/react-native-chat-ui";
import { type ChatMessage, FORMER_USER, type NewMessage } from "@futsal/core";
import type { OutboxEntry } from "@/lib/outbox";

const storedBubble = (message: ChatMessage, userId: string): MessageType.Text => ({
  type: "text",
  id: message.id,
  text: message.body,
  author: { id: message.sender_id ?? FORMER_USER },
  createdAt: Date.parse(message.sent_at),
  metadata: message.sender_id === userId ? { mark: message.read_at ? "read" : "sent" } : {},
});

// It has no time yet: the server gives it one.
const unsentBubble = (entry: OutboxEntry<NewMessage>, userId: string): MessageType.Text => ({
  type: "text",
  id: entry.item.id,
  text: entry.item.body,
  author: { id: userId },
  metadata: { mark: entry.failure ? "failed" : "waiting" },
});

/** The thread as the chat library takes it: newest first, with what is unsent at that end. */
export function toBubbles(
  stored: ChatMessage[],
  unsent: OutboxEntry<NewMessage>[],
  userId: string,
) {
  const notYetStored = unsent.filter(({ item }) => !stored.some(({ id }) => id === item.id));
  return [
    ...notYetStored.reverse().map((entry) => unsentBubble(entry, userId)),
    ...stored.map((message) => storedBubble(message, userId)),
  ];
}
