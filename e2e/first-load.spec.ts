import { gzipSync } from "node:zlib";
import type { Page } from "@playwright/test";
import { button, card, openTown } from "./search/town";
import { expect, test as base } from "./support";
import { storageOf } from "./support/browser";

const MAX_GZIPPED_BYTES = 900_000;
const LATER_SCRIPT = /\/kit-\w+\.js$/;

const test = base.extend({
  storageState: ({ server }, provide) => provide(storageOf("guest", server.url)),
});

test.beforeEach(({ server }) => openTown(server));

async function openHomeWithoutLaterScript(page: Page) {
  await page.route(LATER_SCRIPT, (route) => route.abort());
  await page.goto("/");
  await expect(card(page, "Summit Turf")).toBeVisible();
}

test("Home shows after at most 0.9 MB of gzipped script", async ({ page }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on("response", (response) => {
    if (response.request().resourceType() === "script") scripts.push(response.body());
  });
  await openHomeWithoutLaterScript(page);

  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_GZIPPED_BYTES);
});

test("the script for maps and photos follows Home unasked", async ({ page }) => {
  const later = page.waitForResponse(LATER_SCRIPT);
  await page.goto("/");
  expect((await later).ok()).toBe(true);
});

test("a map whose script did not arrive offers a retry", async ({ page }) => {
  await openHomeWithoutLaterScript(page);
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByText("That didn't load. Check your connection.")).toBeVisible();

  await page.unroute(LATER_SCRIPT);
  await button(page, "Retry").click();
  await expect(button(page, "Summit Turf, NPR 2500")).toBeVisible();
});
