import {
  type CourtSchedule,
  type Dashboard,
  hourStartsIn,
  links,
  MAX_BOOKING_HOURS,
  nepalHourOf,
  periodOf,
  problemWithHours,
  scheduleDateOf,
  type ScheduleSlot,
  type Venue,
} from "@futsal/core";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { EmptyCard, ScreenScroll } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { CourtGrid } from "@/venues";
import { managePaths } from "../../paths";
import { NoCourts } from "../venue/venue-hub";
import { ScheduleCell } from "./schedule-cell";
import { type FreeRun, WalkInSheet } from "./walk-in-sheet";

function freeRunFrom({ starts_at }: ScheduleSlot, court: CourtSchedule): FreeRun {
  const prices: number[] = [];
  for (const hour of hourStartsIn(periodOf(starts_at, MAX_BOOKING_HOURS))) {
    const slot = court.slots.find((each) => each.starts_at === hour);
    if (!slot || slot.booking || slot.block) break;
    prices.push(slot.price_npr);
  }
  return { court, starts_at, prices };
}

type ScheduleGridProps = { venue: Venue; dashboard: Dashboard };

export function ScheduleGrid({ venue, dashboard: { date, courts } }: ScheduleGridProps) {
  const now = useServerNow();
  const [run, setRun] = useState<FreeRun>();

  function actionOn(slot: ScheduleSlot, court: CourtSchedule) {
    const { booking, block, starts_at } = slot;
    if (booking) return () => router.push(links.booking(booking.id));
    if (block) return () => router.push(managePaths.court(venue.id, court.id));
    if (problemWithHours(periodOf(starts_at, 1), venue.open_hours, now, "owner")) return undefined;
    return () => setRun(freeRunFrom(slot, court));
  }

  if (courts.length === 0) {
    return (
      <ScreenScroll>
        {venue.courts.some((court) => court.active) ? (
          <EmptyCard
            icon="moon-outline"
            title="Closed on this day"
            action={{
              label: "Change the hours",
              onPress: () => router.push(managePaths.editVenue(venue.id)),
            }}
          />
        ) : (
          <NoCourts venueId={venue.id} />
        )}
      </ScreenScroll>
    );
  }
  return (
    <View className="flex-1 pl-5 pr-4 pt-2.5">
      <CourtGrid
        key={date}
        courts={courts}
        openAtHour={date === scheduleDateOf(venue.open_hours, now) ? nepalHourOf(now) : 0}
        renderCell={(slot, court) => (
          <ScheduleCell slot={slot} courtName={court.name} onPress={actionOn(slot, court)} />
        )}
      />
      {run && <WalkInSheet run={run} onClose={() => setRun(undefined)} />}
    </View>
  );
}
