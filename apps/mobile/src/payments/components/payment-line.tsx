import { clockLabel, nepalDateOf, type Payment, relativeDateLabel } from "@futsal/core";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { paymentKindLabel, signedAmountLabel, standingOf } from "../labels";

type PaymentLineProps = { payment: Payment };

export function PaymentLine({ payment }: PaymentLineProps) {
  const { kind, method, status, created_at } = payment;
  const day = relativeDateLabel(nepalDateOf(created_at), useServerNow());
  const standing = standingOf(payment);
  const failed = status === "failed";
  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1">
        <Text weight="semibold">
          {paymentKindLabel(kind)}
          {method === "cash" && " in cash"}
        </Text>
        <Text variant="small" tone="muted">
          {day}, {clockLabel(created_at)}
        </Text>
      </View>
      <View className="items-end">
        <Text
          weight="bold"
          tone={failed ? "muted" : "ink"}
          className={failed ? "line-through" : ""}
        >
          {signedAmountLabel(payment)}
        </Text>
        <Text variant="small" weight="semibold" tone={standing.tone}>
          {standing.label}
        </Text>
      </View>
    </View>
  );
}

type PaymentListProps = { payments: Payment[] };

export function PaymentList({ payments }: PaymentListProps) {
  return (
    <View role="list" aria-label="Payments" className="gap-3">
      {payments.map((payment) => (
        <View key={payment.id} role="listitem">
          <PaymentLine payment={payment} />
        </View>
      ))}
    </View>
  );
}
