import { Children, type ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";
import { palette, useColors } from "@/theme";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Section } from "./section";
import { Text, type Tone } from "./text";

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

type RowGroupProps = { title?: string; children: ReactNode };

export function RowGroup({ title, children }: RowGroupProps) {
  const card = (
    <Card flush>
      {/* The margin tucks the first row's line under the card's own border. */}
      <View className="-mt-px">
        {Children.map(
          children,
          (row) => row && <View className="border-t border-line">{row}</View>,
        )}
      </View>
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

type RowLabelProps = { label: string; detail?: string; icon?: IconName; tone?: Tone };

function RowLabel({ label, detail, icon, tone }: RowLabelProps) {
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? "action"} />}
      <View className="flex-1">
        <Text weight="semibold" tone={tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

type RowProps = RowLabelProps & {
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({ value, leading, trailing, onPress, ...label }: RowProps) {
  const content = (
    <>
      {leading}
      <RowLabel {...label} />
      {value ? (
        <Text tone="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} tone="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:bg-sunken`}>
      {content}
    </Pressable>
  );
}

// react-native-web colours the thumb of a switch that is on with a prop of its own.
const THUMB = { thumbColor: palette.white, activeThumbColor: palette.white };

type SwitchRowProps = RowLabelProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...label }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={`${ROW} flex-1 active:opacity-70`}
      >
        <RowLabel {...label} />
      </Pressable>
      <Switch
        aria-label={label.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.edge, true: colors.action }}
        {...THUMB}
      />
    </View>
  );
}

type ValueRowProps = { label: string; value: string; strong?: boolean; tone?: Tone };

export function ValueRow({ label, value, strong, tone }: ValueRowProps) {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text tone={strong ? "ink" : "muted"} weight={strong ? "bold" : "regular"} className="flex-1">
        {label}
      </Text>
      <Text
        variant={strong ? "heading" : "body"}
        weight={strong ? "bold" : "semibold"}
        tone={tone}
        className="max-w-[65%] text-right"
      >
        {value}
      </Text>
    </View>
  );
}
