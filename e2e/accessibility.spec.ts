import type { Page } from "@playwright/test";
import { SAMPLE_ACCOUNTS } from "../apps/server/src/demo";
import { expect, expectAccessible, test } from "./support";
import { planTour, visit } from "./support/tour";

const NARROWEST_PHONE = { width: 320, height: 640 };
const THUMB_PX = 44;
const CONTROLS = ["button", "link", "tab", "radio", "checkbox"]
  .map((role) => `[role=${role}]`)
  .concat("button", "a[href]")
  .join();

/** WCAG exempts a link inside a sentence. */
const smallTargets = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((control) => getComputedStyle(control).display !== "inline")
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.innerText),
      THUMB_PX,
    );

/** Texts and controls that cross the screen's sides, other than those that pan or scroll. */
const cutOff = (page: Page) =>
  page
    .locator(`${CONTROLS},input,textarea,[dir=auto]`)
    .filter({ visible: true })
    .evaluateAll((parts: HTMLElement[]) =>
      parts
        .filter((part) => {
          if (part.closest("[aria-label='Map of venues']")) return false;
          for (let box = part.parentElement; box; box = box.parentElement) {
            if (getComputedStyle(box).overflowX === "auto") return false;
          }
          const { left, right } = part.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        })
        .map((part) => part.ariaLabel ?? part.innerText),
    );

test.use({ serverOptions: { sampleAccounts: SAMPLE_ACCOUNTS } });

test("every screen opens from a cold link, fits 320 px, suits a thumb and passes axe", async ({
  server,
  openAs,
}) => {
  test.slow();
  const { stops, visitors } = await planTour(server);

  for (const who of ["guest", "player", "owner"] as const) {
    const page = await openAs(visitors[who], "/", {
      viewport: NARROWEST_PHONE,
      reducedMotion: "reduce",
    });
    for (const [name, stop] of Object.entries(stops[who])) {
      await test.step(`${who}: ${name}`, async () => {
        await visit(page, stop);
        await expectAccessible(page);
        expect.soft(await smallTargets(page), `too small on ${name}`).toEqual([]);
        expect.soft(await cutOff(page), `cut off on ${name}`).toEqual([]);
      });
    }
    await page.close();
  }
});
