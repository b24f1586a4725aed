import { bookingsApi, venuesApi } from "@futsal/core";
import { expect } from "vitest";
import { addCourt, at, openVenue } from "../../testing";
import { test } from "./court-test";

const move = (scene, booking, changes) =>
  scene.player.attempt(bookingsApi.move, {
    params: booking,
    body: { court_id: scene.court.id, starts_at: at(7, 3), ...changes },
  });

test("a move takes the new price at the old percentage, and refunds what is above it", async ({
  server,
  scene,
}) => {
  const booking = await scene.book({ pay: "full" });
  const cheaper = await addCourt(scene.owner, scene.venue.id, { name: "Court B", price_npr: 1500 });
  await scene.owner.call(venuesApi.update, { params: scene.venue, body: { deposit_pct: 80 } });

  const { data: moved } = await move(scene, booking, { court_id: cheaper.id });
  expect(moved).toMatchObject({
    court_name: "Court B",
    ends_at: at(8, 3),
    price_npr: 1500,
    deposit_npr: 450,
    refund_if_cancelled_npr: 1500,
  });
  expect(moved.timeline.at(-1).event).toBe("moved");
  expect(server.gateway.refunded()).toEqual([500]);
  expect((await scene.tryToBook()).status).toBe(200);
});

test("a move onto taken hours keeps the old ones", async ({ scene }) => {
  const booking = await scene.book();
  await scene.book({ starts_at: at(7, 3) });
  expect((await move(scene, booking)).status).toBe(409);
  expect(await scene.read(booking)).toEqual(booking);
  expect((await scene.tryToBook()).status).toBe(409);
});

test("a move stays within the venue, the price shown and the time of the full refund", async ({
  server,
  scene,
}) => {
  const booking = await scene.book();
  const elsewhere = await openVenue(server);
  expect((await move(scene, booking, { court_id: elsewhere.court.id })).error.code).toBe(
    "other_venue",
  );
  expect((await move(scene, booking, { expected_price_npr: 1500 })).error.code).toBe(
    "terms_changed",
  );
  await server.moveClockTo(at(19, 1));
  expect((await move(scene, booking)).error.code).toBe("cannot_move");
});
