import { queryOptions, useQuery } from "@tanstack/react-query";
import { Linking } from "react-native";
import { queryClient } from "@/api";
import { notifier } from "./notifier";
import { openChannel } from "./tray";

type NotifyPermission = "granted" | "denied" | "undetermined" | "unsupported";

// As a query, it is read again when the user comes back from the phone's settings.
const permissionQuery = queryOptions({
  queryKey: ["notification-permission"],
  queryFn: async (): Promise<NotifyPermission> =>
    (await notifier?.getPermissionsAsync())?.status ?? "unsupported",
});

export const useNotificationPermission = () => useQuery(permissionQuery).data;

/** The phone shows its question only while the user has not settled it. */
export async function askToNotify() {
  // On Android even a settled request pauses the app, which hangs up the socket.
  const permission = await notifier?.getPermissionsAsync();
  if (!permission?.canAskAgain || permission.status === "granted") return;
  await openChannel();
  await notifier?.requestPermissionsAsync();
  await queryClient.invalidateQueries(permissionQuery);
}

/** Asks if the phone still lets us, and otherwise opens its settings. */
export async function turnOnNotifications() {
  const permission = await notifier?.getPermissionsAsync();
  await (permission?.canAskAgain ? askToNotify() : Linking.openSettings());
}
