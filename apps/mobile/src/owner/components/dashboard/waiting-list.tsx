import {
  type Dashboard,
  gameTimeLabel,
  links,
  nprLabel,
  type ScheduledBooking,
} from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, Card, ConfirmSheet, EmptyCard, Row, ScreenScroll, Section } from "@/components/ui";
import { toast } from "@/lib/toast";
import { declineUnpaid } from "../../api";
import { useCounterStep } from "../../hooks";
import { bookerLabel } from "../../labels";

type WaitingListProps = { dashboard: Dashboard; onRefresh: () => unknown };

export function WaitingList({ dashboard: { pending, cash_owed }, onRefresh }: WaitingListProps) {
  return (
    <ScreenScroll onRefresh={onRefresh}>
      {pending.length + cash_owed.length === 0 && (
        <EmptyCard
          icon="checkmark-done"
          title="Nothing is waiting"
          message="Bookings to be paid at the counter come here for you to confirm."
        />
      )}
      {pending.length > 0 && (
        <Section title="To confirm">
          {pending.map((booking) => (
            <ToConfirm key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      {cash_owed.length > 0 && (
        <Section title="Cash to hand back">
          {cash_owed.map((booking) => (
            <ToHandBack key={booking.id} booking={booking} amountNpr={booking.owed_npr} />
          ))}
        </Section>
      )}
    </ScreenScroll>
  );
}

type TaskProps = { booking: ScheduledBooking; amountNpr: number };

function TaskCard({ booking, amountNpr, children }: TaskProps & { children: ReactNode }) {
  const name = bookerLabel(booking.name);
  return (
    <Card flush role="group" aria-label={name}>
      <Row
        label={name}
        detail={`${gameTimeLabel(booking)}\n${booking.court_name} · ${nprLabel(amountNpr)}`}
        onPress={() => router.push(links.booking(booking.id))}
      />
      <View className="flex-row gap-2 px-4 pb-4 pt-1">{children}</View>
    </Card>
  );
}

function ToConfirm({ booking }: Pick<TaskProps, "booking">) {
  const [asking, setAsking] = useState(false);
  const confirm = useCounterStep("confirm", booking.id);
  const decline = useMutation({
    mutationFn: declineUnpaid,
    onSuccess: () => toast.success("Booking cancelled"),
  });
  return (
    <TaskCard booking={booking} amountNpr={booking.due_npr}>
      <Button
        size="small"
        variant="danger"
        label="Cancel"
        className="flex-1"
        onPress={() => setAsking(true)}
      />
      <Button
        size="small"
        label="Confirm"
        className="flex-1"
        busy={confirm.isPending}
        onPress={confirm.mutate}
      />
      <ConfirmSheet
        open={asking}
        destructive
        title="Cancel this booking?"
        message={`${bookerLabel(booking.name)} has paid nothing and will be told. The hours go back on sale.`}
        confirmLabel="Cancel booking"
        cancelLabel="Keep it"
        busy={decline.isPending}
        error={decline.error}
        onConfirm={() => decline.mutate(booking.id)}
        onClose={() => setAsking(false)}
      />
    </TaskCard>
  );
}

function ToHandBack(task: TaskProps) {
  const handBack = useCounterStep("markCashReturned", task.booking.id);
  return (
    <TaskCard {...task}>
      <Button
        size="small"
        variant="secondary"
        label="Mark as returned"
        className="flex-1"
        busy={handBack.isPending}
        onPress={handBack.mutate}
      />
    </TaskCard>
  );
}
