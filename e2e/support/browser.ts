import { field, type User, user } from "@futsal/core";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import { findChromium } from "../../scripts/programs";

export const launchOptions = { executablePath: findChromium() } satisfies LaunchOptions;

/** A small phone whose own zone is far from Nepal's. */
export const phone = {
  viewport: { width: 360, height: 740 },
  timezoneId: "America/Los_Angeles",
  locale: "en-US",
} satisfies BrowserContextOptions;

export type Visitor = "guest" | (User & { token: string });

// The benchmark's ids have no UUID version.
const account = user.extend({ id: field.id });

/** What the app has stored once someone is past the Welcome screen. */
export function storageOf(visitor: Visitor, origin: string) {
  const state = { hasEntered: true, user: visitor === "guest" ? null : account.parse(visitor) };
  const localStorage = [
    { name: "futsal.private.session", value: JSON.stringify({ state, version: 0 }) },
    ...(visitor === "guest" ? [] : [{ name: "futsal.token", value: visitor.token }]),
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
