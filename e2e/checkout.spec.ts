import { bookingsApi, courtsApi } from "@futsal/core";
import { addCourt, at, book, expect, expectAccessible, openVenue, test } from "./support";
import {
  bookingsOf,
  button,
  cell,
  checkoutOf,
  expectConfirmed,
  GAME,
  gridOf,
  payAndConfirm,
  sheet,
  ticket,
} from "./support/booking";
import { createAccount, enterCode } from "./support/signing-in";

test("three taps and one write lead from Home to a confirmed booking", async ({
  server,
  openAs,
}) => {
  await openVenue(server);
  const page = await openAs(await server.signUp("player"), "/");
  const writes: string[] = [];
  page.on("request", (request) => {
    if (request.method() !== "GET") writes.push(new URL(request.url()).pathname);
  });
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("pointerdown", () => counter.count++, { capture: true });
    return counter;
  });

  await button(page, /^Book Today/)
    .first()
    .click();
  await payAndConfirm(page);

  await expectConfirmed(page);
  expect(await taps.jsonValue()).toEqual({ count: 3 });
  expect(writes).toEqual(["/api/v1/bookings"]);
});

test("checkout opens from a card while the server is silent", async ({ server, openAs }) => {
  await openVenue(server);
  const page = await openAs(await server.signUp("player"), "/");
  const time = button(page, /^Book Today/).first();
  await time.waitFor();
  await page.route("**/api/**", () => undefined);

  await time.click();

  await expect(button(page, "Pay NPR 600")).toBeEnabled();
});

test("another browser's grid follows a booking and its cancellation", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const onlooker = await openAs("guest", gridOf(court));
  await expect(onlooker.getByRole("tab", { name: "Wed 3 Feb" })).toContainText("16 free");
  const page = await openAs(await server.signUp("player"), checkoutOf(court));

  await payAndConfirm(page);
  await expect(cell(onlooker)).toContainText("Booked");
  await expect(onlooker.getByRole("tab", { name: "Wed 3 Feb" })).toContainText("15 free");

  await button(page, /^Cancel booking/).click();
  await button(page, "Yes, cancel it").click();
  await expect(cell(onlooker)).toHaveText("NPR 2000");
});

test("with eight courts, both headers stay beside the cell in view", async ({ server, openAs }) => {
  const { owner, venue, court } = await openVenue(server);
  for (const letter of "BCDEFGH") await addCourt(owner, venue.id, { name: `Court ${letter}` });
  const page = await openAs("guest", gridOf(court));

  await cell(page, "6 am", "Court H").scrollIntoViewIfNeeded();

  await expect(page.getByText("Court H", { exact: true })).toBeInViewport();
  await expect(page.getByText("Court A", { exact: true })).not.toBeInViewport();
  await expect(page.getByText("6 am", { exact: true })).toBeInViewport();
});

test("a booking extends over free hours only, and the way of paying is remembered", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server, {
    court: { price_npr: 1500, peak_price_npr: 2000, peak_start: "18:00", peak_end: "21:00" },
  });
  await book(await server.signUp("player"), court, { pay: "counter" });
  const page = await openAs(await server.signUp("player"), gridOf(court));

  await cell(page, "5 pm").click();
  await button(page, "Increase Length").click();
  await expect(sheet(page, "Checkout")).toContainText("5 pm – 7 pm");
  await expect(button(page, "Increase Length")).toBeDisabled();
  await page.getByRole("radio", { name: "Pay in full" }).click();
  await payAndConfirm(page);
  await expectConfirmed(page);
  expect(server.gateway.charged()).toEqual([3500]);

  await page.goto(checkoutOf(court, at(8, 3)));
  await expect(page.getByRole("radio", { name: "Pay in full" })).toBeChecked();
});

test("a guest signs in on the way and carries on with the same hours", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const page = await openAs("guest", gridOf(court));
  await cell(page).click();
  await button(page, "Increase Length").click();
  await button(page, "Pay NPR 1200").click();

  await enterCode(page, server, "asha@example.com");
  await createAccount(page, "Asha", "Player");
  await button(page, "Confirm").click();

  await expectConfirmed(page);
  await expect(ticket(page)).toContainText("7 pm – 9 pm");
});

test("a price raised during checkout is asked again, not charged", async ({ server, openAs }) => {
  const { owner, court } = await openVenue(server);
  const page = await openAs(await server.signUp("player"), checkoutOf(court));
  await button(page, "Pay NPR 600").click();
  await owner.call(courtsApi.update, { params: { id: court.id }, body: { price_npr: 2500 } });

  await button(page, "Confirm").click();
  await expect(sheet(page, "Checkout")).toContainText("The price is now NPR 2500");
  expect(server.gateway.charged()).toEqual([]);

  await payAndConfirm(page);
  await expectConfirmed(page);
  expect(server.gateway.charged()).toEqual([750]);
});

test("a lost slot offers another court, the nearest hours and nearby venues", async ({
  server,
  openAs,
}) => {
  const { owner, venue, court } = await openVenue(server);
  await addCourt(owner, venue.id, { name: "Court B" });
  const nearby = await openVenue(server, { venue: { name: "Koteshwor Kick", lat: 27.68 } });
  const player = await server.signUp("player");
  const page = await openAs(player, checkoutOf(court));
  await button(page, "Pay NPR 600").waitFor();

  await book(await server.signUp("player"), court);

  const offers = sheet(page, "Slot just taken").getByRole("button", { name: "NPR" });
  await expect(offers).toContainText([
    "7 pm – 8 pmCourt B",
    "6 pm – 7 pmCourt A",
    "8 pm – 9 pmCourt A",
    "Koteshwor Kick",
  ]);
  await offers.last().click();
  await payAndConfirm(page);
  await expectConfirmed(page);
  expect(await bookingsOf(player)).toMatchObject([{ court_id: nearby.court.id, starts_at: GAME }]);

  await button(page, "Back").click();
  await expect(page).toHaveURL("/");
});

test("a counter booking stays pending until the owner confirms it", async ({ server, openAs }) => {
  const { owner, court } = await openVenue(server);
  const page = await openAs(await server.signUp("player"), checkoutOf(court));

  await page.getByRole("radio", { name: "Pay at counter" }).click();
  await button(page, "Request booking").click();
  await expect(ticket(page)).toContainText("Pending");
  expect(server.gateway.charges.size).toBe(0);

  for (const { id } of await bookingsOf(owner))
    await owner.call(bookingsApi.confirm, { params: { id } });
  await expectConfirmed(page);
});

test("an alert for a booked hour opens checkout once it frees up", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const holder = await server.signUp("player");
  const { id } = await book(holder, court);
  const page = await openAs(await server.signUp("player"), gridOf(court));

  await button(page, "Tell me if an hour frees up").click();
  await page.getByRole("checkbox", { name: "7 pm" }).click();
  await expectAccessible(page);
  await button(page, "Done").click();
  await button(page, "Watching 1 booked hour").waitFor();
  await holder.call(bookingsApi.cancel, { params: { id }, body: {} });

  await page.getByText("An hour just freed up").click();
  await expect(sheet(page, "Checkout")).toContainText("Wed 3 Feb, 7 pm – 8 pm");
  await payAndConfirm(page);
  await expectConfirmed(page);
});

test("checkout says why an old link, a broken link or an owner cannot book", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const page = await openAs(await server.signUp("owner"), checkoutOf(court));
  await expect(sheet(page, "Checkout")).toContainText("booking needs a player's account");
  await expect(button(page, /^Pay/)).toBeHidden();

  await page.goto(checkoutOf(court, at(7)));
  await expect(sheet(page, "Not on sale")).toContainText("already begun");

  await page.goto("/checkout?venue_id=1");
  await expect(sheet(page, "Not on sale")).toContainText("Part of this link is missing");
});

test.describe("with no gateway", () => {
  test.use({ serverOptions: { gateway: undefined } });

  test("the counter is the only way of paying", async ({ server, openAs }) => {
    const { court } = await openVenue(server);
    const page = await openAs(await server.signUp("player"), checkoutOf(court));
    await expect(sheet(page, "Checkout").getByRole("radio")).toHaveText([/Pay at counter/]);
  });
});
