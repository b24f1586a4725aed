// Installs the package in an empty folder and books a court through it. `--git` installs the last
// commit from this repository's URL, in place of the tarball.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { searchApi } from "@futsal/core";
import { signUpsAt } from "../apps/server/src/testing/accounts";
import { startFutsal } from "../apps/server/src/testing/command";
import { book } from "../apps/server/src/testing/fixtures";
import { version } from "../package.json";
import { announce, inRepo, startTool, succeeded } from "./commands";

const GATEWAY = `
  import type { PaymentGateway } from "futsal";
  export default {
    start: async (_bookingId, amountNpr) => ({ provider_ref: amountNpr.toFixed() }),
    refund: async () => ({}),
  } satisfies PaymentGateway;`;

const folder = await mkdtemp(path.join(tmpdir(), "futsal-package-"));
const inFolder = (name: string) => path.join(folder, name);
const npm = (cwd: string, ...args: string[]) =>
  execFileSync("npm", args, { cwd, stdio: "inherit" });

function packed() {
  npm(inRepo(), "pack", "--silent", "--pack-destination", folder);
  return inFolder(`futsal-${version}.tgz`);
}

async function bookThrough(url: string) {
  const page = await (await fetch(`${url}/bookings`)).text();
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)?.[1]);
  assert.match(script.headers.get("content-type") ?? "", /javascript/);
  assert.ok((await script.text()).length > 0);

  const player = await signUpsAt(url)("player", { contact: "package@example.com" });
  const venues = await player.call(searchApi.venues);
  const slot = venues.data[0]?.free_slots.at(-1);
  assert.ok(slot, "The sample data has no free hour");
  const booking = await book(
    player,
    { id: slot.court_id },
    { starts_at: slot.starts_at, pay: "full" },
  );
  assert.equal(booking.status, "confirmed");
  announce(`Booked ${booking.court_name} at ${booking.venue_name} through the installed package`);
}

try {
  const source = process.argv.includes("--git") ? `git+${pathToFileURL(inRepo())}` : packed();
  announce(`Installing ${source}`);
  await writeFile(inFolder("package.json"), "{}");
  npm(folder, "install", "--no-fund", "--prefer-offline", source);
  for (const tool of ["expo", "metro", "react-native", "esbuild", "typescript"]) {
    assert.ok(!existsSync(inFolder(`node_modules/${tool}`)), `${tool} was installed`);
  }

  await writeFile(inFolder("gateway.mts"), GATEWAY);
  const strictly = ["--noEmit", "--strict", "--module", "nodenext"];
  await succeeded(startTool("typescript", [...strictly, "gateway.mts"], { cwd: folder }));

  const settings = { DATA_DIR: inFolder("data") };
  const demo = await startFutsal(["demo"], settings, [inFolder("node_modules/.bin/futsal")]);
  await bookThrough(demo.url).finally(() => demo.stop());
} finally {
  await rm(folder, { recursive: true, force: true });
}
