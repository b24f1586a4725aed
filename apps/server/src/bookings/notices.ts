import { gameTimeLabel, links, type Role } from "@futsal/core";
import { notify } from "../notifications";
import type { Tx } from "../platform";
import type { BookingsContext, StoredBooking } from "./context";

const TITLES = {
  booking_confirmed: "Booking confirmed",
  booking_cancelled: "Booking cancelled",
  booking_moved: "Booking moved",
  new_pending_booking: "New booking to confirm",
};

export async function tellAbout(
  context: BookingsContext,
  tx: Tx,
  booking: StoredBooking,
  kind: keyof typeof TITLES,
  sides: Role[],
) {
  const payload = {
    title: TITLES[kind],
    body: `${booking.venue_name}, ${booking.court_name} · ${gameTimeLabel(booking)}`,
    link: links.booking(booking.id),
    booking_id: booking.id,
  };
  const users = sides.flatMap((side) => booking[`${side}_id`] ?? []);
  await notify(context, tx, ...users.map((to) => ({ to, kind, payload })));
}
