import { nprLabel } from "@futsal/core";
import { View } from "react-native";
import { useServerInfo } from "@/auth";
import { Badge, Ground, Pinstripes, Text } from "@/components/ui";

export type PaymentSummaryProps = { amountNpr: number; purpose: string; detail: string };

export function PaymentSummary({ amountNpr, purpose, detail }: PaymentSummaryProps) {
  const isTest = useServerInfo().data?.in_app_payment === "test";
  return (
    <Ground tone="dark" className="overflow-hidden rounded-card bg-night">
      <Pinstripes />
      <View className="items-center gap-3 px-5 py-6">
        <View className="items-center">
          <Text variant="overline" tone="muted">
            {purpose}
          </Text>
          <Text variant="display" tone="action">
            {nprLabel(amountNpr)}
          </Text>
          <Text variant="small" className="text-center">
            {detail}
          </Text>
        </View>
        {isTest && <Badge icon="flask" label="Test payment: no real money" />}
      </View>
    </Ground>
  );
}
