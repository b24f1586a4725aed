import { setTimeout as sleep } from "node:timers/promises";
import { sumOf } from "@futsal/core";
import { sql } from "kysely";
import type { Cluster } from "./cluster";
import type { Market } from "./market";

// From the rows themselves, and not from the claims that are meant to keep them apart.
const OVERLAPS = `
  select court_id from (
    select court_id, starts_at, ends_at from bookings where status <> 'cancelled'
    union all select court_id, starts_at, ends_at from blocks
  ) as held, generate_series(starts_at, ends_at - interval '1 hour', '1 hour') as hour
  group by court_id, hour having count(*) > 1`;

const STORED: Record<keyof Market["acknowledged"], string> = {
  bookings: "select id from bookings",
  cancellations: "select id from bookings where status = 'cancelled'",
  payments: "select id from payments where status in ('succeeded', 'refunded')",
  joins: `
    select match_id || ' ' || user_id from match_players where joined_at is not null
    union select match_id || ' ' || user_id from payments
    where status = 'refunded' and match_id in (select id from matches where status = 'cancelled')`,
  messages: "select body from messages",
};

const REPEATED_MESSAGES = "select body from messages group by body having count(*) > 1";

const ONLINE_LEDGER = `
  select id || ' ' || amount_npr from payments where method = 'online' and status <> 'failed'`;

const BOOKINGS_OFF_THEIR_LEDGER = `
  select id from bookings where paid_npr - coalesce(refund_npr, 0) + shares_npr <> (
    select coalesce(sum(case when kind = 'refund' then -amount_npr else amount_npr end), 0)
    from payments where booking_id = bookings.id and status <> 'failed')`;

const OVERFULL_MATCHES = `
  select id from matches
  where host_spots + (select count(*) from match_players where match_id = id) > slots_total`;

async function column({ db }: Cluster, query: string) {
  const { rows } = await sql.raw<Record<string, string>>(query).execute(db);
  return new Set(rows.flatMap(Object.values<string>));
}

const countMissing = (wanted: Set<string>, from: Set<string>) =>
  [...wanted].filter((each) => !from.has(each)).length;

/** Waits for the sweeps to retry every unanswered gateway call, without their minutes of backoff. */
export async function finishPayments(cluster: Cluster) {
  await cluster.gateway.calmDown();
  do {
    await column(cluster, "update payments set retry_at = created_at where retry_at > created_at");
    await sleep(5000);
  } while ((await column(cluster, "select id from payments where retry_at is not null")).size > 0);
}

/** For each check, how many rows break it. */
export async function countFaults(cluster: Cluster, { acknowledged }: Market) {
  const read = (query: string) => column(cluster, query);
  const lost = Object.entries(acknowledged).map(async ([kind, promised]) =>
    countMissing(promised, await read(STORED[kind as keyof typeof STORED])),
  );

  const { charges, refunds } = cluster.gateway.books;
  const moved = [...[...charges].filter(([, { status }]) => status === "succeeded"), ...refunds];
  const atGateway = new Set(moved.map(([id, { amount }]) => `${id} ${amount}`));
  const inLedger = await read(ONLINE_LEDGER);

  return {
    "no overlap": (await read(OVERLAPS)).size,
    "no acknowledged write lost": sumOf(await Promise.all(lost)),
    "no booking twice": countMissing(await read(STORED.bookings), acknowledged.bookings),
    "no message twice": (await read(REPEATED_MESSAGES)).size,
    "no match overfull": (await read(OVERFULL_MATCHES)).size,
    "the ledger equals the gateway's record":
      countMissing(inLedger, atGateway) + countMissing(atGateway, inLedger),
    "each booking equals its ledger": (await read(BOOKINGS_OFF_THEIR_LEDGER)).size,
    "every kind of write was made": Object.values(acknowledged).filter(({ size }) => !size).length,
  };
}
