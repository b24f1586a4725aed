import { bookingsApi, links, plusMinutes, searchApi, venuesApi, WEEKDAYS } from "@futsal/core";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router, useLocalSearchParams } from "expo-router";
import { Linking } from "react-native";
import { queryClient } from "@/api";
import { syncClock } from "@/lib/clock";
import { memorySocket, page, refusal, renderInApp, server, setOnline, signInAs } from "@/testing";
import { aBooking, aPayment, at, court, DATE, gridOf, NOW, venue } from "@/testing/examples";
import { dayGridQuery, openCheckout } from "@/venues";
import { CheckoutScreen } from "..";

const slot = {
  court_id: court.id,
  court_name: court.name,
  starts_at: at(19),
  hours: 1,
  price_npr: 2000,
};
const never = () => new Promise(() => undefined);
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function payDeposit() {
  renderInApp(<CheckoutScreen />);
  await press("Pay NPR 600");
  await press("Confirm");
}

beforeEach(() => {
  syncClock(NOW);
  signInAs();
  openCheckout(venue, slot);
  jest
    .mocked(useLocalSearchParams)
    .mockReturnValue({ venue_id: venue.id, court_id: court.id, starts_at: at(19), hours: "1" });
  server.answer(venuesApi.get, venue);
  server.answer(venuesApi.slots, gridOf("....."));
  server.answer(bookingsApi.list, page([]));
  server.answer(searchApi.venues, page([]));
});

test("opens from what was tapped, trusting it over an older grid in the cache", () => {
  queryClient.setQueryData(dayGridQuery(venue.id, DATE).queryKey, gridOf("xxxxx"));
  server.answer(venuesApi.get, never);
  server.answer(venuesApi.slots, never);
  renderInApp(<CheckoutScreen />);
  expect(screen.getByRole("button", { name: "Pay NPR 600" })).toBeEnabled();
});

test("sends the terms that it showed, opens the ticket and asks to notify", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({
    status: "undetermined",
    canAskAgain: true,
  });
  server.answer(bookingsApi.create, aBooking());
  await payDeposit();

  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(links.booking(aBooking().id)));
  expect(server.callsTo(bookingsApi.create)).toMatchObject([
    {
      body: {
        pay: "deposit",
        expected_price_npr: 2000,
        expected_deposit_npr: 600,
        expected_refund_policy: venue.refund_policy,
      },
    },
  ]);
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
});

test("opens the page of a gateway that has one", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const payments = [aPayment({ status: "initiated", checkout_url: "https://pay.example/1" })];
  server.answer(
    bookingsApi.create,
    aBooking({ status: "pending", expires_at: plusMinutes(NOW, 15), payments }),
  );
  await payDeposit();
  await waitFor(() => expect(openURL).toHaveBeenCalledWith("https://pay.example/1"));
});

test("a 409 refreshes the grid and offers what is left, each one tap", async () => {
  server.answer(bookingsApi.create, () => {
    server.answer(venuesApi.slots, gridOf("xxx.x"));
    throw refusal(409, "slot_taken", "Slot just taken");
  });
  await payDeposit();

  expect(await screen.findByText("Slot just taken")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("6 pm – 7 pm")).toBeNull());
  await press(/8 pm – 9 pm/);
  expect(router.navigate).toHaveBeenLastCalledWith(
    links.checkout({ ...slot, venue_id: venue.id, starts_at: at(20) }),
  );
});

test("an order that is still out is not told that it took its own slot", async () => {
  let answer;
  server.answer(bookingsApi.create, () => new Promise((resolve) => (answer = resolve)));
  await payDeposit();
  server.answer(venuesApi.slots, gridOf("..x.."));
  await memorySocket.emit("slots.changed", { venue_id: venue.id });
  await waitFor(() =>
    expect(queryClient.getQueryData(dayGridQuery(venue.id, DATE).queryKey)).toEqual(
      gridOf("..x.."),
    ),
  );

  expect(screen.getByRole("button", { name: "Confirm" })).toBeBusy();
  answer(aBooking());
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
});

test("a refusal that comes after the sheet was closed is still told", async () => {
  let refuse;
  server.answer(bookingsApi.create, () => new Promise((_, reject) => (refuse = reject)));
  await payDeposit();
  screen.rerender(<></>);

  refuse(refusal(409, "slot_taken", "Slot just taken"));

  expect(await screen.findByText(/Slot just taken. You were not charged/)).toBeOnTheScreen();
});

test("offline, paying is off and the banner says why", async () => {
  renderInApp(<CheckoutScreen />);
  await setOnline(false);
  expect(screen.getByText("Booking and payment need a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay NPR 600" })).toBeDisabled();
});

test("at a venue that never closes, a game can run on past midnight", async () => {
  const open_hours = Object.fromEntries(WEEKDAYS.map((day) => [day, ["00:00", "24:00"]]));
  const gridWith = (hour) => ({
    courts: [{ ...court, slots: [{ starts_at: at(hour), state: "free", price_npr: 2000 }] }],
  });
  useLocalSearchParams.mockReturnValue({
    venue_id: venue.id,
    court_id: court.id,
    starts_at: at(23),
  });
  server.answer(venuesApi.get, { ...venue, open_hours });
  server.answer(venuesApi.slots, ({ query }) => gridWith(query.date === DATE ? 23 : 24));
  renderInApp(<CheckoutScreen />);
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Increase Length" })).toBeEnabled(),
  );
});
