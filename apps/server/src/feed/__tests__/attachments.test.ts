import { bookingsApi, courtsApi, matchesApi, postsApi, venuesApi } from "@futsal/core";
import { expect } from "vitest";
import { at, book, openMatch, openVenue } from "../../testing";
import { test } from "../../testing/vitest";
import { on, write } from "./fixtures";

const hourOn = (court, starts_at = at(19, 2)) => ({ slot: { court_id: court.id, starts_at } });

test("an attached hour shows its present price and state", async ({ server }) => {
  const { owner, venue, court } = await openVenue(server);
  const player = await server.signUp("player");
  const post = await write(owner, "Free on Wednesday", hourOn(court));
  const slot = async () => (await server.guest.call(postsApi.list)).data[0].slot;
  expect(post).toMatchObject({
    area: "New Baneshwor",
    venue: { id: venue.id, deposit_pct: 30, refund_policy: venue.refund_policy },
    slot: { state: "free", price_npr: 2000, court_name: "Court A", starts_at: at(19, 2) },
  });

  const peak = { peak_price_npr: 2500, peak_start: "18:00", peak_end: "21:00" };
  await owner.call(courtsApi.update, on(court, peak));
  expect(await slot()).toMatchObject({ state: "free", price_npr: 2500 });

  const booking = await book(player, court);
  expect((await slot()).state).toBe("taken");
  await player.call(bookingsApi.cancel, on(booking, {}));
  expect((await slot()).state).toBe("free");
  await owner.call(courtsApi.update, on(court, { active: false }));
  expect((await slot()).state).toBe("closed");
  await server.moveClockTo(at(19, 2));
  expect((await slot()).state).toBe("past");
});

test("a post that arrives after its hour was taken or began is still stored", async ({
  server,
}) => {
  const { owner, court } = await openVenue(server);
  await book(await server.signUp("player"), court);
  expect((await write(owner, "late", hourOn(court))).slot.state).toBe("taken");
  expect((await write(owner, "later", hourOn(court, at(7)))).slot.state).toBe("past");
});

test("refuses an hour that the venue does not offer, or another venue's court", async ({
  server,
}) => {
  const { owner, court } = await openVenue(server);
  const other = await openVenue(server);
  const refusalOf = async (more) =>
    (await owner.attempt(postsApi.create, { body: { body: "Free", ...more } })).error.code;

  expect(await refusalOf(hourOn(court, at(3, 2)))).toBe("venue_closed");
  expect(await refusalOf(hourOn(court, at(19, 31)))).toBe("too_far_ahead");
  expect(await refusalOf({ ...hourOn(court), venue_id: other.venue.id })).toBe(
    "conflicting_fields",
  );
  expect(await refusalOf({ venue_id: court.id })).toBe("not_found");
});

test("an owner's post names their venue for as long as it is listed", async ({ server }) => {
  const { owner, venue, court } = await openVenue(server);
  expect((await write(owner, "New turf")).author_venue).toEqual({ id: venue.id, name: venue.name });
  const post = await write(owner, "Free", hourOn(court));

  await owner.call(venuesApi.update, on(venue, { active: false }));
  expect(await owner.call(postsApi.get, on(post))).toMatchObject({
    author_venue: null,
    venue: null,
    slot: null,
  });
});

test("an attached match shows the spots left now, and the reader's own", async ({ server }) => {
  const { court, host, match } = await openMatch(server);
  const joiner = await server.signUp("player");
  const post = await write(host, "Come and play", { match_id: match.id });
  expect(post).toMatchObject({ area: "New Baneshwor", match: { spots_left: 9, my_spot: "host" } });

  await joiner.call(matchesApi.join, on(match));
  expect((await joiner.call(postsApi.list)).data[0].match).toMatchObject({
    spots_left: 8,
    my_spot: "joined",
  });
  await expect(write(host, "Lost", { match_id: court.id })).rejects.toThrow("Match not found");
});
