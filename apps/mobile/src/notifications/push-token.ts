import { accountApi } from "@futsal/core";
import { useEffect } from "react";
import { call } from "@/api";
import { useUser } from "@/auth";
import { notifier } from "./notifier";
import { useNotificationPermission } from "./permission";

async function storePushToken() {
  const token = await notifier?.getDevicePushTokenAsync();
  if (token) await call(accountApi.update, { body: { push_token: token.data } });
}

export function useStoredPushToken() {
  const userId = useUser()?.id;
  const isAllowed = useNotificationPermission() === "granted";
  useEffect(() => {
    // An Android build without a push service has no token. The next start tries again.
    if (userId && isAllowed) storePushToken().catch(() => undefined);
  }, [userId, isAllowed]);
}
