import { CompiledQuery, sql } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import type { Db } from "../platform";

const LATEST_VERSION = "(select coalesce(max(version), 0) from venue_versions)";

export async function readCatalogueVersion(db: Db) {
  const latest = db.selectNoFrom(sql.raw<number>(LATEST_VERSION).as("version"));
  return (await latest.executeTakeFirstOrThrow()).version;
}

/** Oldest first. `venue` is null for one that is no longer listed. */
export const readChangesSince = (db: Db, version: number, limit: number) =>
  db
    .selectFrom("venue_versions")
    .select((change) => [
      "venue_id",
      "version",
      jsonObjectFrom(
        change
          .selectFrom("venues")
          .selectAll("venues")
          .whereRef("venues.id", "=", "venue_versions.venue_id")
          .where("venues.active", "=", true),
      ).as("venue"),
      jsonArrayFrom(
        change
          .selectFrom("courts")
          .selectAll("courts")
          .whereRef("courts.venue_id", "=", "venue_versions.venue_id")
          .where("courts.active", "=", true)
          .orderBy("courts.id"),
      ).as("courts"),
    ])
    .where("version", ">", version)
    .orderBy("version")
    .limit(limit)
    .execute();

export type Stretch = { first: number; last: number };

const TAKEN_HOURS = `
  select ${LATEST_VERSION} as version, to_json(array(
    select (
      select coalesce(bit_or(1 << (hour - stretch.first)), 0) from slot_claims
      where court_id = court.id and hour between stretch.first and stretch.last
    )
    from unnest(string_to_array($1, ',')::uuid[]) with ordinality as court (id, place),
      unnest($2::int[], $3::int[]) with ordinality as stretch (first, last, place)
    order by court.place, stretch.place
  )) as taken`;

/** For each court and then each stretch, a number whose bit `n` says that `first + n` is taken. */
export async function readTakenHours(db: Db, courtIds: string[], stretches: Stretch[]) {
  const values = [
    courtIds.join(),
    stretches.map(({ first }) => first),
    stretches.map(({ last }) => last),
  ];
  const { rows } = await db.executeQuery<{ version: number; taken: number[] }>(
    CompiledQuery.raw(TAKEN_HOURS, values),
  );
  return rows[0]!;
}

export async function readFavourites(db: Db, userId: string) {
  const rows = await db
    .selectFrom("favourites")
    .select("venue_id")
    .where("user_id", "=", userId)
    .execute();
  return new Set(rows.map((row) => row.venue_id));
}

export const insertFavourite = (db: Db, user_id: string, venue_id: string) =>
  db
    .insertInto("favourites")
    .values({ user_id, venue_id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteFavourite = (db: Db, userId: string, venueId: string) =>
  db
    .deleteFrom("favourites")
    .where("user_id", "=", userId)
    .where("venue_id", "=", venueId)
    .execute();
