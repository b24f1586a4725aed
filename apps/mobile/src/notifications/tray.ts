import { hoursBetween, type Instant, type NotificationPayload } from "@futsal/core";
import type { NotificationResponse, NotificationTriggerInput } from "expo-notifications";
import { Platform } from "react-native";
import { serverNow } from "@/lib/clock";
import { notifier } from "./notifier";

const channelId = "default";

type Notice = Pick<NotificationPayload, "title" | "body" | "link"> & { id: string };

notifier?.setNotificationHandler({
  async handleNotification({ request }) {
    // What comes from the server is shown as a toast already.
    const shouldShowBanner = request.content.data?.isReminder === true;
    // On Android whatever makes a sound drops down as a banner too.
    const shouldPlaySound = shouldShowBanner || Platform.OS === "ios";
    return { shouldShowBanner, shouldPlaySound, shouldShowList: true, shouldSetBadge: false };
  },
});

/** Android shows nothing, not even the request for permission, until a channel exists. */
export async function openChannel() {
  if (Platform.OS !== "android") return;
  await notifier?.setNotificationChannelAsync(channelId, {
    name: "Bookings, matches and messages",
    importance: notifier.AndroidImportance.HIGH,
  });
}

async function post(
  { id, title, body, link }: Notice,
  trigger: NotificationTriggerInput,
  isReminder = false,
) {
  await openChannel();
  const content = { title, body, data: { link, isReminder } };
  // iOS rejects this when the user has turned notifications off.
  await notifier?.scheduleNotificationAsync({ identifier: id, content, trigger }).catch(() => null);
}

export const showInTray = (notice: Notice) =>
  post(notice, Platform.OS === "android" ? { channelId } : null);

/** Replaces any reminder with the same id. It counts down, since the phone's clock may be wrong. */
export async function scheduleReminder({ at, ...notice }: Notice & { at: Instant }) {
  const seconds = Math.round(hoursBetween(serverNow(), at) * 3600);
  if (!notifier || seconds < 1) return cancelReminder(notice.id);
  const type = notifier.SchedulableTriggerInputTypes.TIME_INTERVAL;
  await post(notice, { type, seconds, channelId }, true);
}

export const cancelReminder = async (id: string) => notifier?.cancelScheduledNotificationAsync(id);

export async function emptyTray() {
  await notifier?.cancelAllScheduledNotificationsAsync();
  await notifier?.dismissAllNotificationsAsync();
}

/** Includes the tap that started the app. Returns how to stop listening. */
export function onTrayTap(open: (link: string) => void) {
  function follow(response?: NotificationResponse | null) {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== "string") return;
    notifier?.clearLastNotificationResponse();
    open(link);
  }
  follow(notifier?.getLastNotificationResponse());
  const listener = notifier?.addNotificationResponseReceivedListener(follow);
  return () => listener?.remove();
}
