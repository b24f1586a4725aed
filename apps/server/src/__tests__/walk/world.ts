import { randomUUID } from "node:crypto";
import {
  alertsApi,
  bookingsApi,
  chatApi,
  commentsApi,
  courtsApi,
  matchesApi,
  postsApi,
} from "@futsal/core";
import { uploadPicture } from "../../feed/__tests__/fixtures";
import { at, book, openVenue, TODAY, VENUE } from "../../testing";

/** One of everything, with the word "secret" wherever a text is private. */
export async function createWorld(server) {
  const { owner, venue, court } = await openVenue(server);
  await openVenue(server, { venue: { area: "Patan" } });
  const player = await server.signUp("player", { contact: "secret@example.com" });
  const host = await server.signUp("player");
  const court_id = court.id;

  const booking = await book(player, court);
  await book(await server.signUp("player", { name: "Secret player" }), court, {
    starts_at: at(12),
  });
  const walkIn = await owner.call(bookingsApi.enterWalkIn, {
    body: {
      court_id,
      starts_at: at(13),
      walk_in_name: "Secret walk-in",
      walk_in_phone: "9851999999",
      paid_npr: 500,
    },
  });
  const block = await owner.call(courtsApi.block, {
    params: court,
    body: { starts_at: at(14), ends_at: at(15), reason: "Secret reason" },
  });
  const hosted = await book(host, court, { starts_at: at(19, 3) });
  const match = await host.call(matchesApi.create, {
    body: { booking_id: hosted.id, slots_total: 10, skill: "casual" },
  });
  const alert = await player.call(alertsApi.create, { params: venue, body: { starts_at: at(13) } });
  const { url: image_url } = await uploadPicture(player);
  const post = await player.call(postsApi.create, { body: { body: "Keeper wanted", image_url } });
  const comment = await player.call(commentsApi.create, { params: post, body: { body: "Me" } });
  const chat = await player.call(chatApi.open, { body: { venue_id: venue.id } });
  const socket = await player.connect();
  socket.send("message.send", { id: randomUUID(), conversation_id: chat.id, body: "Secret plan" });
  await socket.next("message.new");

  const phones = [owner.phone, host.phone, walkIn.walk_in_phone].map((phone) => phone.slice(-10));
  return {
    owner,
    player,
    court,
    secrets: new RegExp(["secret", booking.id, chat.id, player.token, ...phones].join("|"), "i"),
    /** By the part of a path that comes before `{id}`. */
    ids: {
      alerts: alert.id,
      blocked: host.id,
      blocks: block.id,
      bookings: booking.id,
      comments: comment.id,
      conversations: chat.id,
      courts: court_id,
      favourites: venue.id,
      images: image_url.split("/").at(-1),
      matches: match.id,
      posts: post.id,
      users: player.id,
      venues: venue.id,
    },
    /** A good value for every field that some route or frame requires. */
    values: {
      ...VENUE,
      court_id,
      body: "Hello",
      booking_id: booking.id,
      code: "123456",
      contact: "9861234567",
      conversation_id: chat.id,
      date: TODAY,
      ends_at: at(10, 5),
      format: 5,
      id: randomUUID(),
      kind: "balance",
      paid_npr: 0,
      pay: "full",
      price_npr: 1500,
      skill: "casual",
      slots_total: 10,
      starts_at: at(9, 5),
      topic: `venue:${venue.id}`,
      user_id: owner.id,
      walk_in_name: "Ram",
    },
  };
}
