import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "./keyboard";
import { useBottomInset } from "./use-bottom-inset";
import { usePullToRefresh } from "./use-pull-to-refresh";

// Keeps the focused field and its error above a footer that rides on the keyboard.
const ROOM_ABOVE_KEYBOARD = 130;

type ScreenScrollProps = { onRefresh?: () => unknown; className?: string; children: ReactNode };

export function ScreenScroll({ onRefresh, className = "", children }: ScreenScrollProps) {
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      // Lets a keyboard scroll a screen that has only text.
      tabIndex={0}
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    >
      <View className={`grow gap-5 px-5 pb-6 pt-4 ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
