import { type DayGrid, type NepalDate, openHoursOn, type Slot, type Venue } from "@futsal/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyCard, QueryView, SkeletonList } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { dateToShow } from "../../days";
import { useDayGrid, useLiveSlots } from "../../hooks";
import { CourtGrid } from "./court-grid";
import { DayStrip } from "./day-strip";

/** Most games are played after work. */
const EVENING_HOUR = 17;

type SlotBoardProps = {
  venue: Venue;
  /** The date and the hour of the day to open at. */
  date?: NepalDate;
  hour?: number;
  renderCell: (slot: Slot, court: DayGrid["courts"][number]) => ReactNode;
  renderFooter?: (grid: DayGrid) => ReactNode;
};

function whyEmpty(venue: Venue, { courts, date }: DayGrid) {
  if (courts.length === 0) return { title: "No courts yet", message: "Try another venue." };
  const wasOpen = openHoursOn(venue.open_hours, date).length > 0;
  return {
    title: wasOpen ? "No hours left today" : "Closed on this day",
    message: "Pick another day above.",
  };
}

/** A venue's days and the live grid of the chosen one. It fills its parent. */
export function SlotBoard({ venue, date, hour, renderCell, renderFooter }: SlotBoardProps) {
  const [wantedDate, setWantedDate] = useState(date);
  const shownDate = dateToShow(venue.open_hours, useServerNow(), wantedDate);
  const gridQuery = useDayGrid(venue.id, shownDate);
  const { bottom } = useSafeAreaInsets();
  useLiveSlots(venue.id);

  return (
    <View className="flex-1 gap-3 pt-3" style={{ paddingBottom: bottom }}>
      <DayStrip venue={venue} value={shownDate} onChange={setWantedDate} />
      <View className="flex-1 overflow-hidden px-5">
        <QueryView query={gridQuery} skeleton={<SkeletonList count={6} className="h-12" />}>
          {(grid) =>
            grid.courts.some(({ slots }) => slots.length > 0) ? (
              <>
                <CourtGrid
                  courts={grid.courts}
                  openAtHour={hour ?? EVENING_HOUR}
                  renderCell={renderCell}
                />
                {renderFooter?.(grid)}
              </>
            ) : (
              <EmptyCard icon="moon-outline" {...whyEmpty(venue, grid)} />
            )
          }
        </QueryView>
      </View>
    </View>
  );
}
