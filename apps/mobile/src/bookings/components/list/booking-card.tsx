import {
  amountDue,
  type Booking,
  dateLabel,
  isStanding,
  links,
  nepalDateOf,
  netPaid,
  nprLabel,
} from "@futsal/core";
import { router } from "expo-router";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { whenLabel } from "../../labels";
import { BookingStatusBadge } from "../status-badge";

function moneyLabel(booking: Booking) {
  if (booking.status === "pending" && booking.expires_at) return "Pay now";
  if (isStanding(booking)) {
    const due = amountDue(booking);
    return due > 0 ? `${nprLabel(due)} due` : "Paid in full";
  }
  if (booking.refund_npr) return `${nprLabel(booking.refund_npr)} back`;
  return netPaid(booking) > 0 ? `${nprLabel(netPaid(booking))} paid` : "Nothing paid";
}

type BookingCardProps = { booking: Booking };

export function BookingCard({ booking }: BookingCardProps) {
  const now = useServerNow();
  const [, day, month] = dateLabel(nepalDateOf(booking.starts_at)).split(" ");
  const tone = isStanding(booking) ? "action" : "muted";
  return (
    <Card onPress={() => router.push(links.booking(booking.id))} className="flex-row gap-3.5">
      <View
        aria-hidden
        className={`min-w-14 items-center justify-center rounded-control ${isStanding(booking) ? "bg-action-soft" : "bg-sunken"}`}
      >
        <Text variant="title" tone={tone}>
          {day}
        </Text>
        <Text variant="overline" tone={tone}>
          {month}
        </Text>
      </View>
      <View className="flex-1">
        <Text weight="bold" numberOfLines={1}>
          {booking.venue_name}
        </Text>
        <Text variant="small" tone="muted">
          {whenLabel(booking, now)}
        </Text>
        <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-2">
          <BookingStatusBadge booking={booking} />
          <Text variant="small" weight="semibold">
            {moneyLabel(booking)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
