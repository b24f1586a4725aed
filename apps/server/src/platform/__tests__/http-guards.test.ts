import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { authApi } from "@futsal/core";
import autocannon from "autocannon";
import { pino } from "pino";
import { expect, onTestFinished, vi } from "vitest";
import { startTestServer } from "../../testing";
import { test } from "../../testing/vitest";
import { systemClock } from "../clock";
import { createHttpServer } from "../http/server";

test("pages and API replies carry security headers", async () => {
  const webRoot = await mkdtemp(`${tmpdir()}/futsal-web-`);
  onTestFinished(() => rm(webRoot, { recursive: true }));
  await writeFile(`${webRoot}/index.html`, "<p>Futsal");
  const server = await startTestServer({ webRoot });
  onTestFinished(server.close);
  const headersOf = async (path) => Object.fromEntries((await fetch(server.url + path)).headers);

  for (const path of ["/", "/bookings", "/api/v1/health", "/api/v1/me"]) {
    expect(await headersOf(path)).toMatchObject({
      "x-content-type-options": "nosniff",
      "x-frame-options": expect.stringMatching(/DENY|SAMEORIGIN/),
      "strict-transport-security": "max-age=31536000",
    });
  }
  expect((await headersOf("/bookings"))["content-security-policy"]).toContain("script-src 'self';");
});

test("a body over the limit is a 413", async ({ server }) => {
  const body = { contact: "9".repeat(256 * 1024) };
  expect(await server.guest.attempt(authApi.requestCode, { body })).toMatchObject({ status: 413 });
});

/** A server whose one route tells whom it takes the caller for. */
async function serveAddresses(trustProxy?) {
  const http = await createHttpServer(
    { clock: systemClock, log: pino({ level: "error" }), rateLimits: true },
    { trustProxy, routes: [(api) => api.get("/address", async ({ ip }) => ip)] },
  );
  onTestFinished(() => http.close());
  const url = `${await http.listen({ host: "127.0.0.1", port: 0 })}/api/v1/address`;
  return { url, from: (address) => fetch(url, { headers: { "x-forwarded-for": address } }) };
}

test("X-Forwarded-For is believed only as far as trusted proxies wrote it", async () => {
  const addressSeenWith = async (trustProxy) =>
    (await (await serveAddresses(trustProxy)).from("192.0.2.1, 192.0.2.2")).text();
  expect(await addressSeenWith(undefined)).toBe("127.0.0.1");
  expect(await addressSeenWith(["127.0.0.1"])).toBe("192.0.2.2");
});

test("one address gets 60,000 requests a minute, without using up another's", async () => {
  // The limiter reads the system's time, so this keeps it within one minute on any machine.
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => vi.useRealTimers());
  const { url, from } = await serveAddresses(["127.0.0.1"]);
  const headers = { "x-forwarded-for": "192.0.2.1" };

  const result = await autocannon({ url, headers, amount: 60_000, connections: 20, timeout: 120 });
  expect(result["2xx"]).toBe(60_000);
  expect((await from("192.0.2.1")).status).toBe(429);
  expect((await from("192.0.2.2")).status).toBe(200);
}, 300_000);
