import { hourLabel, nprLabel, type Slot } from "@futsal/core";
import { Pressable, View } from "react-native";
import { Icon, type IconName, Text, type Tone } from "@/components/ui";

type Look = { box: string; tone: Tone; mark?: { icon: IconName; word: string } };

const LOOKS = {
  free: { box: "border border-edge bg-sunken", tone: "ink" },
  peak: {
    box: "border border-action bg-action-soft",
    tone: "action",
    mark: { icon: "flash", word: "Peak" },
  },
  booked: { box: "bg-surface", tone: "muted", mark: { icon: "people", word: "Booked" } },
  blocked: {
    box: "border border-dashed border-line",
    tone: "muted",
    mark: { icon: "ban", word: "Blocked" },
  },
  yours: {
    box: "bg-success-soft",
    tone: "success",
    mark: { icon: "checkmark-circle", word: "Yours" },
  },
  tooShort: {
    box: "border border-line",
    tone: "muted",
    mark: { icon: "time-outline", word: "Too short" },
  },
} satisfies Record<string, Look>;

type SlotCellProps = {
  slot: Slot;
  courtName: string;
  /** Says more than the slot's own state, as when choosing where to move a booking. */
  state?: Slot["state"] | "yours" | "tooShort";
  /** Called for a free hour, or one of the player's own. */
  onPress?: () => void;
};

export function SlotCell({ slot, courtName, state = slot.state, onPress }: SlotCellProps) {
  const free = state === "free";
  const { box, tone, mark }: Look = LOOKS[free && slot.peak ? "peak" : state];
  const price = nprLabel(slot.price_npr);
  const facts = [hourLabel(slot.starts_at), courtName, free && `free, ${price}`, mark?.word];
  return (
    <Pressable
      role="button"
      aria-label={facts.filter(Boolean).join(", ")}
      disabled={!onPress || !(free || state === "yours")}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-control active:opacity-60 ${box}`}
    >
      {free && (
        <Text variant="small" weight="bold" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </Text>
      )}
      {mark && (
        <View className="flex-row items-center gap-1">
          <Icon name={mark.icon} size={12} tone={tone} />
          <Text variant="caption" tone={tone}>
            {mark.word}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
