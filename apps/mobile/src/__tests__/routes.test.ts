// The other tests stand in for the router. These run the real one, over the files in app/.
import { authApi, bookingsApi, links, serverApi, venuesApi } from "@futsal/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getLastNotificationResponse } from "expo-notifications";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useSession } from "@/auth/session";
import { tokenVault } from "@/auth/token-vault";
import { syncClock } from "@/lib/clock";
import { aUser, page, server } from "@/testing";
import { aBooking, at, court, gridOf, NOW, venue } from "@/testing/examples";

jest.unmock("expo-router");
jest.mock("../../global.css", () => ({}));

// The router's test kit brings Reanimated's own mock, which lacks this hook.
jest.requireMock("react-native-reanimated").useReducedMotion = () => true;

const booking = aBooking();

async function startApp({ user = null, link = "/" } = {}) {
  await (user ? tokenVault.keep(user.id) : tokenVault.erase());
  useSession.setState({ user, hasEntered: user !== null });
  syncClock(NOW);
  server.answer(venuesApi.get, venue);
  server.answer(venuesApi.slots, gridOf("....."));
  server.answer(venuesApi.mine, page([]));
  server.answer(bookingsApi.get, booking);
  renderRouter("app", { initialUrl: link });
}

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const home = () => screen.findByRole("button", { name: "Search venues" });

test("a new install opens on Welcome, and a guest goes on to Home", async () => {
  await startApp();
  await press("Browse venues");
  expect(await home()).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test("an owner starts on the Dashboard", async () => {
  await startApp({ user: aUser({ role: "owner" }) });
  expect(await screen.findByText("Put your venue on the map")).toBeOnTheScreen();
});

test("the notification that started the app opens its booking, over Home", async () => {
  const request = { content: { data: { link: links.booking(booking.id) } } };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await startApp({ user: aUser() });
  expect(await screen.findByText(booking.code)).toBeOnTheScreen();
  await press("Back");
  expect(await home()).toBeOnTheScreen();
});

test("a guest who follows a link to checkout signs in, and carries on to the payment", async () => {
  const user = aUser();
  const sample_accounts = [{ ...user, contact: user.phone }];
  server.answer(serverApi.info, { mode: "demo", in_app_payment: "test", sample_accounts });
  server.answer(authApi.requestCode, { demo_code: "123456" });
  server.answer(authApi.verify, { token: user.id, user });
  await startApp({
    link: links.checkout({ venue_id: venue.id, court_id: court.id, starts_at: at(19) }),
  });
  await press("Pay NPR 600");
  await press(/Sample player/);
  expect(await screen.findByRole("button", { name: "Confirm" })).toBeOnTheScreen();
});

test("an open sheet gives way to a screen that opens over it, and comes back", async () => {
  const question = () => screen.queryByText("Cancel this booking?", { hidden: true });
  await startApp({ user: aUser(), link: links.booking(booking.id) });
  await press(/^Cancel booking/);
  await waitFor(() => expect(question()).not.toBeNull());
  act(() => router.push(links.venue(venue.id)));
  await waitFor(() => expect(question()).toBeNull());
  await press("Back");
  await waitFor(() => expect(question()).not.toBeNull());
});

test("signing out leads to Welcome, with no way back", async () => {
  await startApp({ user: aUser() });
  await press("Profile");
  await press("Sign out");
  fireEvent.press(screen.getByLabelText("Sign out"));
  expect(await screen.findByText("Browse venues")).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});
