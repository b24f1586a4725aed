import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import { findChromium } from "../../scripts/programs";

export const launchOptions = { executablePath: findChromium() } satisfies LaunchOptions;

/** A small phone whose own zone is far from Nepal's. */
export const phone = {
  viewport: { width: 360, height: 740 },
  timezoneId: "America/Los_Angeles",
  locale: "en-US",
} satisfies BrowserContextOptions;
