import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type NumberStepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
};

export function NumberStepper({
  label,
  value,
  min,
  max,
  onChange,
  format = String,
}: NumberStepperProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Text weight="semibold" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" weight="bold" className="min-w-16 text-center">
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
