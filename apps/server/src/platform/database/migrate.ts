import type { ServerInfo } from "@futsal/core";
import { type Migration, Migrator, sql } from "kysely";
import type { Db } from "./database";
import { MIGRATIONS } from "./migrations";
import { prepared } from "./prepared";

/** The embedded engine takes one statement at a time, and a DO block is one. */
const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(`do $migration$ begin ${statements} end $migration$`).execute(db);
  },
});

async function appliedMigrations(db: Db) {
  const table = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

/** Code that does not know every table could leave them inconsistent, so it keeps out. */
async function countPending(db: Db, migrations: typeof MIGRATIONS) {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) {
    throw new Error(`This database has a newer schema (${unknown}). Install a newer futsal`);
  }
  return Object.keys(migrations).length - applied.length;
}

export async function checkUpToDate(db: Db) {
  if ((await countPending(db, MIGRATIONS)) > 0) {
    throw new Error("This database is not up to date. Start the server on it first");
  }
}

/** Brings the schema up to date. The migrator holds a lock, so processes may start together. */
export async function migrate(db: Db, migrations = MIGRATIONS) {
  if ((await countPending(db, migrations)) === 0) return;
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(migrations).map(([name, up]) => [name, toMigration(up)]));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

const installation = prepared((db) =>
  db.selectFrom("installation").select("mode").where("id", "=", 1),
);

export const readInstallation = async (db: Db) => (await installation(db, {}))[0]!;

/** Anyone can sign in as anyone in the demo, so its data and real data must never mix. */
export async function claimForMode(db: Db, mode: ServerInfo["mode"]) {
  await db
    .insertInto("installation")
    .values({ id: 1, mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const owner = await readInstallation(db);
  if (owner.mode !== mode) {
    throw new Error(`This database was made in ${owner.mode} mode, so ${mode} mode cannot open it`);
  }
}
