import { nprLabel } from "@futsal/core";
import { View } from "react-native";
import { Ground, Icon, LiveDot, Text } from "@/components/ui";

const HOURS = [
  { time: "5 pm", note: nprLabel(1500), box: "bg-action-soft", tone: "action" },
  { time: "6 pm", note: "Booked", box: "bg-sunken", tone: "muted" },
  { time: "7 pm", note: nprLabel(2000), box: "bg-action", tone: "on-action" },
] as const;

export function SlotIllustration() {
  return (
    <Ground tone="light" aria-hidden className="gap-3 rounded-control bg-surface p-4">
      <View className="flex-row items-center gap-2 border-b border-line pb-3">
        <LiveDot />
        <Text variant="overline" tone="danger" className="flex-1">
          Free tonight
        </Text>
        <Text variant="caption" tone="muted">
          5-a-side
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-gold-100">
          <Icon name="football" size={26} />
        </View>
        <View className="flex-1">
          <Text variant="heading">Your local court</Text>
          <Text variant="small" tone="muted">
            A short walk from you
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        {HOURS.map(({ time, note, box, tone }) => (
          <View key={time} className={`flex-1 items-center rounded-control py-2 ${box}`}>
            <Text weight="bold" tone={tone}>
              {time}
            </Text>
            <Text variant="caption" tone={tone}>
              {note}
            </Text>
          </View>
        ))}
      </View>
    </Ground>
  );
}
