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
import { Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { openCheckout } from "@/venues";

const dayOf = (slot: FreeSlot, now: Instant) => relativeDateLabel(nepalDateOf(slot.starts_at), now);

type FreeTimesProps = { venue: VenueCard };

/** The foot of a card, with a tag in the card's top corner for the day that the times start on. */
export function FreeTimes({ venue }: FreeTimesProps) {
  const now = useServerNow();
  // A list from the device may be older than its first times.
  const slots = venue.free_slots.filter((slot) => slot.starts_at > now);
  const [first] = slots;
  if (!first) {
    return (
      <Text variant="small" tone="muted" className="px-3 py-3">
        Open the venue to see its hours
      </Text>
    );
  }

  const day = dayOf(first, now);
  return (
    <>
      <View className="pointer-events-none absolute left-3 top-3 rounded-full bg-ground px-2.5 py-0.5">
        <Text variant="caption" weight="bold">
          {first.hours > 1 ? `${day} · ${countLabel(first.hours, "hour")}` : day}
        </Text>
      </View>
      <View className="flex-row p-1">
        {slots.map((slot) => (
          <Pressable
            key={slot.starts_at}
            role="button"
            aria-label={`Book ${dayOf(slot, now)} ${hourLabel(slot.starts_at)}, ${nprLabel(slot.price_npr)}`}
            onPress={() => openCheckout(venue, slot)}
            className="p-1 active:opacity-60"
            style={{ width: `${100 / FREE_SLOTS_PER_CARD}%` }}
          >
            <View className="min-h-12 grow items-center justify-center rounded-[10px] border border-purple-100 bg-action-soft">
              <Text weight="bold" tone="action" className="text-center">
                {dayOf(slot, now) !== day && inNepal(slot.starts_at).format("ddd ")}
                {hourLabel(slot.starts_at)}
              </Text>
              <Text variant="caption" tone="muted" className="-mt-0.5 text-center">
                {nprLabel(slot.price_npr)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </>
  );
}
