import type { Page } from "@playwright/test";
import { expect, test } from "../support";
import { button, card, expectCards, filterBy, IN_BHAISEPATI, openTown } from "./town";

const API = "**/api/v1/**";
const NEAREST_FIRST = ["Summit Turf", "Himal Arena", "Bypass Ground"];

const neverAnswer = (page: Page) => page.route(API, () => undefined);

const expectOnDevice = (page: Page, text: string) =>
  expect.poll(async () => JSON.stringify(await page.context().storageState())).toContain(text);

test("Home paints from the device before the server answers", async ({ server, openAs }) => {
  await openTown(server);
  const page = await openAs("guest", "/", IN_BHAISEPATI);
  await expectCards(page, NEAREST_FIRST);
  await expectOnDevice(page, String.raw`\"distance\"`);

  await neverAnswer(page);
  await page.reload();
  await expectCards(page, NEAREST_FIRST);
});

test("the next day is ready before it is asked for, and results stay while others load", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  await button(page, "Next day").click();
  await expectOnDevice(page, "2027-02-02");

  await neverAnswer(page);
  await button(page, "Next day").click();
  await expect(button(page, "Book Tomorrow 6 am, NPR 1700")).toBeVisible();

  await button(page, "Saturday").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await expect(card(page, "Bypass Ground")).toBeVisible();
});

test("offline, a venue that was viewed opens under a banner with its age", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  await card(page, "Himal Arena").getByRole("link").click();
  await expectOnDevice(page, "Shankhamul Road");

  await page.route(API, (route) => route.abort());
  await page.clock.install({ time: Date.now() + 2 * 3_600_000 });
  await page.goto("/");
  await expect(card(page, "Himal Arena")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline. Updated 2 hours ago.")).toBeVisible();
  await expect(button(page, "Book Today 11 am, NPR 1500")).toBeVisible();
  await expect(button(page, "Book Today 9 am, NPR 1500")).toBeHidden();

  await filterBy(page, "7-a-side");
  await expect(button(page, "Retry")).toBeVisible();
  await button(page, /^Himal Arena/).click();
  await expect(page.getByText("Booking needs a connection. Updated 2 hours ago.")).toBeVisible();
  await page.getByRole("tab", { name: "About" }).click();
  await expect(page.getByText("Shankhamul Road, Kathmandu")).toBeVisible();

  await button(page, "Back").click();
  await page.unroute(API);
  await page.context().setOffline(false);
  await expectCards(page, ["Summit Turf"]);
});
