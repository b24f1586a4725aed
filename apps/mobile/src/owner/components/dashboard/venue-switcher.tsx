import type { Venue } from "@futsal/core";
import { router } from "expo-router";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Button, Icon, OptionCard, Sheet, Text } from "@/components/ui";
import { chooseVenue } from "../../hooks";
import { managePaths } from "../../paths";

const whereabouts = (venue: Venue) => (venue.active ? venue.area : `Not listed · ${venue.area}`);

type VenueSwitcherProps = { venue: Venue; venues: Venue[] };

export function VenueSwitcher({ venue, venues }: VenueSwitcherProps) {
  const [open, setOpen] = useState(false);
  const closeThen = (act: () => void) => () => {
    setOpen(false);
    act();
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${venue.name}, switch venue`}
        onPress={() => setOpen(true)}
        className="min-h-11 active:opacity-70"
      >
        <View className="flex-row items-center gap-1.5">
          <Text variant="heading" numberOfLines={1} className="shrink">
            {venue.name}
          </Text>
          <Icon name="chevron-down" size={16} tone="action" />
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {whereabouts(venue)}
        </Text>
      </Pressable>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Your venues"
        footer={
          <Button
            variant="secondary"
            icon="add"
            label="Add a venue"
            onPress={closeThen(() => router.push(managePaths.newVenue))}
          />
        }
      >
        <View role="radiogroup" className="gap-2">
          {venues.map((each) => (
            <OptionCard
              key={each.id}
              label={each.name}
              detail={whereabouts(each)}
              selected={each.id === venue.id}
              onPress={closeThen(() => chooseVenue(each.id))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
