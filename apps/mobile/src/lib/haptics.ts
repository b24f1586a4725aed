import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone without a vibrator rejects these, which is no reason to fail what the user did.
const ifAble = (buzz: () => Promise<void>) => () => void buzz().catch(() => undefined);

export const haptics = {
  tap: ifAble(selectionAsync),
  success: ifAble(() => notificationAsync(NotificationFeedbackType.Success)),
  warning: ifAble(() => notificationAsync(NotificationFeedbackType.Warning)),
};
