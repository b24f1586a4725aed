import { listSizeUrl, type Person } from "@futsal/core";
import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";
import { absoluteUrl } from "@/api/server-url";

type AvatarProps = { name: string; uri?: string | null; size?: number };

function initialsOf(name: string) {
  // Two Devanagari initials would join up and read as a word.
  const count = /[\u0900-\u097f]/.test(name) ? 1 : 2;
  const words = name.trim().split(/\s+/).slice(0, count);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

/** A person's photo, over their initials until it loads. */
export function Avatar({ name, uri, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center overflow-hidden rounded-full bg-purple-100"
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: size * 0.36 }}
        className="font-bold text-purple-500"
      >
        {initialsOf(name)}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

type PersonAvatarProps = { person: Pick<Person, "display_name" | "avatar_url">; size?: number };

export function PersonAvatar({ person: { display_name, avatar_url }, size }: PersonAvatarProps) {
  const uri = avatar_url && absoluteUrl(listSizeUrl(avatar_url));
  return <Avatar name={display_name} uri={uri} size={size} />;
}
