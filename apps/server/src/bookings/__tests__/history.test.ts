import { bookingsApi, paymentsApi } from "@futsal/core";
import { expect } from "vitest";
import { at, book } from "../../testing";
import { test } from "./court-test";

async function allPages(client, endpoint, query) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(endpoint, { query: { ...query, limit: 2, cursor } });
    items.push(...page.data);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}

test("pages of upcoming and past bookings, and of the ledger, add up to the whole", async ({
  server,
  scene,
}) => {
  const bookings = [];
  for (const hour of [14, 10, 16, 11, 15, 12, 13])
    bookings.push(await scene.book({ starts_at: at(hour) }));
  await scene.owner.call(bookingsApi.cancel, { params: bookings[0] });
  await server.moveClockTo(at(12.5));

  const startsOf = async (when) =>
    (await allPages(scene.player, bookingsApi.list, { when })).map(({ starts_at }) => starts_at);
  expect(await startsOf("upcoming")).toEqual([at(12), at(13), at(15), at(16)]);
  expect(await startsOf("past")).toEqual([at(14), at(11), at(10)]);

  const ledger = await allPages(scene.player, paymentsApi.ledger);
  expect(ledger.map(({ booking_id }) => booking_id)).toEqual(
    [...bookings, bookings[0]].reverse().map(({ id }) => id),
  );
  expect(await scene.player.call(paymentsApi.totals)).toMatchObject({
    paid_npr: 4200,
    refunded_npr: 600,
    net_npr: 3600,
  });
});

test("the usual slot is the next free turn of the weekly hour booked most", async ({
  server,
  scene,
}) => {
  const usual = () => scene.player.call(bookingsApi.usual);
  expect(await usual()).toBeNull();

  for (const starts_at of [at(19, 2), at(19, 9), at(7, 12)])
    await scene.book({ starts_at, hours: 2 });
  expect((await usual()).slot).toMatchObject({ starts_at: at(19, 16), hours: 2, price_npr: 4000 });

  await book(await server.signUp("player"), scene.court, { starts_at: at(20, 16) });
  expect((await usual()).slot.starts_at).toBe(at(19, 23));
});
