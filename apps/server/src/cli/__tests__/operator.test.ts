import { bookingsApi, venuesApi } from "@futsal/core";
import { expect } from "vitest";
import { at, book, openVenue } from "../../testing";
import { fromToday, futsal } from "../../testing/command";
import { newDatabase, postgresTest as test, testServerOn } from "./deployment";

async function marketplace(venue = {}) {
  const DATABASE_URL = await newDatabase();
  const server = await testServerOn(DATABASE_URL);
  const run = (...args) => futsal(args, { DATABASE_URL });
  return {
    server,
    run,
    player: await server.signUp("player"),
    ...(await openVenue(server, { venue })),
  };
}

/** Commands keep the real time, so the server's clock is set to it. */
async function bookedMarketplace() {
  const market = await marketplace();
  await market.server.moveClockTo(new Date().toISOString());
  const booking = await book(market.player, market.court, { starts_at: fromToday(19, 3) });
  const reread = () => market.player.call(bookingsApi.get, { params: booking });
  return { ...market, booking, reread };
}

test("an unlisted venue stays hidden until the operator lists it again", async () => {
  const { run, owner, player, venue, court } = await marketplace({ name: "हिमाल \u001b[2J Arena" });
  const statusForPlayers = async () =>
    (await player.attempt(venuesApi.get, { params: venue })).status;

  await run("venues", "unlist", venue.id);
  expect(await statusForPlayers()).toBe(404);
  await expect(book(player, court)).rejects.toThrow("court_closed");
  await expect(
    owner.call(venuesApi.update, { params: venue, body: { active: true } }),
  ).rejects.toThrow("venue_barred");

  const { stdout } = await run("venues");
  expect(stdout).toMatch(new RegExp(`${venue.id}.*हिमाल.*unlisted by you`));
  expect(stdout).not.toContain("\u001b");

  await run("venues", "relist", venue.id);
  expect(await statusForPlayers()).toBe(200);
});

test("unlisting cancels bookings only when told to, and then refunds them in full", async () => {
  const { server, run, venue, reread } = await bookedMarketplace();
  expect(await run("venues", "unlist", venue.id)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/1 future booking.*--cancel-bookings/),
  });
  expect(await server.guest.call(venuesApi.get, { params: venue })).toMatchObject({ active: true });

  await run("venues", "unlist", venue.id, "--cancel-bookings");
  expect(await reread()).toMatchObject({ status: "cancelled", cancel_reason: "venue_unlisted" });
  await server.passMinutes(10);
  expect(server.gateway.refunded()).toEqual([600]);
});

async function withStuckRefund() {
  const market = await bookedMarketplace();
  market.server.gateway.refundsFail = true;
  const { payments } = await market.player.call(bookingsApi.cancel, { params: market.booking });
  await market.server.passMinutes(60);
  market.server.gateway.refundsFail = false;
  return { ...market, refund: payments.at(-1) };
}

test("a stuck refund is listed, and can be tried again at once", async () => {
  const { server, run, refund } = await withStuckRefund();
  expect((await run("refunds")).stdout).toMatch(new RegExp(`${refund.id} . 600`));
  await run("refunds", "retry");
  await server.sweep();
  expect(server.gateway.refunded()).toEqual([600]);
  expect((await run("refunds")).stdout).toContain("No refund is waiting");
});

test("a refund settled by hand is not sent to the gateway again", async () => {
  const { server, run, refund, reread } = await withStuckRefund();
  await run("refunds", "settle", refund.id, "bank slip 42");
  await server.passMinutes(120);
  expect(server.gateway.refunded()).toEqual([]);
  expect((await reread()).payments).toMatchObject([
    { status: "refunded" },
    { status: "succeeded", provider_ref: "bank slip 42" },
  ]);
  expect(await run("refunds", "settle", refund.id, "again")).toMatchObject({ code: 1 });
});

test("a statement counts online money by Nepal's dates, and keeps names as text", async () => {
  const name = '=SUM(1;2), "हिमाल"';
  const { server, run, owner, player, venue, court } = await marketplace({ name, area: "बानेश्वर" });
  const kept = await book(player, court);
  await owner.call(bookingsApi.pay, { params: kept, body: { method: "cash", amount_npr: 1400 } });
  await server.moveClockTo(at(23.9));
  const dropped = await book(player, court, { pay: "full", starts_at: at(19, 5) });
  server.gateway.answer = "failed";
  await book(player, court, { starts_at: at(19, 6) });
  await server.moveClockTo(at(24));
  await player.call(bookingsApi.cancel, { params: dropped });

  const statement = async (from, to) => (await run("statement", "--from", from, "--to", to)).stdout;
  expect((await statement("2027-02-01", "२०२७/२/२")).split("\r\n")).toEqual([
    expect.stringMatching(/^\ufeff"venue_id",.*"owed_npr"$/),
    `"${venue.id}","'=SUM(1;2), ""हिमाल""","बानेश्वर","${owner.display_name}","'${owner.phone}",2600,2000,600`,
    "",
  ]);
  expect(await statement("2027-02-01", "2027-02-01")).toContain(",2600,0,2600\r\n");
  expect(await statement("2027-02-02", "2027-02-02")).toContain(",0,2000,-2000\r\n");
  expect(await run("statement", "--from", "2027-02-02", "--to", "2027-02-01")).toMatchObject({
    code: 1,
  });
});
