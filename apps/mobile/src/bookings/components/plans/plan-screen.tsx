import type { Booking, Venue } from "@futsal/core";
import type { ReactNode } from "react";
import { SignedInOnly } from "@/auth";
import { DetailScreen, QueryView } from "@/components/ui";
import { NEEDS_CONNECTION } from "@/payments";
import { useVenue } from "@/venues";
import { useBooking } from "../../hooks";

export type Plan = { booking: Booking; venue: Venue };
type Body = { children: (plan: Plan) => ReactNode };

function WithVenue({ booking, children }: Body & { booking: Booking }) {
  return (
    <QueryView query={useVenue(booking.venue_id)} className="p-5">
      {(venue) => children({ booking, venue })}
    </QueryView>
  );
}

function WithBooking({ id, children }: Body & { id: string }) {
  return (
    <QueryView query={useBooking(id)} className="p-5">
      {(booking) => <WithVenue booking={booking}>{children}</WithVenue>}
    </QueryView>
  );
}

type PlanScreenProps = Body & { title: string; bookingId: string };

/** A screen that makes new plans from a booking, once that and its venue have loaded. */
export function PlanScreen({ title, bookingId, children }: PlanScreenProps) {
  return (
    <DetailScreen title={title} scroll={false} offline={{ message: NEEDS_CONNECTION }}>
      <SignedInOnly reason="see this booking">
        <WithBooking id={bookingId}>{children}</WithBooking>
      </SignedInOnly>
    </DetailScreen>
  );
}
