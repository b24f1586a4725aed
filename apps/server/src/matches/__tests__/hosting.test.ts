import { bookingsApi, matchesApi, notificationsApi, paymentsApi } from "@futsal/core";
import { describe, expect } from "vitest";
import { at, book, join, joinAsNewPlayer, openMatch, openVenue } from "../../testing";
import { test } from "../../testing/vitest";

const matchOn = (booking: { id: string }, changes = {}) => ({
  body: { booking_id: booking.id, slots_total: 10, skill: "casual" as const, ...changes },
});

describe("making a match", () => {
  test("the host fills one spot, or their group's, and pays no share", async ({ server }) => {
    const { host, court, booking, match } = await openMatch(server);
    expect(match).toMatchObject({ status: "open", spots_left: 9, share_npr: 200, my_spot: "host" });
    expect((await host.call(bookingsApi.get, { params: booking })).match_id).toBe(match.id);
    expect(server.gateway.charged()).toEqual([600]);

    const other = await book(host, court, { starts_at: at(20, 2) });
    const grouped = matchOn(other, { slots_total: 14, host_spots: 6 });
    expect(await host.call(matchesApi.create, grouped)).toMatchObject({
      spots_left: 8,
      share_npr: 143,
    });
  });

  test("needs one's own confirmed booking, still ahead, and a spot to offer", async ({
    server,
  }) => {
    const { owner, court } = await openVenue(server);
    const [host, stranger] = [await server.signUp("player"), await server.signUp("player")];
    const pending = await book(host, court, { pay: "counter", starts_at: at(7, 2) });
    const booking = await book(host, court);
    const refusal = async (request: ReturnType<typeof matchOn>) =>
      (await host.attempt(matchesApi.create, request)).error;

    expect((await stranger.attempt(matchesApi.create, matchOn(booking))).status).toBe(404);
    expect((await owner.attempt(matchesApi.create, matchOn(booking))).status).toBe(403);
    expect((await refusal(matchOn(pending)))?.code).toBe("cannot_host");
    expect((await refusal(matchOn(booking, { host_spots: 10 })))?.fields).toHaveProperty(
      "host_spots",
    );
    for (const slots_total of [1, 15]) {
      expect((await refusal(matchOn(booking, { slots_total })))?.fields).toHaveProperty(
        "slots_total",
      );
    }
    await server.moveClockTo(booking.starts_at);
    expect((await refusal(matchOn(booking)))?.code).toBe("cannot_host");
  });

  test("a booking has one match at most, and then cannot move", async ({ server }) => {
    const { court } = await openVenue(server);
    const host = await server.signUp("player");
    const booking = await book(host, court);
    const create = () => host.call(matchesApi.create, { ...matchOn(booking), key: "double tap" });

    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    expect((await host.attempt(matchesApi.create, matchOn(booking))).error?.code).toBe("has_match");
    const body = { court_id: court.id, starts_at: at(20, 2) };
    expect((await host.attempt(bookingsApi.move, { params: booking, body })).error?.code).toBe(
      "cannot_move",
    );
  });
});

describe("the lists", () => {
  test("anyone pages through the matches still ahead, soonest first", async ({ server }) => {
    const { host, court, booking, match } = await openMatch(server);
    for (const hour of [21, 9, 15, 12]) {
      await host.call(matchesApi.create, matchOn(await book(host, court, { starts_at: at(hour) })));
    }
    await host.call(bookingsApi.cancel, { params: booking, body: {} });
    await server.moveClockTo(at(9));

    const first = await server.guest.call(matchesApi.list, { query: { limit: 2 } });
    const rest = await server.guest.call(matchesApi.list, {
      query: { cursor: first.next_cursor! },
    });
    expect([...first.data, ...rest.data].map((each) => each.starts_at)).toEqual([
      at(12),
      at(15),
      at(21),
    ]);
    expect(rest.next_cursor).toBeNull();
    expect(first.data[0]).toMatchObject({ venue_name: "Himal Arena", my_spot: null });
    expect((await host.call(matchesApi.mine)).data[0]).toMatchObject({
      id: match.id,
      status: "cancelled",
    });
  });

  test("players see where they stand, and nobody sees a contact", async ({ server }) => {
    const { match } = await openMatch(server);
    const player = await joinAsNewPlayer(server, match, "सुजन तामाङ");
    const stranger = await server.signUp("player");

    expect((await player.call(matchesApi.list)).data).toMatchObject([{ my_spot: "joined" }]);
    expect((await player.call(matchesApi.mine)).data).toMatchObject([{ id: match.id }]);
    expect((await stranger.call(matchesApi.mine)).data).toEqual([]);
    const seen = await server.guest.call(matchesApi.get, { params: match });
    expect(seen.players).toEqual([{ id: player.id, display_name: "सुजन तामाङ", avatar_url: null }]);
    expect(JSON.stringify(seen)).not.toContain("+977");
  });
});

describe("calling a match off", () => {
  test.for(["host", "owner"] as const)(
    "the %s's cancellation refunds every share in full, however late",
    async (who, { server }) => {
      const game = await openMatch(server);
      const player = await joinAsNewPlayer(server, game.match);
      await joinAsNewPlayer(server, game.match);
      await server.moveClockTo(at(18, 2));

      const booking = await game[who].call(bookingsApi.cancel, { params: game.booking, body: {} });

      expect(booking).toMatchObject({ shares_npr: 0, refund_npr: who === "host" ? 0 : 600 });
      expect(server.gateway.held()).toBe(who === "host" ? 600 : 0);
      expect((await player.call(matchesApi.get, { params: game.match })).status).toBe("cancelled");
      expect(await player.call(paymentsApi.totals)).toMatchObject({ paid_npr: 200, net_npr: 0 });
      expect((await player.call(notificationsApi.list)).data).toMatchObject([
        {
          kind: "booking_cancelled",
          payload: { title: "Match cancelled", match_id: game.match.id },
        },
      ]);
      expect((await player.attempt(matchesApi.leave, { params: game.match })).error?.code).toBe(
        "match_closed",
      );
    },
  );

  test("a no-show refunds every share, keeps the deposit and leaves no surplus", async ({
    server,
  }) => {
    const { owner, host, booking, match } = await openMatch(server, { pay: "full" });
    await joinAsNewPlayer(server, match);
    await server.moveClockTo(at(20, 3));

    await owner.call(bookingsApi.markNoShow, { params: booking });
    await server.moveClockTo(at(20, 5));

    expect(server.gateway.refunded().toSorted()).toEqual([1400, 200]);
    expect((await host.call(matchesApi.get, { params: match })).status).toBe("cancelled");
  });
});

describe("the host's money", () => {
  test("shares lower what is due at the counter, apart from what the host paid", async ({
    server,
  }) => {
    const { owner, booking, match } = await openMatch(server);
    await joinAsNewPlayer(server, match);
    const takeCash = (amount_npr: number) =>
      owner.attempt(bookingsApi.pay, { params: booking, body: { method: "cash", amount_npr } });

    expect(await owner.call(bookingsApi.get, { params: booking })).toMatchObject({
      paid_npr: 600,
      shares_npr: 200,
    });
    expect((await takeCash(1201)).error?.code).toBe("above_amount_due");
    expect((await takeCash(1200)).status).toBe(200);
  });

  test("13 shares of 143 on a deposit of 600 return 459 once no no-show can be marked", async ({
    server,
  }) => {
    const { host, booking, match } = await openMatch(server, { slots_total: 14 });
    for (let joined = 0; joined < 13; joined++) await joinAsNewPlayer(server, match);

    await server.moveClockTo(at(20, 3));
    expect((await host.call(matchesApi.get, { params: match })).status).toBe("played");
    expect(server.gateway.refunded()).toEqual([]);

    await server.passMinutes(1);
    await server.passMinutes(1);
    expect(server.gateway.refunded()).toEqual([459]);
    expect(server.gateway.held()).toBe(2000);
    expect(await host.call(bookingsApi.get, { params: booking })).toMatchObject({
      paid_npr: 600,
      refund_npr: 459,
      shares_npr: 1859,
    });
  });

  test("a balance that a share overtakes is partly returned, and never twice", async ({
    server,
  }) => {
    const { gateway } = server;
    const { owner, host, booking, match } = await openMatch(server);
    gateway.answer = "later";
    const { payments } = await host.call(bookingsApi.pay, {
      params: booking,
      body: { kind: "balance" },
    });
    gateway.answer = "succeeded";
    await joinAsNewPlayer(server, match);
    await owner.call(bookingsApi.pay, {
      params: booking,
      body: { method: "cash", amount_npr: 500 },
    });

    await gateway.callBack(payments.at(-1)!.id, "succeeded");
    expect(gateway.refunded()).toEqual([700]);

    await host.call(bookingsApi.cancel, { params: booking, body: {} });
    expect(gateway.held()).toBe(0);
    expect(await host.call(paymentsApi.totals)).toMatchObject({
      net_npr: 0,
      owed_by_venues_npr: 500,
    });
  });

  test("shares are taken although the host has paid in full, and go back to the host", async ({
    server,
  }) => {
    const { host, match } = await openMatch(server, { pay: "full" });
    await join(await server.signUp("player"), match);
    expect(server.gateway.held()).toBe(2200);

    await server.moveClockTo(at(8, 10));
    expect(await host.call(paymentsApi.totals)).toMatchObject({ refunded_npr: 200, net_npr: 1800 });
  });
});
