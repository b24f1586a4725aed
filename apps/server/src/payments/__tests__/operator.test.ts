import { accountApi } from "@futsal/core";
import { expect } from "vitest";
import { at, book, openVenue } from "../../testing";
import { test } from "../../testing/vitest";
import { amountsOwedToVenues } from "..";

test("a statement still has a venue's money once its owner's account is gone", async ({
  server,
}) => {
  const { owner, venue, court } = await openVenue(server);
  await book(await server.signUp("player"), court);
  await server.moveClockTo(at(8, 3));
  await owner.call(accountApi.requestDeletion);
  await server.moveClockTo(at(8, 33));

  expect(await amountsOwedToVenues(server.db, { starts_at: at(0), ends_at: at(24) })).toMatchObject(
    [{ venue_id: venue.id, owner: null, owed_npr: 600 }],
  );
});
