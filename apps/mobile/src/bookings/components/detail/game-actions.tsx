import { type Booking, canMove, links } from "@futsal/core";
import { router } from "expo-router";
import { Row, RowGroup } from "@/components/ui";
import { useServerNow } from "@/lib/clock";

type GameActionsProps = { booking: Booking };

export function GameActions({ booking }: GameActionsProps) {
  const { id, match_id, venue_id, status } = booking;
  const now = useServerNow();
  return (
    <RowGroup title="This game">
      {match_id && (
        <Row
          icon="people-outline"
          label="Open the public match"
          onPress={() => router.push(links.match(match_id))}
        />
      )}
      {!match_id && status === "confirmed" && now < booking.starts_at && (
        <Row
          icon="people-outline"
          label="Make public match"
          detail="Others join and pay a share"
          onPress={() => router.push(`/matches/new?booking_id=${id}`)}
        />
      )}
      {canMove(booking, now) && (
        <Row
          icon="swap-horizontal"
          label="Move booking"
          detail="Another hour or court here"
          onPress={() => router.push(`${links.booking(id)}/move`)}
        />
      )}
      {status !== "cancelled" && !booking.expires_at && (
        <Row
          icon="repeat"
          label="Repeat weekly"
          detail="This slot in the coming weeks"
          onPress={() => router.push(`${links.booking(id)}/repeat`)}
        />
      )}
      <Row
        icon="chatbubble-outline"
        label="Message owner"
        onPress={() => router.push(links.chatWithOwner(venue_id))}
      />
      <Row
        icon="location-outline"
        label="See the venue"
        onPress={() => router.push(links.venue(venue_id))}
      />
    </RowGroup>
  );
}
