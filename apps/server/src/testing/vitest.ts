import { test as base } from "vitest";
import { startTestServer, type TestServer } from "./server";

/** Vitest's `test`, which hands each test a server of its own. */
export const test = base.extend<{ server: TestServer }>({
  server: async ({ task: _task }, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
});
