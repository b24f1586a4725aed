import { Platform } from "react-native";

function findOrigin() {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "");
  if (Platform.OS === "web") return configured || window.location.origin;
  if (__DEV__) return configured || "http://localhost:3333";
  if (configured?.startsWith("https://")) return configured;
  throw new Error("A release build needs EXPO_PUBLIC_API_URL to be an https:// address");
}

const origin = findOrigin();

/** Gives a path on the server its origin. Whole addresses, such as a picked file's, stay as they are. */
export const absoluteUrl = (path: string) => (path.startsWith("/") ? origin + path : path);
