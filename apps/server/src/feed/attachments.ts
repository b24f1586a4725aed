import {
  type Instant,
  type NewPost,
  type OpenHours,
  periodOf,
  type Post,
  type PostedSlot,
  priceOfPeriod,
  problemWithHours,
  type PublicMatch,
  type Tariff,
  toInstant,
} from "@futsal/core";
import { sql } from "kysely";
import { matchesSeenBy } from "../matches";
import { type Db, notFound, refused, type Tx } from "../platform";
import { isClaimed } from "../venues";

// Most posts have nothing attached, and `case` spares them the subqueries.

export const authorVenueColumn = sql<Post["author_venue"]>`case when users.role = 'owner' then (
  select to_json(venue) from (
    select id, name from venues where owner_id = posts.author_id and active
    order by id is distinct from posts.venue_id, created_at limit 1
  ) venue) end`.as("author_venue");

export const venueColumn = sql<Post["venue"]>`case when posts.venue_id is not null then (
  select to_json(terms) from (
    select id, name, area, deposit_pct, allow_counter_payment, refund_policy
    from venues where id = posts.venue_id and active
  ) terms) end`.as("venue");

type SlotFacts = Tariff &
  Pick<PostedSlot, "court_id" | "court_name" | "starts_at"> & {
    active: boolean;
    open_hours: OpenHours;
    claimed: boolean;
  };

export const slotColumn = sql<SlotFacts | null>`case when posts.court_id is not null then (
  select to_json(facts) from (
    select posts.court_id, posts.starts_at, courts.name as court_name, courts.active, open_hours,
      price_npr, peak_price_npr, peak_start, peak_end,
      ${isClaimed(sql.ref("posts.court_id"), sql.ref("posts.starts_at"))} as claimed
    from courts, venues
    where courts.id = posts.court_id and venues.id = posts.venue_id and venues.active
  ) facts) end`.as("slot");

export const matchColumn = (db: Db, readerId?: string) =>
  sql<Post["match"]>`case when posts.match_id is not null then (
    select to_json(seen) from ${matchesSeenBy(db, readerId)} seen where id = posts.match_id
  ) end`.as("match");

export const presentMatch = (match: PublicMatch): PublicMatch => ({
  ...match,
  starts_at: toInstant(match.starts_at),
  ends_at: toInstant(match.ends_at),
});

export function presentSlot(facts: SlotFacts, now: Instant): PostedSlot {
  const { court_id, court_name, active, open_hours, claimed } = facts;
  const hour = periodOf(toInstant(facts.starts_at), 1);

  function state() {
    if (hour.starts_at <= now) return "past";
    if (claimed) return "taken";
    return active && !problemWithHours(hour, open_hours, now, "player") ? "free" : "closed";
  }

  const price_npr = priceOfPeriod(facts, hour);
  return { court_id, court_name, starts_at: hour.starts_at, hours: 1, price_npr, state: state() };
}

/** A post may have waited in an outbox, so an hour that is taken or past by now is accepted. */
export async function findAttachedVenue(tx: Tx, { venue_id, slot }: NewPost) {
  const id = slot
    ? tx.db.selectFrom("courts").select("venue_id").where("id", "=", slot.court_id)
    : venue_id;
  if (!id) return undefined;

  const venue = await tx.db
    .selectFrom("venues")
    .select(["id", "area", "open_hours"])
    .where("id", "=", id)
    .where("active", "=", true)
    .executeTakeFirst();
  if (!venue) throw notFound(slot ? "Court" : "Venue");
  if (venue_id && venue_id !== venue.id) {
    throw refused("conflicting_fields", "That court is at another venue");
  }

  const hour = slot && periodOf(slot.starts_at, 1);
  const problem = hour && problemWithHours(hour, venue.open_hours, tx.now, "player");
  if (problem && problem !== "already_started") {
    throw refused(problem, "The venue does not offer that hour");
  }
  return venue;
}

export const findAttachedMatch = (tx: Tx, { match_id }: NewPost) =>
  match_id
    ? matchesSeenBy(tx.db, null)
        .where("matches.id", "=", match_id)
        .executeTakeFirstOrThrow(() => notFound("Match"))
    : undefined;
