import { VENUE_SORTS, type VenueSort } from "@futsal/core";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Icon, OptionCard, Sheet, Spinner, Text } from "@/components/ui";
import type { Search } from "../api";
import { changeFilters, sortOf } from "../filters";
import { askForPosition } from "../position";

const ORDERS: Record<VenueSort, string> = {
  distance: "Nearest first",
  price: "Cheapest first",
  soonest: "Soonest first",
  name: "By name",
};

const orderLabel = (sort: VenueSort | undefined) => (sort ? ORDERS[sort] : "Best match first");

type SortHeadingProps = { search: Search; busy: boolean };

export function SortHeading({ search: { filters, here }, busy }: SortHeadingProps) {
  const [open, setOpen] = useState(false);
  const current = sortOf(filters, here);

  function sortBy(sort: VenueSort | undefined) {
    setOpen(false);
    changeFilters({ sort });
    if (sort === "distance" && !here) void askForPosition();
  }

  return (
    <View className="flex-row items-center justify-between">
      <Pressable
        role="button"
        aria-label={`Sort: ${orderLabel(current)}`}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
      >
        <Icon name="swap-vertical" size={15} tone="action" />
        <Text variant="overline" tone="action">
          {orderLabel(current)}
        </Text>
      </Pressable>
      {busy && <Spinner />}
      <Sheet open={open} title="Sort" onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="Sort" className="gap-2">
          {(filters.q ? [undefined, ...VENUE_SORTS] : VENUE_SORTS).map((sort) => (
            <OptionCard
              key={orderLabel(sort)}
              label={orderLabel(sort)}
              selected={sort === current}
              onPress={() => sortBy(sort)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
