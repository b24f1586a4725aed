import { netPaid, refundOnCancel } from "@futsal/core";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { type Refundable, refundSentence } from "../labels";

type RefundTermsProps = { booking: Refundable };

export function RefundTerms({ booking }: RefundTermsProps) {
  const now = useServerNow(1000);
  const isFinal = netPaid(booking) > 0 && refundOnCancel(booking, "player", now) === 0;
  const tone = isFinal ? "warning" : "muted";
  return (
    <View className="flex-row gap-2.5">
      <Icon name={isFinal ? "alert-circle" : "shield-checkmark-outline"} size={18} tone={tone} />
      <Text
        variant="small"
        tone={tone}
        weight={isFinal ? "semibold" : "regular"}
        className="flex-1"
      >
        {refundSentence(booking, now)}
      </Text>
    </View>
  );
}
