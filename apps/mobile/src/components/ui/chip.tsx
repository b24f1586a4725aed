import { Pressable, ScrollView, View } from "react-native";
import type { ChoiceProps } from "./choice";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts. */
  selected?: boolean;
  role?: "button" | "checkbox" | "radio";
  icon?: IconName;
  disabled?: boolean;
  "aria-label"?: string;
};

export function Chip({
  label,
  onPress,
  selected,
  role,
  icon,
  disabled,
  "aria-label": spokenLabel,
}: ChipProps) {
  const tone = selected ? "on-action" : "ink";
  return (
    <Pressable
      role={role ?? (selected === undefined ? "button" : "checkbox")}
      aria-label={spokenLabel ?? label}
      aria-checked={role === "button" ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-70 ${selected ? "border-action bg-action" : "border-line bg-surface"} ${disabled ? "opacity-40" : ""}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="small" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

type ChipGroupProps<Value> = ChoiceProps<Value> & { label: string; scroll?: boolean };

/** One choice among chips, which wrap, or scroll sideways under the screen's gutters. */
export function ChipGroup<const Value>({
  label,
  options,
  value,
  onChange,
  scroll,
  className = "",
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scroll ? "px-5" : "flex-wrap"} ${className}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
