import {
  canMove,
  type DayGrid,
  type FreeSlot,
  gameTimeLabel,
  lengthInHours,
  listingDateOf,
  nepalHourOf,
  type Slot,
} from "@futsal/core";
import { useState } from "react";
import { EmptyCard, goBack, ScreenScroll, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { SlotBoard, SlotCell } from "@/venues";
import { freeSlotOn, vacated } from "../../free-hours";
import { MoveSheet } from "./move-sheet";
import { type Plan, PlanScreen } from "./plan-screen";

function MovePicker({ booking, venue }: Plan) {
  const [target, setTarget] = useState<FreeSlot>();
  const now = useServerNow();

  function renderCell(slot: Slot, court: DayGrid["courts"][number]) {
    const isCurrent = court.id === booking.court_id && slot.starts_at === booking.starts_at;
    const fit = freeSlotOn(vacated(court, booking), slot.starts_at, lengthInHours(booking));
    const obstacle = slot.state === "free" ? "tooShort" : slot.state;
    return (
      <SlotCell
        slot={{ ...slot, ...fit }}
        courtName={court.name}
        state={isCurrent ? "yours" : fit ? "free" : obstacle}
        onPress={isCurrent ? undefined : () => setTarget(fit)}
      />
    );
  }

  if (!target && !canMove(booking, now)) {
    return (
      <ScreenScroll>
        <EmptyCard
          icon="lock-closed-outline"
          title="This booking can't be moved"
          message="A confirmed booking with no public match can be moved while its full refund applies."
          action={{ label: "Go back", onPress: goBack }}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <Text variant="small" tone="muted" className="px-5">
        Now {gameTimeLabel(booking)}. Tap a new start.
      </Text>
      <SlotBoard
        venue={venue}
        date={listingDateOf(venue.open_hours, booking.starts_at)}
        hour={nepalHourOf(booking.starts_at)}
        renderCell={renderCell}
      />
      {target && (
        <MoveSheet booking={booking} target={target} onClose={() => setTarget(undefined)} />
      )}
    </>
  );
}

type MoveScreenProps = { id: string };

export function MoveScreen({ id }: MoveScreenProps) {
  return (
    <PlanScreen title="Move booking" bookingId={id}>
      {(plan) => <MovePicker {...plan} />}
    </PlanScreen>
  );
}
