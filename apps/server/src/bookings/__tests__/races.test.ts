import { randomUUID } from "node:crypto";
import { bookingsApi, courtsApi, hourStartsIn, periodOf, sumOf } from "@futsal/core";
import { sql } from "kysely";
import { expect } from "vitest";
import { addCourt, at, book, bookingBody } from "../../testing";
import { test } from "./court-test";

const signUpPlayers = (server, count) =>
  Promise.all(Array.from({ length: count }, () => server.signUp("player")));

const statusesOf = (replies) => new Set(replies.map(({ status }) => status));

/** Players, walk-ins and blocks all reach for overlapping hours of one court at once. */
async function stampede(server, { owner, court }, attempts) {
  const players = await signUpPlayers(server, attempts / 2);
  const replies = await Promise.all(
    Array.from({ length: attempts }, (_, index) => {
      const wanted = { starts_at: at(6 + ((index * 5) % 13), 2), hours: 1 + (index % 3) };
      if (index % 2 === 0)
        return players[index / 2].attempt(bookingsApi.create, { body: bookingBody(court, wanted) });
      if (index % 4 === 1)
        return owner.attempt(courtsApi.block, {
          params: court,
          body: periodOf(wanted.starts_at, wanted.hours),
        });
      return owner.attempt(bookingsApi.enterWalkIn, {
        body: { ...wanted, court_id: court.id, walk_in_name: "Ram", paid_npr: 500 },
      });
    }),
  );
  const winners = replies.flatMap(({ data }) => data ?? []);
  const hoursSold = winners.flatMap(hourStartsIn);
  return { replies, winners, soldTwice: hoursSold.length - new Set(hoursSold).size };
}

test("twenty players paying for one hour make one booking and one charge", async ({
  server,
  scene,
}) => {
  const players = await signUpPlayers(server, 20);
  const body = bookingBody(scene.court);
  const replies = await Promise.all(
    players.map((player) => player.attempt(bookingsApi.create, { body })),
  );
  const refusal = { status: 409, error: { code: "slot_taken", message: "Slot just taken" } };
  expect(replies.filter(({ error }) => error)).toEqual(Array(19).fill(refusal));
  expect(server.gateway.charged()).toEqual([600]);
});

test("200 mixed attempts leave no overlap, no failure and no charge for a loser", async ({
  server,
  scene,
}) => {
  const { replies, winners, soldTwice } = await stampede(server, scene, 200);
  expect(statusesOf(replies)).toEqual(new Set([200, 409]));
  expect(soldTwice).toBe(0);
  const paidOnline = winners.filter(({ source }) => source === "online");
  expect(server.gateway.charges.size).toBe(paidOnline.length);
  expect(server.gateway.held()).toBe(sumOf(paidOnline.map(({ deposit_npr }) => deposit_npr)));
});

test("the same stampede sells hours twice once the claims' key is dropped", async ({
  server,
  scene,
}) => {
  await sql`alter table slot_claims drop constraint slot_claims_pkey`.execute(server.db);
  expect((await stampede(server, scene, 20)).soldTwice).toBeGreaterThan(0);
});

test("neither a walk-in nor a block displaces an unpaid hold", async ({ server, scene }) => {
  server.gateway.answer = "later";
  const { court_id, starts_at, ends_at } = await scene.book();
  const replies = [
    await scene.owner.attempt(bookingsApi.enterWalkIn, {
      body: { court_id, starts_at, walk_in_name: "Ram", paid_npr: 0 },
    }),
    await scene.owner.attempt(courtsApi.block, {
      params: scene.court,
      body: { starts_at, ends_at },
    }),
  ];
  expect(statusesOf(replies)).toEqual(new Set([409]));
});

test("moves that cross between two courts are both refused, without a deadlock", async ({
  server,
  scene,
}) => {
  const courts = [scene.court, await addCourt(scene.owner, scene.venue.id, { name: "Court B" })];
  const players = await signUpPlayers(server, 16);
  const bookings = await Promise.all(
    players.map((player, index) =>
      book(player, courts[index % 2], { starts_at: at(10 + Math.floor(index / 2), 3) }),
    ),
  );
  const replies = await Promise.all(
    bookings.map((booking, index) =>
      players[index].attempt(bookingsApi.move, {
        params: booking,
        body: { court_id: courts[1 - (index % 2)].id, starts_at: booking.starts_at },
      }),
    ),
  );
  expect(statusesOf(replies)).toEqual(new Set([409]));
});

test("the database refuses an overlap written as plain SQL", async ({ server, scene }) => {
  const { id } = await scene.book();
  const row = await server.db
    .selectFrom("bookings")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  const overlap = { id: randomUUID(), court_id: row.court_id, ...periodOf(at(19.5, 2), 1) };
  const insert = (table, values) => server.db.insertInto(table).values(values).execute();
  const twin = { ...row, ...overlap, timeline: "[]" };

  await expect(insert("bookings", twin)).rejects.toThrow(/slot_claims_pkey/);
  await expect(insert("blocks", overlap)).rejects.toThrow(/slot_claims_pkey/);
  await insert("bookings", { ...twin, status: "cancelled" });
  await expect(sql`update bookings set status = 'confirmed'`.execute(server.db)).rejects.toThrow(
    /slot_claims_pkey/,
  );
});
