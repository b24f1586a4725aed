import { chatApi, type ChatMessage, type ServerFrames } from "@futsal/core";
import { editItems, itemsOf, queryClient, refresh, useFrame, useOnReconnect } from "@/api";
import { threadQuery } from "./api";

type PageEdit = (messages: ChatMessage[], pageIndex: number) => ChatMessage[];

function editThread(id: string, edit: PageEdit) {
  const { queryKey } = threadQuery(id);
  const isLoaded = queryClient.setQueryData(queryKey, (thread) => editItems(thread, edit));
  // A reply that is on its way was read before this change, and would undo it.
  if (!isLoaded || queryClient.isFetching({ queryKey }))
    void refresh(chatApi.messages, { params: { id } });
}

function addMessage(message: ChatMessage) {
  const known = itemsOf(queryClient.getQueryData(threadQuery(message.conversation_id).queryKey));
  // The answer to a resend may be for a message that is here already, or on an older page.
  if (known.some(({ id, sent_at }) => id === message.id || sent_at > message.sent_at)) return;
  editThread(message.conversation_id, (page, index) => (index ? page : [message, ...page]));
}

function markRead({ conversation_id, reader_id, up_to, read_at }: ServerFrames["message.read"]) {
  const wasSeen = ({ sender_id, sent_at }: ChatMessage) =>
    sender_id !== reader_id && sent_at <= up_to;
  editThread(conversation_id, (page) =>
    page.map((message) =>
      !message.read_at && wasSeen(message) ? { ...message, read_at } : message,
    ),
  );
}

/** Mounted once, for the whole app. */
export function useLiveChat() {
  useFrame("message.new", (message) => {
    addMessage(message);
    void refresh(chatApi.inbox);
  });
  useFrame("message.read", markRead);
  useFrame("conversation.unread", () => [refresh(chatApi.inbox), refresh(chatApi.unread)]);
  useFrame("error", ({ code }) => code === "former_user" && refresh(chatApi.get));
  useOnReconnect(() =>
    [chatApi.inbox, chatApi.unread, chatApi.get, chatApi.messages].map((each) => refresh(each)),
  );
}
