import {
  clockLabel,
  type Conversation,
  type Instant,
  links,
  nepalDateOf,
  relativeDateLabel,
} from "@futsal/core";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { CountBadge, PersonAvatar, Text } from "@/components/ui";

function whenLabel(time: Instant, now: Instant) {
  const date = nepalDateOf(time);
  return date === nepalDateOf(now) ? clockLabel(time) : relativeDateLabel(date, now);
}

type ConversationRowProps = { conversation: Conversation; userId?: string; now: Instant };

export function ConversationRow({ conversation, userId, now }: ConversationRowProps) {
  const { id, other_member, venue_name, last_message_at, unread_count } = conversation;
  const sender = conversation.last_sender_id === userId ? "You: " : "";
  const preview = sender + (conversation.preview ?? "No messages yet");
  const unread = unread_count > 0 && `${unread_count} unread`;
  return (
    <Pressable
      role="button"
      aria-label={[other_member.display_name, venue_name, unread, preview]
        .filter(Boolean)
        .join(", ")}
      onPress={() => router.navigate(links.conversation(id))}
      className="flex-row items-center gap-3 pl-5 active:bg-sunken"
    >
      <PersonAvatar person={other_member} size={48} />
      <View className="flex-1 border-b border-line py-3.5 pr-5">
        <View className="flex-row items-center gap-3">
          <Text weight="bold" numberOfLines={1} className="flex-1">
            {other_member.display_name}
          </Text>
          {last_message_at && (
            <Text variant="caption" tone={unread ? "action" : "muted"}>
              {whenLabel(last_message_at, now)}
            </Text>
          )}
        </View>
        {venue_name && (
          <Text variant="caption" weight="semibold" tone="action" numberOfLines={1}>
            {venue_name}
          </Text>
        )}
        <View className="flex-row items-center gap-3">
          <Text
            variant="small"
            tone={unread ? "ink" : "muted"}
            weight={unread ? "semibold" : "regular"}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={unread_count} />
        </View>
      </View>
    </Pressable>
  );
}
