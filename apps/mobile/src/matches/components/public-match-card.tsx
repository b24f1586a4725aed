import {
  countLabel,
  hourLabel,
  lengthInHours,
  links,
  nepalDateOf,
  nprLabel,
  type PublicMatch,
  relativeDateLabel,
} from "@futsal/core";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { withSignIn } from "@/auth";
import { gameLabel } from "@/bookings";
import { Badge, Button, Card, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { useCanJoin } from "../hooks";
import { OWN_SPOT_LOOKS, roomLookOf, SKILL_LABELS } from "../labels";

type PublicMatchCardProps = {
  match: PublicMatch;
  /** Only shows the match, and leads nowhere. */
  still?: boolean;
};

export function PublicMatchCard({ match, still }: PublicMatchCardProps) {
  const now = useServerNow();
  const offersJoin = useCanJoin(match) && !still;
  const link = links.match(match.id);
  return (
    <Card flush role="group" aria-label={`Match at ${gameLabel(match)}`}>
      <Pressable
        role="link"
        disabled={still}
        onPress={() => router.push(link)}
        className="flex-row items-center gap-3 p-3 active:bg-sunken"
      >
        <View className="min-w-[84px] items-center justify-center self-stretch rounded-control bg-action-soft p-2">
          <Text variant="heading" tone="action">
            {hourLabel(match.starts_at)}
          </Text>
          <Text variant="caption" weight="semibold" tone="action">
            {relativeDateLabel(nepalDateOf(match.starts_at), now)}
          </Text>
        </View>
        <View className="flex-1">
          <Text weight="bold" numberOfLines={2}>
            {match.venue_name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {match.area}
          </Text>
          <Text variant="small" tone="muted">
            {SKILL_LABELS[match.skill]} · {countLabel(lengthInHours(match), "hour")}
          </Text>
        </View>
      </Pressable>
      <View className="min-h-[60px] flex-row items-center gap-2 border-t border-line px-3 py-1.5">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <Badge {...roomLookOf(match, now)} />
          <Text variant="small" weight="bold">
            {nprLabel(match.share_npr)} each
          </Text>
        </View>
        {match.my_spot && <Badge {...OWN_SPOT_LOOKS[match.my_spot]} />}
        {offersJoin && (
          <Button
            size="small"
            label="Join"
            className="min-w-[72px]"
            onPress={() => withSignIn("join this match", () => router.push(`${link}?join=1`))}
          />
        )}
      </View>
    </Card>
  );
}
