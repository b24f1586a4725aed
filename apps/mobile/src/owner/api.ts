import {
  type Booking,
  type BookingDetail,
  bookingsApi,
  courtsApi,
  type NepalDate,
  nepalDateOf,
  netPaid,
  type NewBlock,
  type NewCourt,
  type NewVenue,
  type NewWalkIn,
  ownerApi,
  venuesApi,
} from "@futsal/core";
import { call, callOnce, keptOffline, pagesFor, queryFor, refresh } from "@/api";
import { showBooking } from "@/bookings";
import { serverNow } from "@/lib/clock";

export const myVenuesQuery = { ...pagesFor(venuesApi.mine), ...keptOffline };

export const dashboardQuery = (id: string, date: NepalDate) => ({
  ...queryFor(ownerApi.dashboard, { params: { id }, query: { date } }),
  // Only today's, since a few weeks of busy days would fill the device's cache.
  ...(date === nepalDateOf(serverNow()) && keptOffline),
});

export const refreshDashboard = () => refresh(ownerApi.dashboard);

const refreshVenue = (id: string) =>
  Promise.all([
    refresh(venuesApi.mine),
    refresh(venuesApi.get, { params: { id } }),
    refreshDashboard(),
  ]);

export async function saveVenue(id: string | undefined, body: NewVenue) {
  const venue = await (id
    ? call(venuesApi.update, { params: { id }, body })
    : callOnce(venuesApi.create, { body }));
  await refreshVenue(venue.id);
  return venue;
}

export async function saveCourt(venueId: string, id: string | undefined, body: NewCourt) {
  await (id
    ? call(courtsApi.update, { params: { id }, body })
    : callOnce(courtsApi.create, { params: { id: venueId }, body }));
  await refreshVenue(venueId);
}

const refreshBlocks = () => Promise.all([refresh(courtsApi.blocks), refreshDashboard()]);

export const addBlock = (courtId: string, body: NewBlock, occasion: string) =>
  callOnce(courtsApi.block, { params: { id: courtId }, body, occasion }).then(refreshBlocks);

export const removeBlock = (id: string) =>
  call(courtsApi.unblock, { params: { id } }).then(refreshBlocks);

async function showChanged(booking: BookingDetail) {
  showBooking(booking);
  await refreshDashboard();
}

export const enterWalkIn = (body: NewWalkIn, occasion: string) =>
  callOnce(bookingsApi.enterWalkIn, { body, occasion }).then(showChanged);

export const recordCash = (id: string, amount_npr: number, occasion: string) =>
  callOnce(bookingsApi.pay, {
    params: { id },
    body: { method: "cash", amount_npr },
    occasion,
  }).then(showChanged);

export type CounterStep = "confirm" | "markNoShow" | "markCashReturned";

export const takeStep = (step: CounterStep, id: string) =>
  callOnce(bookingsApi[step], { params: { id } }).then(showChanged);

export async function cancelWithFullRefunds(bookings: Booking[]) {
  for (const booking of bookings) {
    const body = { expected_refund_npr: netPaid(booking) };
    await callOnce(bookingsApi.cancel, { params: { id: booking.id }, body });
  }
}

export const declineUnpaid = (id: string) =>
  callOnce(bookingsApi.cancel, { params: { id }, body: { expected_refund_npr: 0 } }).then(
    showChanged,
  );
