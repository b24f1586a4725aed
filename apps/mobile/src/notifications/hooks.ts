import { usePathname } from "expo-router";
import { useEffect } from "react";
import { bearer, useFrame, useOnReconnect } from "@/api";
import { currentUser } from "@/auth";
import { deliver, deliverMissed, openLink } from "./deliver";
import { useStoredPushToken } from "./push-token";
import { emptyTray, onTrayTap } from "./tray";

/** Mounted once, for the whole app. */
export function useNotifications() {
  const openPath = usePathname();
  useStoredPushToken();
  useFrame("notification.new", (notification) => deliver([notification], openPath));
  useOnReconnect(() => currentUser() && deliverMissed(openPath));
  useEffect(() => onTrayTap(openLink), []);
  useEffect(() => bearer.subscribe(({ token }) => token ?? emptyTray()), []);
}
