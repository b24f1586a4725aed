import { bookingsApi, links } from "@futsal/core";
import type { Page } from "@playwright/test";
import {
  book,
  expect,
  expectAccessible,
  openVenue,
  test,
  type TestServer,
  type TestUser,
} from "./support";
import {
  BOOKINGS_URL,
  bookingsOf,
  button,
  cell,
  checkoutOf,
  expectConfirmed,
  gridOf,
  payAndConfirm,
  payments,
  sheet,
  ticket,
} from "./support/booking";

/** Lets requests reach the server, and loses their replies. */
const dropReplies = (page: Page, url: string) =>
  page.route(url, async (route) => {
    await route.fetch();
    await route.abort();
  });

const mendNetwork = (page: Page) => page.unrouteAll({ behavior: "ignoreErrors" });

async function expectOneBookingAndCharge(server: TestServer, player: TestUser) {
  expect(await bookingsOf(player)).toMatchObject([{ status: "confirmed", paid_npr: 600 }]);
  expect(server.gateway.charged()).toEqual([600]);
}

test("a dropped reply ends with one booking and one charge", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const page = await openAs(player, checkoutOf(court));
  await dropReplies(page, BOOKINGS_URL);

  await payAndConfirm(page);
  await expect(sheet(page, "Payment")).toContainText("you won't be charged twice");
  await mendNetwork(page);

  await expectConfirmed(page);
  await expectOneBookingAndCharge(server, player);
});

test("a reload in mid-payment ends with one booking and one charge", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const page = await openAs(player, checkoutOf(court));
  await page.route(BOOKINGS_URL, (route) => void route.fetch(), { times: 1 });
  await payAndConfirm(page);
  await expect.poll(server.gateway.charged).toEqual([600]);
  await expect(sheet(page, "Payment")).toBeVisible();

  await page.reload();

  await expectConfirmed(page);
  await expectOneBookingAndCharge(server, player);
});

test("a payment that never left is not made once the app opens much later", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const page = await openAs(player, checkoutOf(court));
  await page.route(BOOKINGS_URL, (route) => route.abort());
  await payAndConfirm(page);
  await button(page, "Checking…").waitFor();

  await page.goto("about:blank");
  await mendNetwork(page);
  await server.passMinutes(60);
  await page.clock.setSystemTime(Date.now() + 60 * 60_000);
  await page.goto("/bookings");

  await expect(page.getByRole("alert").first()).toContainText(
    "You were not charged for Himal Arena",
  );
  expect(await bookingsOf(player)).toEqual([]);
  expect(server.gateway.charges.size).toBe(0);
});

test("a player's own hold is never called taken", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  server.gateway.answer = "failed";
  await book(player, court);

  const page = await openAs(player, checkoutOf(court));

  await sheet(page, "This hour is yours").getByRole("button", { name: "Open booking" }).click();
  await expect(button(page, "Try again")).toBeVisible();
});

test("a failed payment counts down by the server's clock and can be tried again", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const page = await openAs(player, checkoutOf(court));
  server.gateway.answer = "failed";
  await payAndConfirm(page);
  await expect(page.getByText("Payment failed")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/^1[45]:/);
  await expectAccessible(page);

  await server.passMinutes(10);
  await page.reload();
  await expect(page.getByRole("timer")).toHaveText(/^[45]:/);

  server.gateway.answer = "succeeded";
  await button(page, "Try again").click();
  await button(page, "Confirm").click();
  await expectConfirmed(page);
  await expect(payments(page)).toHaveText([/NPR 600Failed/, /NPR 600Paid/]);
  await expectOneBookingAndCharge(server, player);
});

test("a gateway's late answer confirms the booking on screen", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const page = await openAs(await server.signUp("player"), checkoutOf(court));
  server.gateway.answer = "later";
  await payAndConfirm(page);
  await expect(page.getByText("Waiting for your payment")).toBeVisible();
  await expect(button(page, "Try again")).toBeHidden();

  for (const id of server.gateway.charges.keys()) await server.gateway.callBack(id, "succeeded");

  await expectConfirmed(page);
});

test("the balance is taken once although its reply is dropped", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const { id } = await book(player, court);
  const page = await openAs(player, links.booking(id));
  await dropReplies(page, `${BOOKINGS_URL}/*/payments`);

  await payAndConfirm(page);
  await button(page, "Checking…").waitFor();
  await mendNetwork(page);

  await expect(sheet(page, "Payment")).toBeHidden();
  await expect(payments(page)).toHaveText([/Deposit/, /Balance.*NPR 1400Paid/]);
  expect(server.gateway.charged()).toEqual([600, 1400]);
  expect(await player.call(bookingsApi.get, { params: { id } })).toMatchObject({ paid_npr: 2000 });
});

test("offline, checkout says why it is off and comes back with the connection", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const page = await openAs(await server.signUp("player"), gridOf(court));
  await cell(page).waitFor();

  await page.context().setOffline(true);
  await cell(page).click();
  await expect(sheet(page, "Checkout")).toContainText("Booking and payment need a connection");
  await expect(button(page, "Pay NPR 600")).toBeDisabled();

  await page.context().setOffline(false);
  await payAndConfirm(page);
  await expectConfirmed(page);
});

test("a ticket never opened is readable after a restart with no server", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const { code } = await book(player, court);
  const page = await openAs(player, "/");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(code);

  await page.route("**/api/**", (route) => route.abort());
  await page.routeWebSocket("**/socket", (socket) => socket.close());
  await page.goto("/bookings");
  await expect(page.getByText("Booking and payment need a connection")).toBeVisible();
  await button(page, /Himal Arena/).click();

  await expect(ticket(page)).toContainText(code);
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
});
