import { Pressable } from "react-native";
import { Icon, type IconName, Spinner } from "./icon";
import { Text, type Tone } from "./text";

const VARIANTS = {
  primary: { box: "bg-action", tone: "on-action" },
  secondary: { box: "bg-action-soft", tone: "action" },
  ghost: { box: "bg-transparent", tone: "action" },
  danger: { box: "bg-danger-soft", tone: "danger" },
} satisfies Record<string, { box: string; tone: Tone }>;

const SIZES = { regular: "min-h-14 px-5", small: "min-h-11 px-4" };

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  "aria-label"?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  busy,
  disabled,
  className = "",
  "aria-label": spokenLabel,
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${box} ${SIZES[size]} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={18} />}
      <Text
        variant={size === "small" ? "small" : "body"}
        weight="bold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
