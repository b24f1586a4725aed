import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "../support";
import { button, expectCards, openTown } from "./town";

const type = (page: Page, text: string) => page.getByRole("searchbox").fill(text);

test("Devanagari, joined words and a different first letter find their area", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  for (const [typed, venue] of [
    ["बानेश्वर।", "Himal Arena"],
    ["vaisepati", "Summit Turf"],
    ["newbaneshwor", "Himal Arena"],
  ] as const) {
    await button(page, "Search venues").click();
    await type(page, typed);
    await expect(page.getByRole("button", { name: venue })).toBeVisible();
    await page.keyboard.press("Enter");
    await expect(button(page, `Remove “${typed}”`)).toBeVisible();
    await expectCards(page, [venue]);
  }
});

test("a slow reply to earlier typing is cancelled, and replaces nothing", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest", "/search");
  const slowRequest = /suggestions\?q=ba$/;
  await page.route(slowRequest, () => undefined);
  const sent = page.waitForRequest(slowRequest);
  await type(page, "ba");
  const request = await sent;

  await type(page, "balaju");
  await expect(button(page, /^Bypass Ground/)).toBeVisible();
  await expect.poll(() => request.failure()?.errorText).toBe("net::ERR_ABORTED");
  await expect(button(page, /Baneshwor/)).toBeHidden();
});

test("an area becomes a filter, a venue opens, and both are remembered", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest", "/search");
  await type(page, "baneswar");
  await expect(page.getByRole("heading", { name: "Areas", exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, "New Baneshwor 1 venue").click();
  await expectCards(page, ["Himal Arena"]);

  await button(page, "Search venues").click();
  await type(page, "sumit futsal");
  await button(page, /^Summit Turf/).click();
  await expect(page.getByRole("tab", { name: "Slots" })).toBeVisible();

  await page.goto("/search");
  await expect(button(page, "New Baneshwor")).toBeVisible();
  await expect(button(page, "Summit Turf")).toBeVisible();
  await button(page, "Clear recent searches").click();
  await expect(button(page, "Summit Turf")).toBeHidden();
});

test("nonsense finds nothing, and leaves the areas to choose from", async ({ server, openAs }) => {
  await openTown(server);
  const page = await openAs("guest", "/search");
  await type(page, "zzqx%'_");
  await expect(page.getByText("No venues match")).toBeVisible();
  await button(page, "Balaju 1 venue").click();
  await expectCards(page, ["Bypass Ground"]);
});
