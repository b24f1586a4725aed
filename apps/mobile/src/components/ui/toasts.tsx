import { Platform, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { type ShownToast, type ToastKind, useShownToast } from "@/lib/toast";
import { Ground } from "./ground";
import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";

const LOOKS: Record<ToastKind, { icon: IconName; tone: Tone }> = {
  success: { icon: "checkmark-circle", tone: "success" },
  error: { icon: "alert-circle", tone: "danger" },
  info: { icon: "information-circle", tone: "action" },
};

function ToastBubble({ type, text1, text2, onPress }: ShownToast) {
  const { icon, tone } = LOOKS[type];
  return (
    <Ground tone="dark" role="alert" aria-live="polite" className="w-full px-4">
      <Pressable
        onPress={onPress}
        className="min-h-14 flex-row items-center gap-3 rounded-control border border-purple-400 bg-purple-700 px-4 py-2.5 active:opacity-90"
      >
        <Icon name={icon} size={24} tone={tone} />
        <View className="flex-1">
          <Text weight="bold">{text1}</Text>
          {text2 ? (
            <Text variant="small" tone="muted" numberOfLines={3}>
              {text2}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </Ground>
  );
}

const bubbleOf = (type: ToastKind): ToastConfig[string] =>
  function Bubble(toast) {
    return toast.isVisible && <ToastBubble {...toast} type={type} />;
  };

const BUBBLES = { success: bubbleOf("success"), error: bubbleOf("error"), info: bubbleOf("info") };

// A toast hangs below the header, so that Back stays within reach.
const BELOW_HEADER = 72;

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={BUBBLES} topOffset={top + BELOW_HEADER} />;
}

/** On a phone a sheet is a window of its own, which hides the toast, so it shows a copy. */
export function ToastOverSheet() {
  const { top } = useSafeAreaInsets();
  const shown = useShownToast();
  if (!shown || Platform.OS === "web") return null;
  return (
    <View aria-hidden className="absolute inset-x-0" style={{ top: top + BELOW_HEADER }}>
      <ToastBubble {...shown} />
    </View>
  );
}
