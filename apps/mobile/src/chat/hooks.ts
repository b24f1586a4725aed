import { chatApi, type ChatMessage } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { itemsOf, keptOffline, queryClient, queryFor, socket } from "@/api";
import { useUser } from "@/auth";
import { conversationQuery, inboxQuery } from "./api";

/** What the Inbox tab's badge says, if anything. */
export function useUnreadBadge() {
  const enabled = useUser() !== null;
  const { data } = useQuery({ ...queryFor(chatApi.unread), ...keptOffline, enabled });
  if (!data?.unread_count) return undefined;
  return data.unread_count > 99 ? "99+" : data.unread_count;
}

export const useConversation = (id: string) =>
  useQuery({
    ...conversationQuery(id),
    enabled: useUser() !== null,
    initialData: () =>
      itemsOf(queryClient.getQueryData(inboxQuery.queryKey)).find((each) => each.id === id),
  }).data;

/** While the thread is in front, tells the server how far it has been read. */
export function useMarkAsRead(conversation_id: string, newestFirst: ChatMessage[]) {
  const userId = useUser()?.id;
  const up_to = newestFirst.find((each) => each.sender_id !== userId && !each.read_at)?.sent_at;
  useFocusEffect(
    useCallback(() => {
      if (!up_to) return undefined;
      const tell = () => socket.send("message.read", { conversation_id, up_to });
      tell();
      return socket.on("open", tell);
    }, [conversation_id, up_to]),
  );
}
