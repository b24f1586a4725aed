import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

const throwsOnImport = Platform.OS === "android" && isRunningInExpoGo();

/** expo-notifications, where it works. */
export const notifier: typeof import("expo-notifications") | undefined = throwsOnImport
  ? undefined
  : // eslint-disable-next-line @typescript-eslint/no-require-imports
    require("expo-notifications");
