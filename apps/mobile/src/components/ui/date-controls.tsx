import { type NepalDate, nepalDateOf, plusDays, relativeDateLabel } from "@futsal/core";
import { View } from "react-native";
import { useServerNow } from "@/lib/clock";
import type { DateChoice } from "./date-choice";
import { DatePicker } from "./date-picker";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

function DateFace({ value }: Pick<DateChoice, "value">) {
  const now = useServerNow();
  return (
    <>
      <Icon name="calendar-outline" size={17} tone="action" />
      <Text weight="semibold" numberOfLines={1} className="shrink">
        {relativeDateLabel(value, now)}
      </Text>
    </>
  );
}

type DateStepperProps = Omit<DateChoice, "value"> & {
  /** No date reads "Any day", and steps on to today. */
  value: NepalDate | undefined;
  /** Lets a step back from `min` lead to no date. */
  onClear?: () => void;
  compact?: boolean;
};

export function DateStepper({ className = "", onClear, compact, ...choice }: DateStepperProps) {
  const { value, onChange, min, max } = choice;
  const now = useServerNow();
  const date = value ?? nepalDateOf(now);
  const isFirst = min !== undefined && date <= min;
  return (
    <View className={`flex-row items-center rounded-control bg-sunken ${className}`}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label="Previous day"
        disabled={!value || (isFirst && !onClear)}
        onPress={() => (isFirst ? onClear?.() : onChange(plusDays(date, -1)))}
      />
      <DatePicker
        {...choice}
        value={date}
        label="Choose a date"
        className="min-h-11 shrink grow flex-row items-center justify-center gap-2"
      >
        {value && !compact ? (
          <DateFace value={value} />
        ) : (
          <Text variant="small" weight="bold" numberOfLines={1} className="shrink">
            {value ? relativeDateLabel(value, now) : "Any day"}
          </Text>
        )}
      </DatePicker>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label="Next day"
        disabled={max !== undefined && date >= max}
        onPress={() => onChange(value ? plusDays(value, 1) : date)}
      />
    </View>
  );
}

export function DateField({ label, error, hint, className, ...choice }: DateChoice & FieldProps) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <DatePicker
        {...choice}
        label={label}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-control border bg-surface px-3.5 ${error ? "border-danger" : "border-edge"}`}
      >
        <DateFace value={choice.value} />
      </DatePicker>
    </Field>
  );
}
