import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import type { Logger } from "pino";
import type { z } from "zod";
import type { Database } from "../../platform/database/database";
import { openEmbedded } from "../../platform/database/embedded";
import { openPostgres } from "../../platform/database/postgres";
import type { storageSettings } from "../settings";
import { lockFolder } from "./folder-lock";

const OLDEST_POSTGRES = 15;

export const embeddedFolderIn = (dataDir: string) => path.resolve(dataDir, "database");

async function openFolder(folder: string) {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new Error(`DATA_DIR: ${error.message}`);
  });
  await lockFolder(folder);
  const dataDir = embeddedFolderIn(folder);
  if (!existsSync(dataDir)) {
    // Made aside, so that an interrupted first start leaves nothing half made.
    const draft = `${dataDir}.new`;
    await rm(draft, { recursive: true, force: true });
    await (await openEmbedded({ dataDir: draft })).close();
    await rename(draft, dataDir);
  }
  return openEmbedded({ dataDir });
}

export async function connectToPostgres(url: string, log: Logger) {
  const database = openPostgres(url, log);
  const { rows } = await sql`
    select where current_setting('server_version_num')::int >= ${OLDEST_POSTGRES * 10_000}
      and current_setting('server_encoding') = 'UTF8'`
    .execute(database.db)
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`DATABASE_URL: Could not connect: ${message || code}`);
    });
  if (rows.length === 0) {
    throw new Error(`DATABASE_URL: Use a UTF8 database on PostgreSQL ${OLDEST_POSTGRES} or newer`);
  }
  return database;
}

export const openStorage = (
  { DATABASE_URL, DATA_DIR }: z.output<typeof storageSettings>,
  log: Logger,
): Promise<Database> =>
  DATABASE_URL ? connectToPostgres(DATABASE_URL, log) : openFolder(DATA_DIR);
