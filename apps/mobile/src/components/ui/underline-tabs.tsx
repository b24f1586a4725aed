import { Pressable, View } from "react-native";
import type { ChoiceProps } from "./choice";
import { Text } from "./text";

export function UnderlineTabs<const Value>({
  options,
  value,
  onChange,
  className = "",
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" className={`flex-row border-b border-line ${className}`}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`-mb-px min-h-12 shrink grow items-center justify-center border-b-[3px] active:opacity-70 ${selected ? "border-action" : "border-transparent"}`}
          >
            <Text weight="bold" tone={selected ? "action" : "muted"} numberOfLines={1}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
