import type { ServerInfo } from "@futsal/core";
import { type Migration, Migrator, sql } from "kysely";
import type { Db } from "./database";
import { MIGRATIONS } from "./migrations";

/** The embedded engine takes one statement at a time, and a DO block is one. */
const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(`do $migration$ begin ${statements} end $migration$`).execute(db);
  },
});

/** Brings the schema up to date. The migrator holds a lock, so processes may start together. */
export async function migrate(db: Db, migrations = MIGRATIONS) {
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(migrations).map(([name, up]) => [name, toMigration(up)]));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}

export const readInstallation = (db: Db) =>
  db.selectFrom("installation").select("mode").where("id", "=", 1).executeTakeFirstOrThrow();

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
