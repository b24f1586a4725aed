import { View } from "react-native";
import { type BadgeTone, TINTS } from "./badge";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type NoticeProps = { message: string; tone?: BadgeTone; icon?: IconName };

export function Notice({ message, tone = "warning", icon = "information-circle" }: NoticeProps) {
  const look = TINTS[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-control px-3.5 py-3 ${look.box}`}
    >
      <Icon name={icon} size={19} tone={look.tone} />
      <Text variant="small" weight="semibold" tone={look.tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
