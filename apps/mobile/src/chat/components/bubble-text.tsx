import type { MessageType } from "@flyerhq/react-native-chat-ui";
import { View } from "react-native";
import { Ground, Icon, type IconName, Text, type Tone } from "@/components/ui";

const MARKS: Record<string, { label: string; icon: IconName; tone: Tone }> = {
  waiting: { label: "Waiting", icon: "time-outline", tone: "muted" },
  sent: { label: "Sent", icon: "checkmark", tone: "muted" },
  read: { label: "Read", icon: "checkmark-done", tone: "action" },
  failed: { label: "Not sent. Tap to see why", icon: "alert-circle", tone: "danger" },
};

type BubbleTextProps = { message: MessageType.Text };

export function BubbleText({ message }: BubbleTextProps) {
  // Only the user's own messages, which are on purple, have a mark.
  const mark = MARKS[message.metadata?.mark];
  return (
    <Ground tone={mark ? "dark" : "light"} className="px-3.5 py-2">
      <Text selectable>{message.text}</Text>
      {mark && (
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="caption" tone={mark.tone} className="shrink">
            {mark.label}
          </Text>
          <Icon name={mark.icon} size={14} tone={mark.tone} />
        </View>
      )}
    </Ground>
  );
}
