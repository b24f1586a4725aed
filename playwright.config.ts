import { defineConfig } from "@playwright/test";
import { launchOptions, phone } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  outputDir: "test-results/browser",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...phone, launchOptions, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
