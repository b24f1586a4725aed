import type { Author, Instant } from "@futsal/core";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { PersonAvatar, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { openPerson } from "../navigation";
import { ageLabel } from "../text";

type BylineProps = {
  author: Author;
  /** Missing until the server has it. */
  writtenAt?: Instant;
  area?: string | null;
  avatarSize?: number;
  /** Stands at the end of the line. */
  children?: ReactNode;
};

export function Byline({ author, writtenAt, area, avatarSize = 40, children }: BylineProps) {
  const { id, display_name } = author;
  const now = useServerNow();
  return (
    <View className="flex-row items-center justify-between">
      <Pressable
        role={id ? "link" : undefined}
        disabled={!id}
        onPress={() => id && openPerson(id)}
        className="min-h-11 shrink flex-row items-center gap-3 active:opacity-60"
      >
        <PersonAvatar person={author} size={avatarSize} />
        <View className="shrink">
          <Text weight="bold" tone={id ? "ink" : "muted"} numberOfLines={1}>
            {display_name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {ageLabel(writtenAt ?? now, now)}
            {area ? ` · ${area}` : ""}
          </Text>
        </View>
      </Pressable>
      <View className="-mr-2.5">{children}</View>
    </View>
  );
}
