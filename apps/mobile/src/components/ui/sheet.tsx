import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { Keyboard, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "./back-button";
import { Ground } from "./ground";
import { IconButton } from "./icon-button";
import { KeyboardAvoidingView } from "./keyboard";
import { Motion } from "./motion";
import { Text } from "./text";
import { ToastOverSheet } from "./toasts";

type SheetPanelProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** A stray tap beside the sheet then only puts the keyboard away, and loses nothing. */
  holdsInput?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

function SheetPanel({ title, subtitle, onClose, holdsInput, footer, children }: SheetPanelProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Ground
      tone="light"
      className="w-full max-w-phone flex-1 self-center overflow-hidden bg-scrim"
      onAccessibilityEscape={onClose}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => (holdsInput ? Keyboard.dismiss() : onClose())}
          className="grow web:outline-none"
          style={{ minHeight: top + 24 }}
        />
        <Motion kind="rise" className="shrink rounded-t-sheet bg-ground">
          <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-line" />
          <View className="flex-row items-center gap-3 px-5 py-2">
            <View className="flex-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-4 px-5 py-2"
          >
            {children}
          </ScrollView>
          <View className="gap-2 px-5 pt-2" style={{ paddingBottom: bottom + 16 }}>
            {footer}
          </View>
        </Motion>
      </KeyboardAvoidingView>
      <ToastOverSheet />
    </Ground>
  );
}

/** A modal would stay on top of a screen that opens over its own, as from a notification. */
function useIsCovered() {
  const [isCovered, setCovered] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setCovered(false);
      return () => setCovered(true);
    }, []),
  );
  return isCovered;
}

function SheetModal(panel: SheetPanelProps) {
  if (useIsCovered()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={() => panel.onClose()}
    >
      <SheetPanel {...panel} />
    </Modal>
  );
}

type SheetProps = SheetPanelProps & { open: boolean };

export function Sheet({ open, ...panel }: SheetProps) {
  return open && <SheetModal {...panel} />;
}

export const sheetRouteOptions = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;

type RouteSheetProps = Omit<SheetPanelProps, "onClose"> & { onClose?: () => void };

/** The body of a route with `sheetRouteOptions`, which is a modal already. */
export function RouteSheet({ onClose = goBack, ...panel }: RouteSheetProps) {
  return (
    <View role="dialog" aria-modal aria-label={panel.title} className="flex-1">
      <SheetPanel {...panel} onClose={onClose} />
    </View>
  );
}
