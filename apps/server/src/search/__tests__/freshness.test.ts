import { searchApi } from "@futsal/core";
import { expect } from "vitest";
import { openVenue, TEST_DATABASE_URL } from "../../testing";
import { test } from "../../testing/vitest";
import { cardsFor, namesFor, stock } from "./stock";

test("what another process writes shows in the very next answer", async ({ server }) => {
  const { db, guest } = server;
  expect(await namesFor(guest, { q: "dhuku" })).toEqual([]);
  await stock(server, { name: "Dhuku" });
  expect(await namesFor(guest, { q: "dhuku" })).toEqual(["Dhuku"]);

  await db.updateTable("courts").set({ price_npr: 900 }).execute();
  expect(await cardsFor(guest)).toMatchObject([{ lowest_price_npr: 900 }]);

  await db.updateTable("venues").set({ name: "Maidan" }).execute();
  expect(await namesFor(guest, { q: "dhuku" })).toEqual([]);

  await db.updateTable("venues").set({ area: "Thamel" }).execute();
  expect(await guest.call(searchApi.suggestions, { query: { q: "tham" } })).toMatchObject({
    areas: [{ name: "Thamel" }],
    venues: [{ name: "Maidan" }],
  });

  await db.deleteFrom("courts").execute();
  expect((await guest.call(searchApi.areas)).data).toEqual([]);
});

test("hundreds of changes at once all show", async ({ server }) => {
  for (let count = 0; count < 250; count++) await stock(server);
  const areas = async () => (await server.guest.call(searchApi.areas)).data;
  expect(await areas()).toMatchObject([{ venue_count: 250 }]);

  await server.db.updateTable("venues").set({ area: "Thamel" }).execute();
  for (const answer of await Promise.all([areas(), areas(), areas()])) {
    expect(answer).toMatchObject([{ name: "Thamel", venue_count: 250 }]);
  }
});

// The embedded database has one connection, so its transactions cannot overlap.
test.runIf(TEST_DATABASE_URL)(
  "a change begun first and committed last is not missed",
  async ({ server }) => {
    const slow = await stock(server, { name: "Before" });
    await server.db.transaction().execute(async (tx) => {
      await tx.updateTable("venues").set({ name: "After" }).where("id", "=", slow.id).execute();
      await stock(server, { name: "Quick" });
      expect(await namesFor(server.guest)).toEqual(["Before", "Quick"]);
    });
    expect(await namesFor(server.guest)).toEqual(["After", "Quick"]);
  },
);

test("a venue that a restored backup never had leaves the search", async ({ server }) => {
  const names = async () =>
    (await server.guest.call(searchApi.venues)).data.map(({ name }) => name);
  await openVenue(server, { venue: { name: "Earlier" } });
  const { venue } = await openVenue(server, { venue: { name: "Later" } });
  expect(await names()).toEqual(["Earlier", "Later"]);

  await server.db.deleteFrom("courts").where("venue_id", "=", venue.id).execute();
  await server.db.deleteFrom("venues").where("id", "=", venue.id).execute();
  await server.db.deleteFrom("venue_versions").where("venue_id", "=", venue.id).execute();
  expect(await names()).toEqual(["Earlier"]);
});
