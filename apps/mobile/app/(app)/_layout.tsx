import { Stack } from "expo-router";
import { useLiveBookings } from "@/bookings";
import { useLiveChat } from "@/chat";
import { sheetRouteOptions } from "@/components/ui";
import { useLivePosts } from "@/feed";
import { useNotifications } from "@/notifications";

// Puts the tabs under a screen that a link opens, for Back to return to.
export const unstable_settings = { anchor: "(tabs)" };

export default function Screens() {
  useNotifications();
  useLiveChat();
  useLiveBookings();
  useLivePosts();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="checkout" options={sheetRouteOptions} />
    </Stack>
  );
}
