import { BOOKING_HORIZON_DAYS, hoursLabel, inNepal, type Instant } from "@futsal/core";
import { useState } from "react";
import { View } from "react-native";
import {
  Button,
  EmptyCard,
  goBack,
  Notice,
  RowGroup,
  ScreenScroll,
  SkeletonList,
  Text,
} from "@/components/ui";
import { useComingWeeks, useWeeklyOrders } from "../../weeks";
import { PurchaseNotices } from "../list/purchase-notices";
import { type Plan, PlanScreen } from "./plan-screen";
import { WeekRow } from "./week-row";
import { WeeksCheckout } from "./weeks-checkout";

function WeekPicker({ booking, venue }: Plan) {
  const { weeks, isLoading } = useComingWeeks(booking, venue);
  const { outcomes, book, busy, result } = useWeeklyOrders(venue.id);
  const [skipped, setSkipped] = useState<Record<Instant, boolean>>({});
  const isChoosing = !busy && !result;

  if (isLoading) return <SkeletonList count={4} className="h-14" />;
  if (weeks.length === 0) {
    return (
      <EmptyCard
        icon="calendar-outline"
        title="Next week isn't on sale yet"
        message={`Courts can be booked at most ${BOOKING_HORIZON_DAYS} days ahead. Come back nearer the time.`}
      />
    );
  }

  const offers = weeks.flatMap(({ offer, wanted }) =>
    offer && !skipped[wanted.starts_at] ? [offer] : [],
  );
  return (
    <>
      <RowGroup title="Coming weeks">
        {weeks.map((week) => {
          const start = week.wanted.starts_at;
          const toggle = () => setSkipped({ ...skipped, [start]: !skipped[start] });
          return (
            <WeekRow
              key={start}
              week={week}
              outcome={outcomes[start]}
              ticked={!skipped[start]}
              onToggle={isChoosing ? toggle : undefined}
            />
          );
        })}
      </RowGroup>
      {isChoosing && <WeeksCheckout venue={venue} offers={offers} onConfirm={book} />}
      {busy && <PurchaseNotices />}
      {result && (
        <>
          <Notice
            tone={result.complete ? "success" : "warning"}
            message={`${result.summary}. ${result.complete ? "Each has its own ticket." : "The rest are not paid for; see why above."}`}
          />
          <Button label="Done" onPress={goBack} />
        </>
      )}
    </>
  );
}

type RepeatScreenProps = { id: string };

export function RepeatScreen({ id }: RepeatScreenProps) {
  return (
    <PlanScreen title="Repeat weekly" bookingId={id}>
      {({ booking, venue }) => (
        <ScreenScroll>
          <View>
            <Text variant="heading">
              {inNepal(booking.starts_at).format("dddd")}s, {hoursLabel(booking)}
            </Text>
            <Text variant="small" tone="muted">
              {venue.name} · {booking.court_name}
            </Text>
          </View>
          <WeekPicker booking={booking} venue={venue} />
        </ScreenScroll>
      )}
    </PlanScreen>
  );
}
