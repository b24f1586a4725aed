import { Redirect, Tabs } from "expo-router";
import { useHasEntered, useOwnerLanding, useUser } from "@/auth";
import { useUnreadBadge } from "@/chat";
import { tabIcon, useTabBarOptions } from "@/components/ui";
import { restartFeed } from "@/feed";

const tab = (title: string, ...icon: Parameters<typeof tabIcon>) => ({
  title,
  tabBarIcon: tabIcon(...icon),
});

export default function TabsByRole() {
  const screenOptions = useTabBarOptions();
  const isOwner = useUser()?.role === "owner";
  const tabBarBadge = useUnreadBadge();
  useOwnerLanding();
  if (!useHasEntered()) return <Redirect href="/welcome" />;
  return (
    <Tabs screenOptions={screenOptions}>
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="dashboard" options={tab("Dashboard", "grid")} />
      </Tabs.Protected>
      <Tabs.Screen name="index" options={isOwner ? tab("Venues", "search") : tab("Home", "home")} />
      <Tabs.Protected guard={!isOwner}>
        <Tabs.Screen name="bookings" options={tab("Bookings", "ticket")} />
        <Tabs.Screen name="matches" options={tab("Matches", "football")} />
      </Tabs.Protected>
      <Tabs.Screen
        name="feed"
        options={tab("Feed", "people")}
        listeners={({ navigation }) => ({
          tabPress: () => navigation.isFocused() && restartFeed(),
        })}
      />
      <Tabs.Screen name="inbox" options={{ ...tab("Inbox", "chatbubbles"), tabBarBadge }} />
    </Tabs>
  );
}
