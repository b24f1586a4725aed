import { AxeBuilder } from "@axe-core/playwright";
import { type BrowserContextOptions, expect, type Page, test as base } from "@playwright/test";
import type { Dependencies } from "../../apps/server/src/app";
import { startTestServer, type TestServer } from "../../apps/server/src/testing";
import { inRepo } from "../../scripts/commands";
import { storageOf, type Visitor } from "./browser";

export { expect };
export * from "../../apps/server/src/testing";

type Fixtures = {
  /** Set with `test.use`, for a server with no gateway, say. */
  serverOptions: Partial<Dependencies>;
  /** This test's own server, with an empty database. `page` opens it as a new install. */
  server: TestServer;
  /** Opens the app in a browser of its own, signed in or as a guest past Welcome. */
  openAs(visitor: Visitor, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** An uncaught error in any page fails the test. */
  pageErrors: Error[];
};

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer({ webRoot: inRepo("dist/web"), ...serverOptions });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async pageErrors({ browser: _browser }, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  page: ({ page, pageErrors }, provide) =>
    provide(page.on("pageerror", (error) => pageErrors.push(error))),

  async openAs({ browser, server, pageErrors }, provide) {
    const pages: Page[] = [];
    await provide(async (visitor, path = "/", options) => {
      const storageState = storageOf(visitor, server.url);
      const page = await (await browser.newContext({ storageState, ...options })).newPage();
      pages.push(page.on("pageerror", (error) => pageErrors.push(error)));
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
  },
});

/** Checks what the page shows now against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  const levels = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
  async function violations() {
    // The app has no frames, so axe needs no second page to gather results in.
    const results = await new AxeBuilder({ page }).setLegacyMode().withTags(levels).analyze();
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  }
  // Whatever is still fading in has too little contrast for a moment.
  await expect.poll(violations, { timeout: 40_000, intervals: [1000, 5000] }).toEqual([]);
}
