import { type Db, type NewRow, notFound, type Row, type RowChange, type Tx } from "../platform";

export type Spot = Row<"match_players">;

export const insertMatch = (db: Db, match: NewRow<"matches">) =>
  db.insertInto("matches").values(match).returningAll().executeTakeFirstOrThrow();

export const getMatchRow = (db: Db, id: string) =>
  db
    .selectFrom("matches")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("Match"));

export const updateMatch = (db: Db, id: string, change: RowChange<"matches">) =>
  db
    .updateTable("matches")
    .set(change)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const spotsOf = (db: Db, matchId: string) =>
  db.selectFrom("match_players").selectAll().where("match_id", "=", matchId).execute();

export const saveSpot = (db: Db, spot: Spot) =>
  db
    .insertInto("match_players")
    .values(spot)
    .onConflict((same) => same.columns(["match_id", "user_id"]).doUpdateSet(spot))
    .execute();

export const deleteSpot = (db: Db, { match_id, user_id }: Spot) =>
  db
    .deleteFrom("match_players")
    .where(({ and }) => and({ match_id, user_id }))
    .execute();

export const holdsOf = ({ db, now }: Tx, playerId: string) =>
  db
    .selectFrom("match_players")
    .select("match_id")
    .where("user_id", "=", playerId)
    .where("held_until", ">", now)
    .execute();

const lockedMatches = ({ db }: Tx) =>
  db
    .selectFrom("matches")
    .innerJoin("bookings", "bookings.id", "matches.booking_id")
    .select("matches.id")
    .forNoKeyUpdate("bookings");

export const matchesWithLapsedHolds = (tx: Tx) =>
  lockedMatches(tx)
    .innerJoin("match_players", "match_players.match_id", "matches.id")
    .where("held_until", "<=", tx.now)
    .orderBy("held_until");

export const matchesToSettle = (tx: Tx) =>
  lockedMatches(tx).where("settle_after", "<", tx.now).orderBy("settle_after");
