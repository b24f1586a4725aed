import { Pressable, View } from "react-native";
import type { ChoiceProps } from "./choice";
import { Icon } from "./icon";
import { Text } from "./text";

export function Segments<const Value>({
  options,
  value,
  onChange,
  className = "",
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" className={`flex-row rounded-control bg-action-soft ${className}`}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? "on-action" : "action";
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow p-1 active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-[10px] px-1 ${selected ? "bg-action" : "bg-transparent"}`}
            >
              {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
              <Text variant="small" weight="bold" tone={tone} numberOfLines={1} className="shrink">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
