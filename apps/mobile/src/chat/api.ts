import { chatApi, type NewConversation, type NewMessage } from "@futsal/core";
import {
  call,
  keptOffline,
  pagesFor,
  queryClient,
  queryFor,
  RequestError,
  socket,
  TIMEOUT_MS,
  unanswered,
} from "@/api";
import { createOutbox } from "@/lib/outbox";

export const inboxQuery = { ...pagesFor(chatApi.inbox), ...keptOffline };

export const conversationQuery = (id: string) => ({
  ...queryFor(chatApi.get, { params: { id } }),
  ...keptOffline,
});

export const threadQuery = (id: string) => ({
  ...pagesFor(chatApi.messages, { params: { id }, query: { limit: 30 } }),
  ...keptOffline,
});

export async function openConversation(body: NewConversation) {
  const conversation = await call(chatApi.open, { body });
  queryClient.setQueryData(conversationQuery(conversation.id).queryKey, conversation);
  return conversation;
}

/** Settles when the stored message comes back, which is the server's acknowledgement. */
function sendOverSocket(message: NewMessage) {
  let stops: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    const giveUp = () => reject(unanswered("unreachable"));
    const deadline = setTimeout(giveUp, TIMEOUT_MS);
    stops = [
      () => clearTimeout(deadline),
      socket.on("message.new", ({ id }) => id === message.id && resolve()),
      socket.on("error", (error) => error.id === message.id && reject(new RequestError(error))),
      socket.on("open", giveUp),
    ];
    if (!socket.send("message.send", message)) giveUp();
  }).finally(() => stops.forEach((stop) => stop()));
}

export const messageOutbox = createOutbox("messages", sendOverSocket);
