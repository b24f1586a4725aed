import { isStanding } from "@futsal/core";
import { useDeferredValue } from "react";
import { SignedInOnly } from "@/auth";
import { DetailScreen, FadeDown, QueryView, SkeletonList } from "@/components/ui";
import { NEEDS_CONNECTION } from "@/payments";
import { type KnownBooking, listedBooking } from "../../api";
import { useBooking } from "../../hooks";
import { BookingMoney } from "./booking-money";
import { BookingTimeline } from "./booking-timeline";
import { CancelBooking } from "./cancel-booking";
import { GameActions } from "./game-actions";
import { HoldCard } from "./hold-card";
import { PayInApp } from "./pay-in-app";
import { StatusNotice } from "./status-notice";
import { Ticket } from "./ticket";

function BookingParts({ booking }: { booking: KnownBooking }) {
  const heldUntil = booking.status === "pending" ? booking.expires_at : null;
  // The ticket is what the player is waiting for, so it is drawn first.
  const isTicketShown = useDeferredValue(true, false);
  return (
    <FadeDown className="gap-5">
      {heldUntil ? (
        <HoldCard booking={booking} until={heldUntil} />
      ) : (
        <StatusNotice booking={booking} />
      )}
      <Ticket booking={booking} admits={isStanding(booking) && !heldUntil} />
      {isTicketShown && (
        <>
          <BookingMoney booking={booking}>
            {!heldUntil && <PayInApp booking={booking} />}
          </BookingMoney>
          <GameActions booking={booking} />
          <BookingTimeline booking={booking} />
          <CancelBooking booking={booking} by="player" />
        </>
      )}
    </FadeDown>
  );
}

type BookingScreenProps = { id: string };

export function BookingScreen({ id }: BookingScreenProps) {
  const { data, error, isFetching, refetch } = useBooking(id);
  const booking = data ?? listedBooking(id);
  return (
    <DetailScreen title="Booking" offline={{ message: NEEDS_CONNECTION }} onRefresh={refetch}>
      <SignedInOnly reason="see this booking">
        <QueryView
          query={{ data: booking, error, isFetching, refetch }}
          skeleton={<SkeletonList count={3} className="h-48" />}
        >
          {(known) => <BookingParts booking={known} />}
        </QueryView>
      </SignedInOnly>
    </DetailScreen>
  );
}
