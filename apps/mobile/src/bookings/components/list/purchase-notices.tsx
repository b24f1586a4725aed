import { View } from "react-native";
import { IconButton, Notice } from "@/components/ui";
import { usePurchases } from "../../purchases";

const dismiss = (seen: string) =>
  usePurchases.setState(({ refusals }) => ({ refusals: refusals.filter((each) => each !== seen) }));

export const useHasPurchaseNotices = () =>
  usePurchases(
    ({ unanswered, refusals }) => refusals.length > 0 || unanswered.some(({ inDoubt }) => inDoubt),
  );

/** Purchases whose screen has gone: those still in doubt, and those that came to nothing. */
export function PurchaseNotices() {
  const { unanswered, refusals } = usePurchases();
  return (
    <View className="gap-2">
      {unanswered
        .filter(({ inDoubt }) => inDoubt)
        .map(({ key, label }) => (
          <Notice
            key={key}
            icon="sync"
            message={`Checking on ${label}. You won't be charged twice.`}
          />
        ))}
      {refusals.map((refusal) => (
        <View key={refusal} className="flex-row items-center gap-1">
          <View className="flex-1">
            <Notice tone="danger" message={refusal} />
          </View>
          <IconButton
            variant="plain"
            icon="close"
            label="Dismiss"
            onPress={() => dismiss(refusal)}
          />
        </View>
      ))}
    </View>
  );
}
