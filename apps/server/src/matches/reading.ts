import type { Instant, MatchWithPlayers, PageQuery, Person, PublicMatch } from "@futsal/core";
import { sql } from "kysely";
import { IS_PRESENT } from "../auth";
import { getPayment } from "../payments";
import { type Db, notFound, pageByTime } from "../platform";

type ViewerId = string | null | undefined;

const mySpot = (viewerId: ViewerId) =>
  viewerId
    ? sql<PublicMatch["my_spot"]>`case when host_id = ${viewerId} then 'host' else (
        select case when joined_at is null then 'held' else 'joined' end from match_players
        where match_players.match_id = matches.id and user_id = ${viewerId}) end`
    : sql<PublicMatch["my_spot"]>`null`;

export const matchesSeenBy = (db: Db, viewerId: ViewerId) =>
  db
    .selectFrom("matches")
    .innerJoin("venues", "venues.id", "matches.venue_id")
    .select(["matches.id", "booking_id", "host_id", "matches.venue_id", "matches.status"])
    .select(["matches.starts_at", "matches.ends_at", "venues.name as venue_name", "area"])
    .select(["slots_total", "host_spots", "spots_left", "share_npr", "skill"])
    .select(mySpot(viewerId).as("my_spot"));

// Written out, since a parameter would not match the partial index.
const aheadOf = (now: Instant) => sql<boolean>`status in ('open', 'full') and starts_at > ${now}`;

const idsWithSpotOf = (db: Db, playerId: string) =>
  db.selectFrom("match_players").select("match_id as id").where("user_id", "=", playerId);

export const listMatches = (db: Db, viewerId: ViewerId, page: PageQuery, now: Instant) =>
  pageByTime(
    matchesSeenBy(db, viewerId).where(aheadOf(now)),
    { table: "matches", time: "starts_at", direction: "asc" },
    page,
  );

export function listOwnMatches(db: Db, playerId: string, page: PageQuery) {
  const hosted = db.selectFrom("matches").select("id").where("host_id", "=", playerId);
  const own = idsWithSpotOf(db, playerId).unionAll(hosted);
  return pageByTime(
    matchesSeenBy(db, playerId).where("matches.id", "in", own),
    { table: "matches", time: "starts_at", direction: "desc" },
    page,
  );
}

/** The matches still ahead in which a player holds, or has paid for, a spot. */
export const comingSpotsOf = (db: Db, playerId: string, now: Instant): Promise<PublicMatch[]> =>
  matchesSeenBy(db, playerId)
    .where("matches.id", "in", idsWithSpotOf(db, playerId))
    .where(aheadOf(now))
    .execute();

/** Null for someone who has been suspended or has asked to be deleted. */
const personIn = (column: string) => sql<Person | null>`(
  select json_build_object('id', id, 'display_name', display_name, 'avatar_url', avatar_url)
  from users
  where id = ${sql.ref(column)} and ${IS_PRESENT})`;

const paidPlayers = sql<(Person | null)[]>`(
  select coalesce(json_agg(${personIn("user_id")} order by joined_at, payment_id), '[]')
  from match_players where match_players.match_id = matches.id and joined_at is not null)`;

async function holdOf(db: Db, match_id: string, user_id: string) {
  const spot = await db
    .selectFrom("match_players")
    .selectAll()
    .where(({ and }) => and({ match_id, user_id }))
    .executeTakeFirst();
  if (!spot?.held_until) return null;
  return { expires_at: spot.held_until, payment: await getPayment(db, spot.payment_id) };
}

export async function readMatch(db: Db, viewerId: ViewerId, id: string): Promise<MatchWithPlayers> {
  // In this order, a share seen to have been paid has always had its effect on the match.
  const hold = viewerId ? await holdOf(db, id, viewerId) : null;
  const match = await matchesSeenBy(db, viewerId)
    .innerJoin("bookings", "bookings.id", "booking_id")
    .innerJoin("courts", "courts.id", "court_id")
    .select(["venues.address as venue_address", "courts.name as court_name"])
    .select([personIn("host_id").as("host"), paidPlayers.as("players")])
    .where("matches.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("Match"));
  return { ...match, my_hold: match.my_spot === "held" ? hold : null };
}
