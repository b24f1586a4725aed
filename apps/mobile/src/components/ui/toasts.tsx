import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Ground } from "./ground";
import { Icon, type IconName } from "./icon";
import { Text, type Tone } from "./text";

type ToastBubbleProps = ToastConfigParams<unknown> & { icon: IconName; tone: Tone };

function ToastBubble({ icon, tone, text1, text2, isVisible, onPress }: ToastBubbleProps) {
  if (!isVisible) return null;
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

const LOOKS: ToastConfig = {
  success: (toast) => <ToastBubble {...toast} icon="checkmark-circle" tone="success" />,
  error: (toast) => <ToastBubble {...toast} icon="alert-circle" tone="danger" />,
  info: (toast) => <ToastBubble {...toast} icon="information-circle" tone="action" />,
};

// A toast hangs below the header, so that Back stays within reach.
const BELOW_HEADER = 72;

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={LOOKS} topOffset={top + BELOW_HEADER} />;
}
