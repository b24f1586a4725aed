import { Pressable, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

type OptionCardProps = {
  label: string;
  detail?: string;
  value?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

export function OptionCard({ label, detail, value, selected, onPress, disabled }: OptionCardProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-control border px-3.5 py-2.5 active:opacity-70 ${selected ? "border-action bg-action-soft" : "border-line bg-surface"} ${disabled ? "opacity-40" : ""}`}
    >
      <Icon
        name={selected ? "radio-button-on" : "radio-button-off"}
        size={22}
        tone={selected ? "action" : "muted"}
      />
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text weight="bold" tone={selected ? "action" : "ink"}>
          {value}
        </Text>
      ) : null}
    </Pressable>
  );
}
