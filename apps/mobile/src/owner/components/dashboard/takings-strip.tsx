import { nprLabel, relativeDateLabel, type Takings } from "@futsal/core";
import { View } from "react-native";
import { Skeleton, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";

type TakingsStripProps = { takings?: Takings };

export function TakingsStrip({ takings }: TakingsStripProps) {
  const now = useServerNow();
  if (!takings) return <Skeleton className="h-[50px] rounded-control" />;
  const parts = { Online: takings.online_npr, Cash: takings.cash_npr };
  return (
    <View
      role="group"
      aria-label="Takings"
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <View>
        <Text variant="overline" tone="muted">
          Takings · {relativeDateLabel(takings.date, now)}
        </Text>
        <Text variant="title" tone="action">
          {nprLabel(takings.online_npr + takings.cash_npr)}
        </Text>
      </View>
      <View className="gap-0.5">
        {Object.entries(parts).map(([method, amount]) => (
          <View key={method} className="flex-row justify-between gap-3">
            <Text variant="small" tone="muted">
              {method}
            </Text>
            <Text variant="small" weight="bold">
              {nprLabel(amount)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
