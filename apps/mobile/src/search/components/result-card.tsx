import { distanceLabel, nprLabel, type VenueCard } from "@futsal/core";
import { LinearGradient } from "expo-linear-gradient";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Card, Ground, Skeleton, Text } from "@/components/ui";
import { PictureView } from "@/images";
import { palette } from "@/theme";
import { openVenue } from "@/venues";
import { browsedIn, type Filters } from "../filters";
import { DayTag, FreeTimes } from "./free-times";
import { Heart } from "./heart";

/** Dark enough under the words for a white photo. */
const SHADE = ["transparent", palette.scrim, palette.night] as const;

function PitchDrawing() {
  return (
    <Svg viewBox="0 0 320 128" preserveAspectRatio="xMidYMid slice" style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={palette.purple[300]} strokeWidth={1.5}>
        <Path d="M14 14h292v100H14zM160 14v100M14 34a30 30 0 0 1 0 60M306 34a30 30 0 0 0 0 60" />
        <Circle cx={160} cy={64} r={22} />
      </G>
    </Svg>
  );
}

function Caption({ venue }: { venue: VenueCard }) {
  return (
    <Ground tone="dark" className="flex-row items-end gap-3 px-3 pb-2 pt-7">
      <LinearGradient colors={SHADE} locations={[0, 0.42, 1]} style={StyleSheet.absoluteFill} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {venue.name}
        </Text>
        <View className="flex-row">
          <Text variant="small" numberOfLines={1} className="shrink">
            {venue.area}
          </Text>
          {venue.distance_m !== null && (
            <Text variant="small" className="shrink-0">
              {` · ${distanceLabel(venue.distance_m)}`}
            </Text>
          )}
        </View>
      </View>
      <View className="items-end">
        <Text variant="caption">from</Text>
        <Text variant="small" weight="bold" tone="action">
          {nprLabel(venue.lowest_price_npr)}
        </Text>
      </View>
    </Ground>
  );
}

type ResultCardProps = { venue: VenueCard; filters: Filters };

export function ResultCard({ venue, filters }: ResultCardProps) {
  const open = () => openVenue(venue.id, browsedIn(filters));
  return (
    <Card flush role="group" aria-label={venue.name}>
      <Pressable
        role="link"
        onPress={open}
        className="min-h-[132px] justify-end bg-purple-500 active:opacity-80"
      >
        {venue.picture ? (
          <PictureView cover picture={venue.picture} className="absolute inset-0" />
        ) : (
          <PitchDrawing />
        )}
        <DayTag venue={venue} />
        <Caption venue={venue} />
      </Pressable>
      <FreeTimes venue={venue} onMore={open} />
      <Ground tone="dark" className="absolute right-2 top-2 rounded-full bg-scrim">
        <Heart id={venue.id} favourite={venue.favourite} />
      </Ground>
    </Card>
  );
}

export function ResultSkeletons({ count }: { count: number }) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, card) => (
        <Card key={card} flush>
          <Skeleton className="h-[132px]" />
          <View className="flex-row gap-2 p-2">
            {[1, 2, 3].map((time) => (
              <Skeleton key={time} className="h-12 flex-1 rounded-[10px]" />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}
