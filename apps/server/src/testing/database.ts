import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { digestOf } from "../platform";
import type { Database } from "../platform/database/database";
import { openEmbedded } from "../platform/database/embedded";
import { migrate } from "../platform/database/migrate";
import { MIGRATIONS } from "../platform/database/migrations";
import { openPostgres } from "../platform/database/postgres";

/** A PostgreSQL on which tests may create databases. Without it they use the embedded engine. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `futsal_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, TEST_DATABASE_URL).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** Creating an embedded database takes seconds, so one is made for each schema and then copied. */
async function migratedSnapshot() {
  const path = join(tmpdir(), `futsal-schema-${digestOf(JSON.stringify(MIGRATIONS))}.tar`);
  if (!existsSync(path)) {
    const database = await openEmbedded({});
    await migrate(database.db);
    const draft = `${path}.${randomUUID()}`;
    await writeFile(draft, Buffer.from(await (await database.snapshot()).arrayBuffer()));
    await rename(draft, path);
    await database.close();
  }
  return new Blob([await readFile(path)]);
}

const spareEngines: Database[] = [];

/** Emptying an engine for the next test takes a fraction of the time that starting one does. */
async function borrowEmbedded(): Promise<Database> {
  const engine =
    spareEngines.pop() ?? (await openEmbedded({ loadDataDir: await migratedSnapshot() }));
  async function close() {
    await sql`drop schema public cascade`.execute(engine.db);
    await sql`create schema public`.execute(engine.db);
    spareEngines.push(engine);
  }
  return { ...engine, close };
}

/** An empty database that is gone once it is closed. */
export async function openTestDatabase(log: Logger): Promise<Database> {
  if (!TEST_DATABASE_URL) return borrowEmbedded();
  const { url, drop } = await createPostgresDatabase();
  const database = openPostgres(url, log);
  return { ...database, close: () => database.close().then(drop) };
}
