import { execFile } from "node:child_process";
import { promisify } from "node:util";
import {
  bookingsApi,
  matchesApi,
  notificationsApi,
  paymentsApi,
  searchApi,
  venuesApi,
} from "@futsal/core";
import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished } from "vitest";
import { postgresProgram } from "../../../../../scripts/programs";
import { createWorld } from "../../__tests__/walk/world";
import { digestOf } from "../../platform";
import { migrate } from "../../platform/database/migrate";
import { MIGRATIONS } from "../../platform/database/migrations";
import { openPostgres } from "../../platform/database/postgres";
import { at, book, createClient, TODAY } from "../../testing";
import { futsal } from "../../testing/command";
import {
  newDatabase,
  newDeployment,
  newFolder,
  postgresTest as test,
  testServerOn,
} from "./deployment";

const [OWNER, PLAYER, VENUE, COURT, BOOKING] = Array.from({ length: 5 }, () => crypto.randomUUID());
const POLICY = '{"full_refund_hours": 6, "partial_refund_hours": 3, "partial_pct": 50}';

// Plain SQL, since the code that wrote the first schema's rows is not the code under test.
const ROWS_OF_FIRST_SCHEMA = `
  insert into users (id, role, display_name, phone, created_at) values
    ('${OWNER}', 'owner', 'सीता राई', '+9779851000001', '${at(0)}'),
    ('${PLAYER}', 'player', 'Ram', '+9779851000002', '${at(0)}');
  insert into sessions values ('${digestOf("old-token")}', '${PLAYER}', '${at(0)}');
  insert into venues (id, owner_id, name, address, area, lat, lng, open_hours, deposit_pct,
      allow_counter_payment, refund_policy, created_at)
    values ('${VENUE}', '${OWNER}', 'हिमाल फुटसल', 'Ring Road', 'Balaju', 27.73, 85.3,
      '{"mon": ["18:00", "21:00"]}', 30, true, '${POLICY}', '${at(0)}');
  insert into courts (id, venue_id, name, format, price_npr)
    values ('${COURT}', '${VENUE}', 'A', 5, 2000);
  insert into blocks values (gen_random_uuid(), '${COURT}', '${at(20)}', '${at(21)}', 'Repairs');
  insert into bookings (id, code, venue_id, court_id, player_id, starts_at, ends_at, price_npr,
      deposit_pct, deposit_npr, paid_npr, refund_policy, source, status, created_at)
    values ('${BOOKING}', 'ACDEFH', '${VENUE}', '${COURT}', '${PLAYER}', '${at(19)}', '${at(20)}',
      2000, 30, 600, 600, '${POLICY}', 'online', 'confirmed', '${at(0)}');
  insert into payments (id, booking_id, venue_id, user_id, amount_npr, kind, method, status,
      created_at, settled_at)
    values (gen_random_uuid(), '${BOOKING}', '${VENUE}', '${PLAYER}', 600, 'deposit', 'online',
      'succeeded', '${at(0)}', '${at(0)}');
  insert into notifications values (gen_random_uuid(), '${PLAYER}', null, 'booking_confirmed',
    '{"title": "Confirmed", "body": "See you", "link": "/bookings"}', '${at(0)}');`;

function connectTo(url) {
  const { db, close } = openPostgres(url, pino({ level: "error" }));
  onTestFinished(close);
  return db;
}

test("the newest code finds everything in a database filled at the first schema", async () => {
  const url = await newDatabase();
  const db = connectTo(url);
  await migrate(db, Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 1)));
  await sql.raw(ROWS_OF_FIRST_SCHEMA).execute(db);
  expect((await futsal(["venues"], { DATABASE_URL: url })).stderr).toContain("not up to date");

  const server = await testServerOn(url);
  const { call } = createClient(server.url, "old-token");
  const found = await call(searchApi.venues, { query: { q: "himal" } });
  expect(found.data).toMatchObject([{ id: VENUE, name: "हिमाल फुटसल", lowest_price_npr: 2000 }]);
  const grid = await call(venuesApi.slots, { params: { id: VENUE }, query: { date: TODAY } });
  expect(grid.courts[0].slots.map(({ state }) => state)).toEqual(["free", "booked", "blocked"]);
  expect((await call(bookingsApi.list)).data).toMatchObject([{ id: BOOKING, paid_npr: 600 }]);
  expect(await call(paymentsApi.totals)).toMatchObject({ net_npr: 600 });
  expect((await call(notificationsApi.list)).data).toHaveLength(1);

  await call(matchesApi.create, {
    body: { booking_id: BOOKING, slots_total: 10, skill: "casual" },
  });
  await call(bookingsApi.cancel, { params: { id: BOOKING } });
  expect(server.gateway.refunded()).toEqual([600]);
});

test("an older server refuses a newer schema", async () => {
  const { settings } = await newDeployment();
  const newer = { ...MIGRATIONS, "9999-leagues": "create table leagues (id uuid);" };
  await migrate(connectTo(settings.DATABASE_URL), newer);
  expect(await futsal(["serve"], settings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("newer schema (9999-leagues)"),
  });
});

async function contentsOf(db) {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const query = sql`select stored::text from ${sql.table(name)} as stored order by 1`;
    contents[name] = (await query.execute(db)).rows;
  }
  return contents;
}

test("a restored pg_dump holds every row, and still refuses a double booking", async () => {
  const [source, target] = [await newDatabase(), await newDatabase()];
  const original = await testServerOn(source);
  const { player, court } = await createWorld(original);

  const run = (program, ...args) => promisify(execFile)(postgresProgram(program), args);
  const file = `${await newFolder()}/futsal.dump`;
  await run("pg_dump", "--format=custom", `--file=${file}`, source);
  await run("pg_restore", "--no-owner", "--single-transaction", `--dbname=${target}`, file);

  const restored = await testServerOn(target);
  expect(await contentsOf(restored.db)).toEqual(await contentsOf(original.db));
  const returning = createClient(restored.url, player.token);
  await expect(book(returning, court)).rejects.toThrow("slot_taken");
  expect(await book(returning, court, { starts_at: at(21) })).toMatchObject({ paid_npr: 600 });
});
