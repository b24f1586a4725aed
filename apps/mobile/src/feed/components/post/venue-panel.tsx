import {
  type FreeSlot,
  hourLabel,
  nepalDateOf,
  nepalHourOf,
  nprLabel,
  relativeDateLabel,
} from "@futsal/core";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Ground, Icon, Pinstripes, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { openVenue } from "@/venues";
import type { NamedVenue } from "../../draft";

type VenuePanelProps = {
  venue: NamedVenue;
  slot?: FreeSlot;
  /** Stands beside the hour. */
  children?: ReactNode;
};

export function VenuePanel({ venue, slot, children }: VenuePanelProps) {
  const now = useServerNow();
  const browsed =
    slot && slot.starts_at > now
      ? { date: nepalDateOf(slot.starts_at), hour: nepalHourOf(slot.starts_at) }
      : {};
  return (
    <Ground tone="dark" className="overflow-hidden rounded-control bg-night">
      <Pinstripes />
      <Pressable
        role="link"
        onPress={() => openVenue(venue.id, browsed)}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-sunken"
      >
        <Icon name="football" size={24} tone="action" />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {venue.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {slot ? `${slot.court_name} · ${venue.area}` : venue.area}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Pressable>
      {slot && (
        <View className="flex-row items-center gap-3 border-t border-line px-3.5 py-2.5">
          <View className="flex-1">
            <Text weight="bold">
              {relativeDateLabel(nepalDateOf(slot.starts_at), now)}, {hourLabel(slot.starts_at)}
            </Text>
            <Text variant="small" tone="muted">
              {nprLabel(slot.price_npr)}
            </Text>
          </View>
          {children}
        </View>
      )}
    </Ground>
  );
}
