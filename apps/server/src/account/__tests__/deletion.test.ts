import { randomUUID } from "node:crypto";
import { once } from "node:events";
import {
  accountApi,
  alertsApi,
  authApi,
  bookingsApi,
  chatApi,
  commentsApi,
  courtsApi,
  matchesApi,
  paymentsApi,
  peopleApi,
  postsApi,
  searchApi,
  SIGNED_OUT_CLOSE_CODE,
  venuesApi,
} from "@futsal/core";
import { describe, expect } from "vitest";
import {
  at,
  book,
  bookingBody,
  join,
  joinAsNewPlayer,
  openMatch,
  openVenue,
  type TestClient,
} from "../../testing";
import { test } from "../../testing/vitest";
import { paymentTotals, tablesHolding, upload } from "./fixtures";

const NAME = "Zenith Bajracharya";
const THIRTY_DAYS = 30 * 24 * 60;

const deleteAccount = (user: TestClient) => user.call(accountApi.requestDeletion);

describe("a player's deletion", () => {
  test("cancels under the policy and refunds just what its preview showed", async ({ server }) => {
    const { owner, court, host, booking, match } = await openMatch(server);
    const guestPlayer = await joinAsNewPlayer(server, match);
    const tonight = await book(host, court, { starts_at: at(18), pay: "full" });
    const other = await openMatch(server);
    await join(host, other.match);

    expect(await host.call(accountApi.previewDeletion)).toMatchObject({
      cancellations: [
        { id: tonight.id, paid_npr: 2000, refund_npr: 1700 },
        { id: booking.id, paid_npr: 600, refund_npr: 600 },
        { id: other.match.id, kind: "match_spot", paid_npr: 200, refund_npr: 200 },
      ],
      booking_count: 2,
      hosted_match_count: 1,
      match_spot_count: 1,
      refund_npr: 2500,
    });
    await host.call(accountApi.requestDeletion, { body: { expected_refund_npr: 2500 } });

    expect(server.gateway.refunded().toSorted()).toEqual([1700, 200, 200, 600]);
    expect(await owner.call(bookingsApi.get, { params: tonight })).toMatchObject({
      status: "cancelled",
      cancelled_by: null,
      cancel_reason: "account_deleted",
      player_name: "Former user",
    });
    expect(await guestPlayer.call(matchesApi.get, { params: match })).toMatchObject({
      status: "cancelled",
      host: null,
    });
    expect((await server.guest.call(matchesApi.get, { params: other.match })).spots_left).toBe(9);
  });

  test("does nothing if the refund is no longer what was shown", async ({ server }) => {
    const { host, booking } = await openMatch(server);
    const { refund_npr } = await host.call(accountApi.previewDeletion);
    await server.moveClockTo(at(19, 1));

    const reply = await host.attempt(accountApi.requestDeletion, {
      body: { expected_refund_npr: refund_npr },
    });

    expect(reply.error).toMatchObject({
      code: "terms_changed",
      message: "The refunds now come to NPR 300",
    });
    expect((await host.call(bookingsApi.get, { params: booking })).status).toBe("confirmed");
  });

  test("leaves a spot filled when it is too late to leave it", async ({ server }) => {
    const { match } = await openMatch(server);
    const player = await joinAsNewPlayer(server, match);
    await server.moveClockTo(at(18, 2));

    expect((await player.call(accountApi.previewDeletion)).cancellations).toMatchObject([
      { paid_npr: 200, refund_npr: 0 },
    ]);
    await deleteAccount(player);

    expect(await server.guest.call(matchesApi.get, { params: match })).toMatchObject({
      spots_left: 8,
      players: [null],
    });
    expect(server.gateway.refunded()).toEqual([]);
  });

  test("signs out every device at once", async ({ server }) => {
    const phone = await server.signUp("player", { contact: "9841234567" });
    const tablet = await server.signUp("player", { contact: "9841234567" });
    const closed = once((await tablet.connect()).socket, "close");

    expect((await deleteAccount(phone)).deletion_requested_at).toBe(server.now());

    expect((await closed)[0]).toBe(SIGNED_OUT_CLOSE_CODE);
    expect((await tablet.attempt(authApi.me)).status).toBe(401);
  });

  test("leaves no booking or spot standing that was asked for at the same moment", async ({
    server,
  }) => {
    const { court, match } = await openMatch(server);
    const player = await server.signUp("player");
    const bookAt = (hour: number) =>
      player.attempt(bookingsApi.create, { body: bookingBody(court, { starts_at: at(hour, 3) }) });

    await Promise.all([
      bookAt(9),
      player.attempt(matchesApi.join, { params: match }),
      deleteAccount(player),
      bookAt(10),
    ]);

    expect(server.gateway.held()).toBe(600);
    expect((await server.guest.call(matchesApi.get, { params: match })).spots_left).toBe(9);
  });

  test("finishes a refund that the gateway takes more than 30 days to accept", async ({
    server,
  }) => {
    const { host } = await openMatch(server);
    server.gateway.refundsFail = true;
    await deleteAccount(host);
    await server.passMinutes(THIRTY_DAYS);

    server.gateway.refundsFail = false;
    await server.passMinutes(60);
    expect(server.gateway.refunded()).toEqual([600]);
  });

  test.for(["9841234567", "zenith@example.com"])(
    "leaves no trace of %s in any table, keeps payments, and frees the contact",
    async (contact, { server }) => {
      const { owner, venue, court, host, match } = await openMatch(server);
      const player = await server.signUp("player", { name: NAME, contact });
      const photo = await upload(player);
      await player.call(accountApi.update, {
        body: { avatar_url: photo, push_token: "zenith-phone" },
      });
      await join(player, match);
      const { id: booking_id } = await book(player, court, { starts_at: at(9), pay: "full" });
      await player.call(matchesApi.create, {
        body: { booking_id, slots_total: 2, skill: "casual" },
        key: "once",
      });
      await player.call(alertsApi.create, { params: venue, body: { starts_at: at(19, 2) } });
      await player.call(searchApi.addFavourite, { params: venue });
      const ownPost = await player.call(postsApi.create, {
        body: { body: "Good game", image_url: photo },
      });
      const post = await host.call(postsApi.create, { body: { body: "Who is in?" } });
      await player.call(commentsApi.create, { params: post, body: { body: "I am" } });
      await player.call(postsApi.like, { params: post });
      await player.call(postsApi.report, { params: post, body: {} });
      const chat = await player.call(chatApi.open, { body: { user_id: host.id } });
      const socket = await player.connect();
      socket.send("message.send", { id: randomUUID(), conversation_id: chat.id, body: "Hello" });
      await socket.next("message.new");
      await owner.call(peopleApi.block, { params: { id: player.id } });
      if (player.phone) {
        const walkIn = { walk_in_name: NAME, walk_in_phone: contact, paid_npr: 500 };
        await owner.call(bookingsApi.enterWalkIn, {
          body: { ...walkIn, court_id: court.id, starts_at: at(8) },
        });
      }
      await server.moveClockTo(at(12));
      const personal = [NAME, contact, "zenith-phone", photo.slice(-36)];
      expect(await tablesHolding(server, personal)).toEqual(
        expect.arrayContaining(["images", "notifications", "posts", "users"]),
      );

      await deleteAccount(player);

      expect(await tablesHolding(server, personal)).toEqual([]);
      expect(await server.guest.call(postsApi.get, { params: ownPost })).toMatchObject({
        body: "Good game",
        author: { display_name: "Former user" },
        image_url: null,
      });

      const totals = await paymentTotals(server);
      await server.passMinutes(THIRTY_DAYS);
      expect(await tablesHolding(server, [...personal, player.id])).toEqual([]);
      expect(await paymentTotals(server)).toEqual(totals);

      const afresh = await server.signUp("owner", { contact });
      expect(afresh.role).toBe("owner");
      expect((await afresh.call(paymentsApi.ledger)).data).toEqual([]);
    },
  );
});

describe("an owner's deletion", () => {
  test("closes their venues and refunds everything in full, however late", async ({ server }) => {
    const { owner, venue, court, host, booking, match } = await openMatch(server, { pay: "full" });
    await joinAsNewPlayer(server, match);
    const neighbour = await openVenue(server);
    await server.moveClockTo(at(18, 2));

    expect(await owner.call(accountApi.previewDeletion)).toMatchObject({
      venue_count: 1,
      booking_count: 1,
      refund_npr: 2200,
    });
    await deleteAccount(owner);

    expect(server.gateway.held()).toBe(0);
    expect(await host.call(bookingsApi.get, { params: booking })).toMatchObject({
      status: "cancelled",
      refund_npr: 2000,
    });
    expect((await server.guest.attempt(venuesApi.get, { params: venue })).status).toBe(404);
    expect((await server.guest.call(searchApi.venues)).data).toMatchObject([
      { id: neighbour.venue.id },
    ]);
    await expect(book(host, court, { starts_at: at(9, 3) })).rejects.toThrow("court_closed");
  });

  test("erases pictures and the counter's notes, and leaves the players their history", async ({
    server,
  }) => {
    const { owner, venue, court, host } = await openMatch(server);
    const photo = await upload(owner);
    await owner.call(venuesApi.update, { params: venue, body: { photos: [photo] } });
    await owner.call(bookingsApi.enterWalkIn, {
      body: {
        court_id: court.id,
        starts_at: at(8),
        walk_in_name: "Tole Boys",
        walk_in_phone: "9812345678",
        paid_npr: 2000,
      },
    });
    await owner.call(courtsApi.block, {
      params: court,
      body: { starts_at: at(6, 5), ends_at: at(9, 5), reason: "Gita's wedding" },
    });
    await server.moveClockTo(at(12));
    const personal = [
      owner.display_name,
      owner.phone!,
      photo.slice(-36),
      "Tole Boys",
      "9812345678",
      "wedding",
    ];
    expect(await tablesHolding(server, personal)).toEqual([
      "blocks",
      "bookings",
      "images",
      "users",
      "venues",
    ]);

    await deleteAccount(owner);
    expect(await tablesHolding(server, personal)).toEqual([]);

    const totals = await paymentTotals(server);
    await server.passMinutes(THIRTY_DAYS);
    expect(await tablesHolding(server, [owner.id])).toEqual(["venues"]);
    expect(await paymentTotals(server)).toEqual(totals);
    expect((await host.call(bookingsApi.list)).data).toMatchObject([{ venue_name: "Himal Arena" }]);
  });
});
