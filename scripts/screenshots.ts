// Draws docs/screenshots.png from the demo's sample data: npm run screenshots
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { at, startTestServer } from "../apps/server/src/testing";
import { launchOptions, phone, storageOf, type Visitor } from "../e2e/support/browser";
import { planTour, type Stop, visit } from "../e2e/support/tour";
import { buildWeb } from "./build-web";
import { announce, inRepo } from "./commands";

const OUTPUT = inRepo("docs/screenshots.png");
const GAP_PX = 20;

await buildWeb();
announce("Making the sample data");
// Its clock stands still, so the picture is the same at any hour.
const server = await startTestServer({ webRoot: inRepo("dist/web") });
const browser = await chromium.launch(launchOptions);

async function photograph(visitor: Visitor, stop: Stop) {
  const page = await browser.newPage({
    ...phone,
    baseURL: server.url,
    reducedMotion: "reduce",
    storageState: storageOf(visitor, server.url),
  });
  await visit(page, stop);
  await page.waitForLoadState("networkidle");
  await page.waitForFunction(() => Array.from(document.images).every(({ complete }) => complete));
  const picture = await page.screenshot({ animations: "disabled" });
  await page.close();
  return picture;
}

try {
  // Mid-afternoon, when the evening's games are in view.
  await server.moveClockTo(at(15.5));
  const { stops, visitors } = await planTour(server);
  announce("Photographing five screens");
  const screens = [
    await photograph(visitors.player, stops.player.home),
    await photograph(visitors.player, stops.player.venue),
    await photograph(visitors.player, stops.player.checkout),
    await photograph(visitors.player, stops.player.feed),
    await photograph(visitors.owner, stops.owner.dashboard),
  ];
  const join = { across: screens.length, shim: GAP_PX, background: "lightgray" };
  await sharp(screens, { join })
    .extend({
      top: GAP_PX,
      right: GAP_PX,
      bottom: GAP_PX,
      left: GAP_PX,
      background: join.background,
    })
    .png({ palette: true })
    .toFile(OUTPUT);
  console.log(OUTPUT);
} finally {
  await browser.close();
  await server.close();
}
