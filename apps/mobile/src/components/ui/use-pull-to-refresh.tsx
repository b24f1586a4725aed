import { useState } from "react";
import { RefreshControl } from "react-native";
import { palette, useColors } from "@/theme";

/** A list's `refreshControl`. It spins for the user's own pull, not for background fetches. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const pull = () => {
    setRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.action}
      colors={[palette.purple[500]]}
    />
  );
}
