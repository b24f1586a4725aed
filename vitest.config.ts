import { defineConfig } from "vitest/config";

const project = (name: string, folder: string) => ({
  extends: true as const,
  test: { name, include: [`${folder}/**/*.test.ts`] },
});

export default defineConfig({
  test: {
    projects: [project("core", "packages/core/src"), project("server", "apps/server/src")],
    setupFiles: ["vitest.setup.ts"],
    // Far from Nepal, so that a rule which reads the machine's zone fails.
    env: { TZ: "America/Los_Angeles" },
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
