import { listSizeUrl } from "@futsal/core";
import { router } from "expo-router";
import { Pressable } from "react-native";
import { absoluteUrl } from "@/api";
import { Avatar, IconButton } from "@/components/ui";
import { useUser } from "../session";

export function ProfileButton() {
  const user = useUser();
  if (!user)
    return (
      <IconButton
        icon="person-outline"
        label="Account"
        onPress={() => router.navigate("/sign-in")}
      />
    );
  return (
    <Pressable
      role="button"
      aria-label="Profile"
      onPress={() => router.navigate("/profile")}
      className="rounded-full active:opacity-60"
    >
      <Avatar
        name={user.display_name}
        uri={user.avatar_url && absoluteUrl(listSizeUrl(user.avatar_url))}
      />
    </Pressable>
  );
}
