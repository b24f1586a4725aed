import { type NepalDate, scheduleDateOf, type Venue } from "@futsal/core";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ProfileButton } from "@/auth";
import {
  DateStepper,
  EmptyCard,
  IconButton,
  ListScreen,
  QueryView,
  ScreenScroll,
  Segments,
  SkeletonList,
} from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { useLiveDashboard, useMyVenues } from "../../hooks";
import { managePaths } from "../../paths";
import { ScheduleGrid } from "./schedule-grid";
import { TakingsStrip } from "./takings-strip";
import { VenueSwitcher } from "./venue-switcher";
import { WaitingList } from "./waiting-list";

export function DashboardScreen() {
  const { query, venues, chosen } = useMyVenues();
  if (chosen) return <VenueDashboard key={chosen.id} venue={chosen} venues={venues} />;
  return (
    <ListScreen title="Dashboard" actions={<ProfileButton />}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query}>
          {() => (
            <EmptyCard
              icon="storefront-outline"
              title="Put your venue on the map"
              message="Add its hours, courts and prices. Players can book as soon as it has a court."
              action={{
                label: "Create your venue",
                onPress: () => router.push(managePaths.newVenue),
              }}
            />
          )}
        </QueryView>
      </ScreenScroll>
    </ListScreen>
  );
}

type VenueDashboardProps = { venue: Venue; venues: Venue[] };

function VenueDashboard({ venue, venues }: VenueDashboardProps) {
  const today = scheduleDateOf(venue.open_hours, useServerNow());
  // Unset for today, so that a phone left on the counter moves on to the next day by itself.
  const [otherDate, setOtherDate] = useState<NepalDate>();
  const [view, setView] = useState<"schedule" | "pending">("schedule");
  const date = otherDate ?? today;
  const query = useLiveDashboard(venue.id, date);
  const waiting = query.data ? query.data.pending.length + query.data.cash_owed.length : 0;

  return (
    <ListScreen
      title={<VenueSwitcher venue={venue} venues={venues} />}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Manage venue"
            onPress={() => router.push(managePaths.venue(venue.id))}
          />
          <ProfileButton />
        </>
      }
      header={<TakingsStrip takings={query.data?.takings} />}
      offline={{
        message: "Entering a booking needs a connection.",
        updatedAt: query.dataUpdatedAt,
      }}
    >
      <View className="gap-2 px-5 pt-3">
        <Segments
          options={[
            { value: "schedule", label: "Schedule" },
            waiting > 0
              ? { value: "pending", label: `Pending (${waiting})`, icon: "alert-circle" }
              : { value: "pending", label: "Pending" },
          ]}
          value={view}
          onChange={setView}
        />
        {view === "schedule" && (
          <DateStepper
            value={date}
            onChange={(picked) => setOtherDate(picked === today ? undefined : picked)}
          />
        )}
      </View>
      <QueryView
        query={query}
        className="p-5"
        skeleton={<SkeletonList count={6} className="h-12" />}
      >
        {(dashboard) =>
          view === "schedule" ? (
            <ScheduleGrid venue={venue} dashboard={dashboard} />
          ) : (
            <WaitingList dashboard={dashboard} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </ListScreen>
  );
}
