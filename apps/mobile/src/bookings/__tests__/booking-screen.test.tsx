import { bookingsApi, periodOf, plusHours, plusMinutes } from "@futsal/core";
import { renderHook, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import QRCode from "react-native-qrcode-svg";
import { syncClock } from "@/lib/clock";
import { InApp, memorySocket, page, refusal, renderInApp, server, signInAs } from "@/testing";
import { aBooking, aPayment, at, NOW } from "@/testing/examples";
import { BookingScreen, useLiveBookings } from "..";

const { id } = aBooking();
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function open(booking) {
  server.answer(bookingsApi.get, booking);
  renderInApp(<BookingScreen id={id} />);
  await screen.findByText("Himal Arena");
}

beforeEach(() => {
  syncClock(NOW);
  signInAs();
});

test("the ticket has the code, and a QR code of the booking's link", async () => {
  await open(aBooking());
  expect(screen.getByLabelText("U T R 7 H D")).toHaveTextContent("UTR7HD");
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QRCode).props.value).toMatch(
      new RegExp(`^http.*/bookings/${id}$`),
    ),
  );

  await press(/Make public match/);
  expect(router.push).toHaveBeenCalledWith(`/matches/new?booking_id=${id}`);
});

test.each([
  [2, "Waiting for your payment", 0],
  [4, "Not paid yet", 1],
])("after %i minutes without an answer, a hold says: %s", async (minutes, words, retries) => {
  syncClock(plusMinutes(NOW, minutes));
  const payments = [aPayment({ status: "initiated" })];
  await open(
    aBooking({ status: "pending", paid_npr: 0, expires_at: plusMinutes(NOW, 15), payments }),
  );

  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: "Try again" })).toHaveLength(retries);
  expect(screen.queryByText("UTR7HD")).toBeNull();
});

test("a refund that shrinks while the question is open is asked again", async () => {
  server.answer(bookingsApi.cancel, ({ body }) => {
    syncClock(plusHours(at(19), -10));
    if (body.expected_refund_npr !== 300)
      throw refusal(422, "terms_changed", "The refund is now NPR 300");
    const cancelled = aBooking({ status: "cancelled", cancelled_by: "player", refund_npr: 300 });
    server.answer(bookingsApi.get, cancelled);
    return cancelled;
  });
  await open(aBooking());
  await press("Cancel booking · refund NPR 600");

  await press("Yes, cancel it");
  expect(await screen.findByText("The refund is now NPR 300")).toBeOnTheScreen();
  await press("Yes, cancel it");

  expect(await screen.findByText(/Your refund is NPR 300/)).toBeOnTheScreen();
});

test("the phone's reminder follows a move and a cancellation", async () => {
  const remindsIn = (hours) =>
    waitFor(() => {
      const [{ identifier, trigger }] = jest.mocked(Notifications.scheduleNotificationAsync).mock
        .lastCall;
      expect([identifier, Math.round(trigger.seconds / 3600)]).toEqual([`game-${id}`, hours]);
    });
  async function serverHas(...bookings) {
    server.answer(bookingsApi.list, page(bookings));
    await memorySocket.emit("booking.changed", { booking_id: id });
  }
  syncClock(at(8));
  await serverHas(aBooking());
  renderHook(useLiveBookings, { wrapper: InApp });
  await remindsIn(9);

  await serverHas(aBooking(periodOf(at(21), 1)));
  await remindsIn(11);

  await serverHas();
  await waitFor(() =>
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(`game-${id}`),
  );
});
