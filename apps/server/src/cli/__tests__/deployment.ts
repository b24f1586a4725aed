import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { onTestFinished, test } from "vitest";
import { openPostgres } from "../../platform/database/postgres";
import {
  createClient,
  createPostgresDatabase,
  startTestServer,
  TEST_DATABASE_URL,
} from "../../testing";
import { signUpsAt } from "../../testing/accounts";
import { startFutsal } from "../../testing/command";
import { startTextInbox } from "../../testing/providers";

/** Runs under `npm run test:postgres`. */
export const postgresTest = test.runIf(TEST_DATABASE_URL);

export async function newFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "futsal-test-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

export async function newModule(source) {
  const file = path.join(await newFolder(), "gateway.mjs");
  await writeFile(file, source);
  return file;
}

export async function newDatabase() {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return url;
}

export async function start(args, settings, codes?) {
  const server = await startFutsal(args, settings);
  onTestFinished(() => server.stop("SIGKILL"));
  return { ...server, guest: createClient(server.url), signUp: signUpsAt(server.url, codes) };
}

/** An empty database and a provider of texts, on which to start live processes. */
export async function newDeployment() {
  const inbox = await startTextInbox();
  onTestFinished(inbox.close);
  const settings = {
    DATABASE_URL: await newDatabase(),
    SMS_URL: inbox.url,
    PAYMENT_GATEWAY: "local",
  };
  return {
    settings,
    codes: inbox.codes,
    serve: (changes?) => start(["serve"], { ...settings, ...changes }, inbox.codes),
  };
}

/** The test server, with its movable clock, on a database that commands can open too. */
export async function testServerOn(url) {
  const server = await startTestServer({ database: openPostgres(url, pino({ level: "error" })) });
  onTestFinished(server.close);
  return server;
}
