import { type Booking, links, nprLabel } from "@futsal/core";
import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { Ground, Icon, Pinstripes, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { type Offer, openCheckout } from "@/venues";
import { useComingGames, useUsualSlot } from "../../hooks";
import { whenLabel } from "../../labels";
import { periodWanted } from "../../orders";
import { BookingStatusBadge } from "../status-badge";
import { PurchaseNotices, useHasPurchaseNotices } from "./purchase-notices";

function NextGameRow({ game }: { game: Booking }) {
  const now = useServerNow();
  const needsAttention = game.status === "pending" || game.starts_at <= now;
  return (
    <Ground tone="dark" className="bg-night">
      <Pinstripes />
      <Pressable
        role="button"
        onPress={() => router.push(links.booking(game.id))}
        className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-70"
      >
        <Icon name="ticket" tone="action" />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" tone="action" numberOfLines={1}>
            Next game · {game.venue_name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="bold">{whenLabel(game, now)}</Text>
            {needsAttention && <BookingStatusBadge booking={game} />}
          </View>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Pressable>
    </Ground>
  );
}

function BookAgainRow({ venue, slot }: Offer) {
  const now = useServerNow();
  return (
    <Pressable
      role="button"
      onPress={() => openCheckout(venue, slot)}
      className="flex-row items-center gap-3 bg-action-soft px-4 py-2.5 active:opacity-70"
    >
      <Icon name="repeat" tone="action" />
      <View className="flex-1">
        <Text variant="caption" weight="semibold" tone="action" numberOfLines={1}>
          Book again · {venue.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="bold">{whenLabel(periodWanted(slot), now)}</Text>
          <Text variant="small" weight="bold" tone="action">
            {nprLabel(slot.price_npr)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

type NextGameProps = { className?: string };

/** Home's shortcuts for a regular: the next ticket, and the next free turn of the usual slot. */
export function NextGame({ className = "" }: NextGameProps) {
  const [game] = useComingGames();
  const usual = useUsualSlot();
  const hasNotices = useHasPurchaseNotices();
  if (!game && !usual && !hasNotices) return null;
  return (
    <View className={`gap-3 ${className}`}>
      {hasNotices && <PurchaseNotices />}
      {(game || usual) && (
        <View className="overflow-hidden rounded-control">
          {game && <NextGameRow game={game} />}
          {usual && <BookAgainRow {...usual} />}
        </View>
      )}
    </View>
  );
}
