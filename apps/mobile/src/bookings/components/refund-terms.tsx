import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { type Refundable, refundSentence } from "../labels";

type RefundTermsProps = { booking: Refundable };

export function RefundTerms({ booking }: RefundTermsProps) {
  const now = useServerNow(1000);
  return (
    <View className="flex-row gap-2.5">
      <Icon name="shield-checkmark-outline" size={18} tone="muted" />
      <Text variant="small" tone="muted" className="flex-1">
        {refundSentence(booking, now)}
      </Text>
    </View>
  );
}
