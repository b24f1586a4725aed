import { bookingsApi, courtsApi, type SentBody, venuesApi, WEEKDAYS } from "@futsal/core";
import type { TestClient } from "./client";
import { at, type TestServer } from "./server";

type VenueBody = SentBody<typeof venuesApi.create>;
type CourtBody = SentBody<typeof courtsApi.create>;
type BookingBody = SentBody<typeof bookingsApi.create>;

export const everyDay = (opens: string, closes: string): VenueBody["open_hours"] =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [opens, closes]]));

export const VENUE: VenueBody = {
  name: "Himal Arena",
  address: "Shankhamul Road, Kathmandu",
  area: "New Baneshwor",
  lat: 27.6885,
  lng: 85.335,
  open_hours: everyDay("06:00", "22:00"),
  deposit_pct: 30,
  allow_counter_payment: true,
  refund_policy: { full_refund_hours: 24, partial_refund_hours: 6, partial_pct: 50 },
};

export const addCourt = (owner: TestClient, venueId: string, court: Partial<CourtBody> = {}) =>
  owner.call(courtsApi.create, {
    params: { id: venueId },
    body: { name: "Court A", format: 5, price_npr: 2000, ...court },
  });

/** A new owner's venue with one court: NPR 2000 an hour, and so a deposit of 600. */
export async function openVenue(
  server: Pick<TestServer, "signUp">,
  changes: { venue?: Partial<VenueBody>; court?: Partial<CourtBody> } = {},
) {
  const owner = await server.signUp("owner");
  const venue = await owner.call(venuesApi.create, { body: { ...VENUE, ...changes.venue } });
  return { owner, venue, court: await addCourt(owner, venue.id, changes.court) };
}

/** 19:00 in two days, with the deposit. */
export const bookingBody = (court: { id: string }, changes: Partial<BookingBody> = {}) =>
  ({ court_id: court.id, starts_at: at(19, 2), pay: "deposit", ...changes }) satisfies BookingBody;

export const book = (player: TestClient, court: { id: string }, changes?: Partial<BookingBody>) =>
  player.call(bookingsApi.create, { body: bookingBody(court, changes) });
