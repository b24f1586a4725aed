import { Pressable, View } from "react-native";
import { CountBadge } from "./badge";
import { Icon, type IconName } from "./icon";
import type { Tone } from "./text";

const VARIANTS = {
  soft: { box: "bg-sunken", tone: "ink" },
  plain: { box: "bg-transparent", tone: "ink" },
  primary: { box: "bg-action", tone: "on-action" },
} satisfies Record<string, { box: string; tone: Tone }>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  badge?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "soft",
  tone,
  badge = 0,
  disabled,
}: IconButtonProps) {
  const look = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${look.box} ${disabled ? "opacity-30" : ""}`}
    >
      <Icon name={icon} size={21} tone={tone ?? look.tone} />
      {badge > 0 && (
        <View className="absolute -right-1 -top-1">
          <CountBadge count={badge} />
        </View>
      )}
    </Pressable>
  );
}
