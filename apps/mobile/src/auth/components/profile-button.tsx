import { router } from "expo-router";
import { Pressable } from "react-native";
import { IconButton, PersonAvatar } from "@/components/ui";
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
      <PersonAvatar person={user} />
    </Pressable>
  );
}
