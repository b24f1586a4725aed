import { matchesApi, type PayChoice, type SentBody } from "@futsal/core";
import type { TestClient } from "./client";
import { book, openVenue } from "./fixtures";
import type { TestServer } from "./server";

type MatchBody = SentBody<typeof matchesApi.create>;

/** A match on a new player's booking: ten spots at NPR 200, at 19:00 in two days. */
export async function openMatch(
  server: TestServer,
  { pay = "deposit", ...changes }: Partial<MatchBody> & { pay?: PayChoice } = {},
) {
  const { owner, venue, court } = await openVenue(server);
  const host = await server.signUp("player", { name: "Hari Host" });
  const booking = await book(host, court, { pay });
  const match = await host.call(matchesApi.create, {
    body: { booking_id: booking.id, slots_total: 10, skill: "casual", ...changes },
  });
  return { owner, venue, court, host, booking, match };
}

export const join = (player: TestClient, { id }: { id: string }) =>
  player.call(matchesApi.join, { params: { id } });

export async function joinAsNewPlayer(server: TestServer, match: { id: string }, name?: string) {
  const player = await server.signUp("player", { name });
  await join(player, match);
  return player;
}
