import {
  countLabel,
  FREE_SLOTS_PER_CARD,
  type FreeSlot,
  hourLabel,
  inNepal,
  type Instant,
  nepalDateOf,
  nprLabel,
  relativeDateLabel,
  type VenueCard,
} from "@futsal/core";
import { Pressable, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { openCheckout } from "@/venues";

const dayOf = (slot: FreeSlot, now: Instant) => relativeDateLabel(nepalDateOf(slot.starts_at), now);

/** A list from the device may be older than its first times. */
const slotsAhead = (venue: VenueCard, now: Instant) =>
  venue.free_slots.filter((slot) => slot.starts_at > now);

/** The day on which a card's times begin. */
export function DayTag({ venue }: { venue: VenueCard }) {
  const now = useServerNow();
  const [first] = slotsAhead(venue, now);
  if (!first) return null;
  return (
    <View className="mb-auto ml-3 mr-14 mt-3 flex-row items-center gap-1.5 self-start rounded-full bg-ground px-2.5 py-0.5">
      <View className="h-1.5 w-1.5 rounded-full bg-success" />
      <Text variant="caption" weight="bold">
        {dayOf(first, now)}
        {first.hours > 1 && ` · ${countLabel(first.hours, "hour")}`}
      </Text>
    </View>
  );
}

type FreeTimesProps = { venue: VenueCard; onMore: () => void };

export function FreeTimes({ venue, onMore }: FreeTimesProps) {
  const now = useServerNow();
  const slots = slotsAhead(venue, now);
  const [taggedDay] = slots.map((slot) => dayOf(slot, now));
  return (
    <View className="min-h-16 flex-row p-1">
      {slots.map((slot) => (
        <Pressable
          key={slot.starts_at}
          role="button"
          aria-label={`Book ${dayOf(slot, now)} ${hourLabel(slot.starts_at)}, ${nprLabel(slot.price_npr)}`}
          onPress={() => openCheckout(venue, slot)}
          className="p-1 active:opacity-60"
          style={{ width: `${100 / FREE_SLOTS_PER_CARD}%` }}
        >
          <View className="grow items-center justify-center rounded-[10px] border border-purple-100 bg-action-soft">
            <Text weight="bold" tone="action" className="text-center">
              {dayOf(slot, now) !== taggedDay && inNepal(slot.starts_at).format("ddd ")}
              {hourLabel(slot.starts_at)}
            </Text>
            <Text variant="caption" tone="muted" className="-mt-0.5 text-center">
              {nprLabel(slot.price_npr)}
            </Text>
          </View>
        </Pressable>
      ))}
      {slots.length < FREE_SLOTS_PER_CARD && (
        <Pressable
          role="button"
          onPress={onMore}
          className="flex-1 flex-row items-center justify-end gap-0.5 pr-2 active:opacity-60"
        >
          <Text variant="small" weight="semibold" tone="action" className="shrink">
            All times
          </Text>
          <Icon name="chevron-forward" size={14} tone="action" />
        </Pressable>
      )}
    </View>
  );
}
