import { hoursLabel, nepalDateOf, relativeDateLabel } from "@futsal/core";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button, Ground, Text } from "@/components/ui";
import { serverNow, useServerNow } from "@/lib/clock";
import { shareFile, shareText } from "@/lib/share";
import { palette } from "@/theme";
import type { KnownBooking } from "../../api";
import { calendarFile, teamMessage, ticketLink } from "../../ticket";
import { BookingStatusBadge } from "../status-badge";

const QR_SIZE = 116;

function Perforation() {
  return (
    <View className="-mx-2.5 flex-row items-center gap-2">
      <View className="h-5 w-5 rounded-full bg-pitch-dark" />
      {/* Phones dash a border only where it goes all the way round, so this shows a box's top. */}
      <View className="h-px flex-1 overflow-hidden">
        <View className="h-2 border border-dashed border-edge" />
      </View>
      <View className="h-5 w-5 rounded-full bg-pitch-dark" />
    </View>
  );
}

function Stub({ booking }: { booking: KnownBooking }) {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-5 pt-2">
      <View className="flex-1">
        <Text variant="overline" tone="muted">
          Booking code
        </Text>
        <Text variant="title" tone="action" selectable aria-label={[...booking.code].join(" ")}>
          {booking.code}
        </Text>
        <Text variant="small" tone="muted">
          Read it out, or show this at the counter.
        </Text>
      </View>
      <View accessible role="img" aria-label="QR code of this booking">
        <QRCode value={ticketLink(booking)} size={QR_SIZE} color={palette.night} ecl="L" />
      </View>
    </View>
  );
}

function Sharing({ booking }: { booking: KnownBooking }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        size="small"
        icon="share-social-outline"
        label="Share"
        aria-label="Share with the team"
        className="grow"
        onPress={() => shareText(teamMessage(booking))}
      />
      <Button
        variant="secondary"
        size="small"
        icon="calendar-outline"
        label="Add to calendar"
        className="grow"
        onPress={() => shareFile(calendarFile(booking, serverNow()))}
      />
    </View>
  );
}

type TicketProps = {
  booking: KnownBooking;
  /** Whether it gets the team onto the court. Otherwise it has no code to show. */
  admits: boolean;
};

export function Ticket({ booking, admits }: TicketProps) {
  const now = useServerNow();
  return (
    <View className="gap-3">
      <Ground
        tone="light"
        role="group"
        aria-label="Ticket"
        className="overflow-hidden rounded-card bg-ground"
      >
        <View className={`px-5 pt-4 ${admits ? "pb-2" : "pb-5"}`}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading" tone="action">
              {relativeDateLabel(nepalDateOf(booking.starts_at), now)}
            </Text>
            <BookingStatusBadge booking={booking} />
          </View>
          <Text variant="display">{hoursLabel(booking)}</Text>
          <Text variant="heading">{booking.venue_name}</Text>
          <Text variant="small" tone="muted">
            {booking.court_name} · {booking.venue_address}
          </Text>
        </View>
        {admits && (
          <>
            <Perforation />
            <Stub booking={booking} />
          </>
        )}
      </Ground>
      {admits && <Sharing booking={booking} />}
    </View>
  );
}
