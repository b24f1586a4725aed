import {
  clockLabel,
  isStanding,
  nepalDateOf,
  relativeDateLabel,
  type TimelineEntry,
} from "@futsal/core";
import { View } from "react-native";
import { Card, Icon, type IconName, Section, Text, type Tone } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import type { KnownBooking } from "../../api";

type Step = { label: string; icon: IconName; tone: Tone };

const STEPS: Record<TimelineEntry["event"] | "kick_off", Step> = {
  pending: { label: "Slot held", icon: "time", tone: "action" },
  confirmed: { label: "Confirmed", icon: "checkmark-circle", tone: "success" },
  moved: { label: "Moved", icon: "arrow-forward-circle", tone: "action" },
  cancelled: { label: "Cancelled", icon: "close-circle", tone: "danger" },
  completed: { label: "Completed", icon: "checkmark-done-circle", tone: "success" },
  no_show: { label: "No-show", icon: "alert-circle", tone: "danger" },
  kick_off: { label: "Kick-off", icon: "football-outline", tone: "muted" },
};

type BookingTimelineProps = { booking: KnownBooking };

export function BookingTimeline({ booking }: BookingTimelineProps) {
  const now = useServerNow();
  if (!booking.timeline) return null;
  const isAhead = isStanding(booking) && now < booking.starts_at;
  const kickOff = { event: "kick_off", at: booking.starts_at } as const;
  const entries = isAhead ? [...booking.timeline, kickOff] : booking.timeline;
  return (
    <Section title="Timeline">
      <Card role="list" aria-label="Timeline">
        {entries.map(({ event, at }, index) => {
          const { label, icon, tone } = STEPS[event];
          const isLast = index === entries.length - 1;
          return (
            <View key={index} role="listitem" accessible className="flex-row gap-3">
              <View className="items-center">
                <Icon name={icon} size={22} tone={tone} />
                {!isLast && <View className="my-0.5 w-0.5 flex-1 bg-line" />}
              </View>
              <View
                className={`flex-1 flex-row flex-wrap items-center justify-between gap-x-3 ${isLast ? "" : "pb-5"}`}
              >
                <Text weight="semibold">{label}</Text>
                <Text variant="small" tone="muted">
                  {relativeDateLabel(nepalDateOf(at), now)}, {clockLabel(at)}
                </Text>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
