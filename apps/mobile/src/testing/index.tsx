import type { User } from "@futsal/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { bearer, queryClient } from "@/api";
import { useSession } from "@/auth/session";
import { setConnected } from "./network";

export { memorySocket } from "./memory-socket";
export { noAnswer, page, refusal, server } from "./server";

const PHONE = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

/** The app's providers, also for `renderHook`'s `wrapper`. */
export const InApp = ({ children }: PropsWithChildren) => (
  <SafeAreaProvider initialMetrics={PHONE}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    <Toast autoHide={false} />
  </SafeAreaProvider>
);

export const renderInApp = (element: ReactElement) => render(element, { wrapper: InApp });

export const setOnline = (online: boolean) => act(() => setConnected(online));

export const aUser = (differences: Partial<User> = {}): User => ({
  id: "00000000-0000-4000-8000-000000000001",
  role: "player",
  display_name: "Asha Gurung",
  avatar_url: null,
  phone: "+9779841234567",
  email: null,
  push_token: null,
  muted_notifications: [],
  deletion_requested_at: null,
  created_at: "2027-01-01T00:00:00.000Z",
  ...differences,
});

export function signInAs(differences: Partial<User> = {}) {
  const user = aUser(differences);
  void act(() => {
    bearer.setState({ token: user.id });
    useSession.setState({ user, hasEntered: true });
  });
  return user;
}
