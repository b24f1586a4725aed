import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { connectionNow, onConnectionChange } from "@/lib/connection";
import { RequestError } from "./request-error";

onlineManager.setEventListener((setOnline) =>
  onConnectionChange((connection) => setOnline(connection === "online")),
);

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => listener.remove();
});

// After a timeout the user has waited long enough, and gets a Retry button.
const mayBeABlip = (error: Error) =>
  error instanceof RequestError && error.code === "unreachable" && connectionNow() !== "offline";

// With the default network mode, an offline screen would load for ever, and a payment tapped
// offline would be sent whenever the connection came back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && mayBeABlip(error),
    },
    mutations: { networkMode: "always" },
  },
});
