import {
  alertsApi,
  countLabel,
  dateLabel,
  type DayGrid,
  hourLabel,
  type Instant,
  type SlotAlert,
} from "@futsal/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { call, errorMessage, queryClient } from "@/api";
import { useUser, withSignIn } from "@/auth";
import { Button, Chip, FieldError, Sheet, Text } from "@/components/ui";
import { askToNotify } from "@/notifications";
import { alertsQuery } from "../../api";

/** The hours at which no court is free, and a cancellation could change that. */
function soldOutHours({ courts }: DayGrid) {
  const slots = courts.flatMap((court) => court.slots);
  const hoursThatAre = (wanted: string) =>
    new Set(slots.filter(({ state }) => state === wanted).map(({ starts_at }) => starts_at));
  const free = hoursThatAre("free");
  return [...hoursThatAre("booked")].filter((hour) => !free.has(hour)).sort();
}

type HourChipProps = {
  venueId: string;
  hour: Instant;
  alert?: SlotAlert;
  onError: (message?: string) => void;
};

function HourChip({ venueId, hour, alert, onError }: HourChipProps) {
  const toggle = useMutation({
    async mutationFn(existing: SlotAlert | undefined) {
      if (existing) return call(alertsApi.remove, { params: { id: existing.id } });
      void askToNotify();
      return call(alertsApi.create, { params: { id: venueId }, body: { starts_at: hour } });
    },
    onMutate: () => onError(undefined),
    onError: (error) => onError(errorMessage(error)),
    onSuccess: () => queryClient.invalidateQueries(alertsQuery(venueId)),
  });
  const isOn = toggle.isPending ? !toggle.variables : alert !== undefined;
  return (
    <Chip
      label={hourLabel(hour)}
      icon={isOn ? "notifications" : "notifications-outline"}
      selected={isOn}
      onPress={() => toggle.isPending || toggle.mutate(alert)}
    />
  );
}

type FreedHourAlertsProps = { venueId: string; grid: DayGrid };

export function FreedHourAlerts({ venueId, grid }: FreedHourAlertsProps) {
  const role = useUser()?.role;
  const alerts = useQuery({ ...alertsQuery(venueId), enabled: role === "player" }).data;
  const [open, setOpen] = useState(false);
  const [error, setError] = useState<string>();
  const hours = soldOutHours(grid);
  if (role === "owner" || (hours.length === 0 && !open)) return null;

  const alertAt = (hour: Instant) => alerts?.find(({ starts_at }) => starts_at === hour);
  const watched = hours.filter(alertAt).length;
  const close = () => setOpen(false);
  return (
    <View className="border-t border-line py-1">
      <Button
        variant="ghost"
        size="small"
        icon={watched > 0 ? "notifications" : "notifications-outline"}
        label={
          watched > 0
            ? `Watching ${countLabel(watched, "booked hour")}`
            : "Tell me if an hour frees up"
        }
        onPress={() => withSignIn("be told when an hour frees up", () => setOpen(true))}
      />
      <Sheet
        open={open}
        onClose={close}
        title="Tell me if it frees up"
        subtitle={dateLabel(grid.date)}
        footer={<Button label="Done" onPress={close} />}
      >
        <Text tone="muted">
          Pick the hours that you want. If a court frees up, the alert takes you straight to
          checkout.
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {hours.map((hour) => (
            <HourChip
              key={hour}
              venueId={venueId}
              hour={hour}
              alert={alertAt(hour)}
              onError={setError}
            />
          ))}
        </View>
        <FieldError message={error} />
      </Sheet>
    </View>
  );
}
