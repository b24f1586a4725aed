import * as core from "@futsal/core";
import { expect } from "vitest";
import { at, book, openVenue, TODAY } from "../../testing";
import { test } from "../../testing/vitest";

const { bookingsApi, courtsApi, ownerApi, paymentsApi, searchApi, venuesApi } = core;

const SECRETS = /Secret Walk-in|9812345678|Secret Player|Secret reason/;

async function openBusyVenue(server) {
  const { owner, venue, court } = await openVenue(server);
  const walkIn = {
    court_id: court.id,
    walk_in_name: "Secret Walk-in",
    walk_in_phone: "9812345678",
    paid_npr: 1000,
  };
  const enter = (hour) =>
    owner.call(bookingsApi.enterWalkIn, { body: { ...walkIn, starts_at: at(hour) } });
  const blockAt = (hour) => ({
    starts_at: at(hour),
    ends_at: at(hour + 1),
    reason: "Secret reason",
  });

  const played = await enter(8);
  const upcoming = await enter(12);
  const owedCash = await owner.call(bookingsApi.cancel, { params: await enter(13), body: {} });
  const pending = await book(await server.signUp("player", { name: "Secret Player" }), court, {
    pay: "counter",
    starts_at: at(14),
  });
  const block = await owner.call(courtsApi.block, { params: court, body: blockAt(15) });
  await server.moveClockTo(at(10));

  /** Each of these works when the venue's owner sends it. */
  const requests = [
    [ownerApi.dashboard, { params: venue, query: { date: TODAY } }],
    [venuesApi.update, { params: venue, body: { name: "Renamed" } }],
    [courtsApi.create, { params: venue, body: { name: "Extra", format: 5, price_npr: 1 } }],
    [courtsApi.update, { params: court, body: { price_npr: 3000 } }],
    [courtsApi.block, { params: court, body: blockAt(16) }],
    [courtsApi.blocks, { params: court }],
    [courtsApi.unblock, { params: block }],
    [bookingsApi.enterWalkIn, { body: { ...walkIn, starts_at: at(17) } }],
    [bookingsApi.get, { params: upcoming }],
    [bookingsApi.confirm, { params: pending }],
    [bookingsApi.pay, { params: upcoming, body: { method: "cash", amount_npr: 500 } }],
    [bookingsApi.cancel, { params: upcoming, body: {} }],
    [bookingsApi.markNoShow, { params: played }],
    [bookingsApi.markCashReturned, { params: owedCash }],
  ];
  return { owner, venue, court, requests };
}

const rowsOf = ({ db }) =>
  Promise.all(
    ["venues", "courts", "blocks", "bookings", "payments"].map((table) =>
      db.selectFrom(table).selectAll().orderBy("id").execute(),
    ),
  );

test("no guest, player or other owner gets through any of an owner's routes", async ({
  server,
}) => {
  const { owner, requests } = await openBusyVenue(server);
  const player = await server.signUp("player");
  const { owner: rival } = await openVenue(server);
  const before = await rowsOf(server);

  const declared = Object.entries(core)
    .flatMap(([name, api]) => (name.endsWith("Api") ? Object.values(api) : []))
    .filter(({ access }) => access === "owner");
  const untried = declared.filter((endpoint) => !requests.some(([tried]) => tried === endpoint));
  expect(untried, "only routes that name nobody's data").toEqual([
    venuesApi.create,
    venuesApi.mine,
  ]);

  for (const [endpoint, input] of requests) {
    const replies = await Promise.all(
      [server.guest, player, rival].map((client) => client.attempt(endpoint, input)),
    );
    expect(
      replies.map(({ status }) => status),
      endpoint.path,
    ).toEqual([401, endpoint.access === "owner" ? 403 : 404, 404]);
    expect(JSON.stringify(replies)).not.toMatch(SECRETS);
  }
  expect(await rowsOf(server)).toEqual(before);

  for (const [endpoint, input] of requests) {
    expect((await owner.attempt(endpoint, input)).status, endpoint.path).toBe(200);
  }
});

test("what others may read holds no name, phone or block reason", async ({ server }) => {
  const { owner, venue, court } = await openBusyVenue(server);
  const reads = [
    [venuesApi.get, { params: venue }],
    [venuesApi.slots, { params: venue, query: { date: TODAY } }],
    [venuesApi.days, { params: venue }],
    [searchApi.venues, {}],
    [bookingsApi.list, { query: { venue_id: venue.id } }],
    [bookingsApi.list, { query: { court_id: court.id } }],
    [paymentsApi.ledger, {}],
  ];
  const readAs = async (client) =>
    JSON.stringify(
      await Promise.all(reads.map(([endpoint, input]) => client.attempt(endpoint, input))),
    );
  const rival = await server.signUp("owner");

  expect(await readAs(owner)).toMatch(SECRETS);
  for (const client of [server.guest, await server.signUp("player"), rival]) {
    expect(await readAs(client)).not.toMatch(SECRETS);
  }
  expect((await rival.call(venuesApi.mine)).data).toEqual([]);
});
