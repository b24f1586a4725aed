import type { Instant } from "@futsal/core";
import { View } from "react-native";
import { Card, LiveDot, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import type { KnownBooking } from "../../api";
import { chargeUnderWay, lastCharge } from "../../charges";
import { countdownLabel } from "../../labels";
import { PayInApp } from "./pay-in-app";

const STAGES = {
  failed: {
    title: "Payment failed",
    advice: "You were not charged. The slot is yours while the clock runs.",
  },
  waiting: {
    title: "Waiting for your payment",
    advice: "The booking confirms by itself once the money arrives.",
  },
  unpaid: { title: "Not paid yet", advice: "Pay while the clock runs to keep the slot." },
  ended: { title: "The hold has ended", advice: "Any money that arrives now is refunded in full." },
};

function stageOf(booking: KnownBooking, until: Instant, now: Instant) {
  if (now >= until) return STAGES.ended;
  if (chargeUnderWay(booking, now)) return STAGES.waiting;
  return lastCharge(booking)?.status === "failed" ? STAGES.failed : STAGES.unpaid;
}

type HoldCardProps = { booking: KnownBooking; until: Instant };

export function HoldCard({ booking, until }: HoldCardProps) {
  const now = useServerNow(1000);
  const { title, advice } = stageOf(booking, until, now);
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text role="alert" variant="heading" className="flex-1">
            {title}
          </Text>
          <LiveDot />
          <Text
            role="timer"
            variant="heading"
            tone="danger"
            style={{ fontVariant: ["tabular-nums"] }}
          >
            {countdownLabel(now, until)}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {advice}
        </Text>
      </View>
      {now < until && <PayInApp booking={booking} />}
    </Card>
  );
}
