import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { create } from "zustand";

export type ToastKind = "success" | "error" | "info";

export type ShownToast = { type: ToastKind; text1?: string; text2?: string; onPress: () => void };

export const useShownToast = create<ShownToast | null>(() => null);

const shownAs =
  (type: ToastKind, visibilityTime: number) =>
  (title: string, detail?: string, { onPress }: { onPress?: () => void } = {}) => {
    const shown: ShownToast = {
      type,
      text1: title,
      text2: detail,
      onPress: () => {
        Toast.hide();
        onPress?.();
      },
    };
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
    useShownToast.setState(shown, true);
    Toast.show({ ...shown, visibilityTime, onHide: () => useShownToast.setState(null, true) });
  };

export const toast = {
  success: shownAs("success", 3000),
  info: shownAs("info", 5000),
  error: shownAs("error", 6000),
};
