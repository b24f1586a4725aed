import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const shownAs =
  (type: "success" | "error" | "info", visibilityTime: number) =>
  (title: string, detail?: string, { onPress }: { onPress?: () => void } = {}) => {
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
    Toast.show({
      type,
      text1: title,
      text2: detail,
      visibilityTime,
      onPress: () => {
        Toast.hide();
        onPress?.();
      },
    });
  };

export const toast = {
  success: shownAs("success", 3000),
  info: shownAs("info", 5000),
  error: shownAs("error", 6000),
};
