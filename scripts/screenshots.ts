// Photographs screens of a running demo: npm run screenshots -- http://127.0.0.1:3333 player / /feed
import { authApi, serverApi } from "@futsal/core";
import { chromium } from "@playwright/test";
import { createClient } from "../apps/server/src/testing/client";
import { launchOptions, phone, storageOf, type Visitor } from "../e2e/support/browser";
import { inRepo } from "./commands";

const [origin = "http://127.0.0.1:3333", who = "player", ...paths] = process.argv.slice(2);

async function signInAsSample(): Promise<Visitor> {
  const { call } = createClient(origin);
  const account = (await call(serverApi.info)).sample_accounts.find(({ role }) => role === who);
  if (!account) throw new Error(`This server has no sample ${who}`);
  const { contact, demo_code = "" } = await call(authApi.requestCode, { body: account });
  const { token, user } = await call(authApi.verify, { body: { contact, code: demo_code } });
  return { ...user, token };
}

const storageState = storageOf(who === "guest" ? who : await signInAsSample(), origin);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...phone, storageState, baseURL: origin });
for (const path of paths.length > 0 ? paths : ["/"]) {
  const file = inRepo("test-results/screens", `${who}${path.replace(/\W+/g, "-")}.png`);
  await page.goto(path, { waitUntil: "networkidle" });
  await page.screenshot({ path: file });
  console.log(file);
}
await browser.close();
