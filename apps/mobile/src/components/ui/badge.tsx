import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { LiveDot } from "./moving-parts";
import { Text, type Tone } from "./text";

export const TINTS = {
  neutral: { box: "bg-sunken", tone: "muted" },
  action: { box: "bg-action-soft", tone: "action" },
  success: { box: "bg-success-soft", tone: "success" },
  warning: { box: "bg-warning-soft", tone: "warning" },
  danger: { box: "bg-danger-soft", tone: "danger" },
  live: { box: "bg-danger-soft", tone: "danger" },
} satisfies Record<string, { box: string; tone: Tone }>;
export type BadgeTone = keyof typeof TINTS;

type BadgeProps = { label: string; tone?: BadgeTone; icon?: IconName; lines?: number };

export function Badge({ label, tone = "neutral", icon, lines }: BadgeProps) {
  const look = TINTS[tone];
  return (
    <View className="flex-row items-center">
      <View className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${look.box}`}>
        {tone === "live" && <LiveDot />}
        {icon && <Icon name={icon} size={13} tone={look.tone} />}
        <Text
          variant="caption"
          weight="bold"
          tone={look.tone}
          numberOfLines={lines}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

type CountBadgeProps = { count: number };

export function CountBadge({ count }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-action px-1.5">
      <Text variant="caption" weight="bold" tone="on-action">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
