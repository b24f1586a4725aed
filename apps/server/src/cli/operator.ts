// What the operator's commands share.
import { InvalidArgumentError } from "commander";
import { existsSync } from "node:fs";
import type { z } from "zod";
import type { Platform } from "../platform";
import { systemClock } from "../platform/clock";
import { checkUpToDate } from "../platform/database/migrate";
import { embeddedFolderIn, openStorage } from "./adapters/storage";
import { createLog } from "./log";
import { readSettings, storageSettings } from "./settings";

/** Runs `work` on the database that the settings name, which it neither creates nor upgrades. */
export async function withPlatform(work: (platform: Platform) => Promise<unknown>) {
  const settings = readSettings(storageSettings);
  if (!settings.DATABASE_URL && !existsSync(embeddedFolderIn(settings.DATA_DIR))) {
    throw new Error("Set DATABASE_URL, or DATA_DIR to the folder of a demo");
  }
  const log = createLog("warn", process.stderr);
  const database = await openStorage(settings, log);
  try {
    await checkUpToDate(database.db);
    await work({ db: database.db, clock: systemClock, log, rateLimits: false });
  } finally {
    await database.close();
  }
}

/** Has commander read an argument or an option by one of core's fields. */
export const readAs =
  <Value>(field: z.ZodType<Value>) =>
  (typed: string) => {
    const { data, error } = field.safeParse(typed);
    if (error) throw new InvalidArgumentError(error.issues[0]?.message ?? error.message);
    return data;
  };

/** `console.table` escapes control characters, so users' text cannot drive the terminal. */
export function printRows(rows: { id: string }[], whenEmpty: string) {
  if (rows.length === 0) return console.log(whenEmpty);
  console.table(Object.fromEntries(rows.map(({ id, ...columns }) => [id, columns])));
}
