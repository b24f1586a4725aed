import { type BookingDetail, gameTimeLabel, links } from "@futsal/core";
import { router } from "expo-router";
import { Linking, View } from "react-native";
import {
  BookingMoney,
  BookingStatusBadge,
  BookingTimeline,
  CancelBooking,
  useBooking,
} from "@/bookings";
import { Avatar, Button, Card, DetailScreen, QueryView, Text } from "@/components/ui";
import { toast } from "@/lib/toast";
import { bookerLabel } from "../../labels";
import { CounterActions, NoShowButton } from "./counter-actions";

type CounterScreenProps = { id: string };

/** A booking as its venue's owner sees it. */
export function CounterScreen({ id }: CounterScreenProps) {
  const query = useBooking(id);
  return (
    <DetailScreen
      title="Booking"
      subtitle={query.data?.venue_name}
      onRefresh={query.refetch}
      offline={{ message: "Changes need a connection.", updatedAt: query.dataUpdatedAt }}
    >
      <QueryView query={query}>
        {(booking) => (
          <>
            <BookerCard booking={booking} />
            <CounterActions booking={booking} />
            <BookingMoney booking={booking} />
            <BookingTimeline booking={booking} />
            <NoShowButton booking={booking} />
            <CancelBooking booking={booking} by="owner" />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}

const dial = (phone: string) =>
  Linking.openURL(`tel:${phone}`).catch(() => toast.error("This device cannot make calls"));

function BookerCard({ booking }: { booking: BookingDetail }) {
  const name = bookerLabel(booking.player_name ?? booking.walk_in_name);
  const { walk_in_phone: phone, player_id, venue_id } = booking;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="small" tone="muted">
            {booking.source === "offline" ? "Entered at the counter" : "Booked in the app"}
          </Text>
        </View>
      </View>
      <View>
        <Text variant="heading">{gameTimeLabel(booking)}</Text>
        <Text tone="muted">{booking.court_name}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
        <View>
          <Text variant="overline" tone="muted">
            Ticket code
          </Text>
          <Text variant="title" tone="action" selectable>
            {booking.code}
          </Text>
        </View>
        <BookingStatusBadge booking={booking} />
      </View>
      {player_id && booking.player_name && (
        <Button
          size="small"
          variant="secondary"
          icon="chatbubble-outline"
          label="Message player"
          onPress={() => router.push(`${links.chatWithUser(player_id)}&venue_id=${venue_id}`)}
        />
      )}
      {phone && (
        <Button
          size="small"
          variant="secondary"
          icon="call"
          label={`Call ${phone}`}
          onPress={() => dial(phone)}
        />
      )}
    </Card>
  );
}
