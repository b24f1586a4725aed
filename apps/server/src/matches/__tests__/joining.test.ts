import { bookingsApi, matchesApi, notificationsApi, paymentsApi, plusMinutes } from "@futsal/core";
import { describe, expect } from "vitest";
import { at, book, join, joinAsNewPlayer, openMatch, type TestServer } from "../../testing";
import { test } from "../../testing/vitest";

/** A player who holds a match's only spot, with the gateway answering as told. */
async function holdLastSpot(server: TestServer, answer: TestServer["gateway"]["answer"]) {
  const game = await openMatch(server, { host_spots: 9 });
  const player = await server.signUp("player");
  server.gateway.answer = answer;
  const held = await join(player, game.match);
  server.gateway.answer = "succeeded";
  const read = () => player.call(matchesApi.get, { params: game.match });
  return { ...game, player, held, read, paymentId: held.my_hold!.payment.id };
}

describe("joining", () => {
  test("takes the share, fills the match, and tells the host and those watching", async ({
    server,
  }) => {
    const { host, match } = await openMatch(server, { host_spots: 9 });
    const watcher = await server.guest.connect();
    watcher.send("watch", { topic: "matches" });
    await watcher.settled();

    const player = await joinAsNewPlayer(server, match, "Nisha Rai");

    expect(await watcher.next("match.changed")).toEqual({
      id: match.id,
      status: "open",
      spots_left: 0,
    });
    expect(await watcher.next("match.changed")).toEqual({
      id: match.id,
      status: "full",
      spots_left: 0,
    });
    expect((await player.call(paymentsApi.ledger)).data).toMatchObject([
      { kind: "share", amount_npr: 200, status: "succeeded", match_id: match.id },
    ]);
    expect((await host.call(notificationsApi.list)).data[0]).toMatchObject({
      kind: "match_joined",
      payload: { title: "Nisha Rai joined your match", link: `/matches/${match.id}` },
    });
  });

  test("twenty players racing for the last spot give one join and one charge", async ({
    server,
  }) => {
    const { match } = await openMatch(server, { host_spots: 9 });
    const players = await Promise.all(Array.from({ length: 20 }, () => server.signUp("player")));

    const replies = await Promise.all(
      players.map((player) => player.attempt(matchesApi.join, { params: match })),
    );

    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(replies.filter(({ error }) => error?.code === "match_full")).toHaveLength(19);
    expect(server.gateway.charged()).toEqual([600, 200]);
    const { status, players: joined } = await server.guest.call(matchesApi.get, { params: match });
    expect([status, joined.length]).toEqual(["full", 1]);
  });

  test("twice charges once, and neither the host nor an owner can", async ({ server }) => {
    const { host, owner, match } = await openMatch(server);
    const player = await joinAsNewPlayer(server, match);

    expect(await join(player, match)).toMatchObject({ my_spot: "joined", spots_left: 8 });
    expect((await host.attempt(matchesApi.join, { params: match })).error?.code).toBe("own_match");
    expect((await host.attempt(matchesApi.leave, { params: match })).error?.code).toBe("own_match");
    expect((await owner.attempt(matchesApi.join, { params: match })).status).toBe(403);
    expect(server.gateway.charged()).toEqual([600, 200]);
  });

  test("ends at the start", async ({ server }) => {
    const { match } = await openMatch(server);
    await server.moveClockTo(match.starts_at);
    await expect(joinAsNewPlayer(server, match)).rejects.toThrow("match_closed");
  });
});

describe("a held spot", () => {
  test("outlasts a failed payment, with its first deadline, and can be paid again", async ({
    server,
  }) => {
    const { player, match, held } = await holdLastSpot(server, "failed");
    const hold = { expires_at: plusMinutes(at(8), 15), payment: { status: "failed" } };
    expect(held).toMatchObject({ status: "open", spots_left: 0, players: [], my_hold: hold });
    await expect(joinAsNewPlayer(server, match)).rejects.toThrow("match_full");

    await server.passMinutes(10);
    server.gateway.answer = "failed";
    expect(await join(player, match)).toMatchObject({ my_hold: hold });
    server.gateway.answer = "succeeded";
    expect(await join(player, match)).toMatchObject({
      status: "full",
      my_spot: "joined",
      my_hold: null,
    });
  });

  test("is joined once, however often and in whatever order the gateway calls back", async ({
    server,
  }) => {
    const { read, paymentId } = await holdLastSpot(server, "later");
    for (const status of ["failed", "succeeded", "succeeded", "failed"] as const) {
      await server.gateway.callBack(paymentId, status);
    }
    expect((await read()).my_spot).toBe("joined");
    expect(server.gateway.held()).toBe(800);
    expect(server.pushes.filter(({ kind }) => kind === "match_joined")).toHaveLength(1);
  });

  test("takes one attempt at a time, and returns the second of two that succeed", async ({
    server,
  }) => {
    const { player, host, booking, match, paymentId } = await holdLastSpot(server, "later");
    await expect(join(player, match)).rejects.toThrow("payment_under_way");

    await server.passMinutes(3);
    await join(player, match);
    await server.gateway.callBack(paymentId, "succeeded");

    expect(await player.call(paymentsApi.totals)).toMatchObject({ paid_npr: 400, net_npr: 200 });
    expect((await host.call(bookingsApi.get, { params: booking })).shares_npr).toBe(200);
  });

  test("is free after 15 minutes, and a share that comes later goes back", async ({ server }) => {
    const { match, read, paymentId } = await holdLastSpot(server, "later");
    await server.passMinutes(15);
    expect(await read()).toMatchObject({ spots_left: 1, my_spot: null });

    const next = await joinAsNewPlayer(server, match);
    await server.gateway.callBack(paymentId, "succeeded");

    expect(await read()).toMatchObject({ my_spot: null, players: [{ id: next.id }] });
    expect(server.gateway.refunded()).toEqual([200]);
  });

  test("is refunded if the match is cancelled while it is being paid", async ({ server }) => {
    const { host, booking, read, paymentId } = await holdLastSpot(server, "later");
    await host.call(bookingsApi.cancel, { params: booking, body: {} });
    await server.gateway.callBack(paymentId, "succeeded");

    expect(await read()).toMatchObject({ status: "cancelled", my_spot: null });
    expect(server.gateway.held()).toBe(0);
  });

  test("is one of three at most", async ({ server }) => {
    const { host, court, match } = await openMatch(server);
    const player = await server.signUp("player");
    for (const hour of [9, 10, 11]) {
      server.gateway.answer = "succeeded";
      const { id: booking_id } = await book(host, court, { starts_at: at(hour, 1) });
      const other = await host.call(matchesApi.create, {
        body: { booking_id, slots_total: 2, skill: "casual" },
      });
      server.gateway.answer = "failed";
      await join(player, other);
    }
    await expect(join(player, match)).rejects.toThrow("too_many_holds");
  });
});

describe("leaving", () => {
  test("two hours ahead refunds the share once and reopens the match", async ({ server }) => {
    const { host, booking, match } = await openMatch(server, { host_spots: 9 });
    const player = await joinAsNewPlayer(server, match);
    await server.moveClockTo(at(17, 2));

    const leave = () => player.call(matchesApi.leave, { params: match });
    const [left] = await Promise.all([leave(), leave()]);

    expect(left).toMatchObject({ status: "open", spots_left: 1, my_spot: null, players: [] });
    expect((await player.call(paymentsApi.ledger)).data).toMatchObject([
      { kind: "refund", amount_npr: 200, status: "succeeded", match_id: match.id },
      { kind: "share", amount_npr: 200, status: "refunded" },
    ]);
    expect((await host.call(bookingsApi.get, { params: booking })).shares_npr).toBe(0);
  });

  test("any later is refused, unless the spot is only held", async ({ server }) => {
    const { match } = await openMatch(server);
    const paid = await joinAsNewPlayer(server, match);
    await server.moveClockTo(plusMinutes(at(17, 2), 1));
    server.gateway.answer = "failed";
    const unpaid = await joinAsNewPlayer(server, match);

    expect((await paid.attempt(matchesApi.leave, { params: match })).error?.code).toBe(
      "too_late_to_leave",
    );
    expect(await unpaid.call(matchesApi.leave, { params: match })).toMatchObject({
      spots_left: 8,
      my_spot: null,
    });
    expect(server.gateway.refunded()).toEqual([]);
  });
});
