import { bookingsApi } from "@futsal/core";
import { book, bookingBody, openVenue } from "../../testing";
import { test as base } from "../../testing/vitest";

/** Hands each test a venue and a player, with shorthands for what that player does there. */
export const test = base.extend({
  scene: async ({ server }, provide) => {
    const { owner, venue, court } = await openVenue(server);
    const player = await server.signUp("player");
    await provide({
      ...{ owner, venue, court, player },
      book: (changes) => book(player, court, changes),
      tryToBook: (changes, key) =>
        player.attempt(bookingsApi.create, { body: bookingBody(court, changes), key }),
      read: (booking) => player.call(bookingsApi.get, { params: booking }),
      pay: (booking, kind) => player.attempt(bookingsApi.pay, { params: booking, body: { kind } }),
      takeCash: (booking, amount_npr) =>
        owner.attempt(bookingsApi.pay, { params: booking, body: { method: "cash", amount_npr } }),
      cancel: (booking, body) => player.attempt(bookingsApi.cancel, { params: booking, body }),
      pushesTo: ({ id }) =>
        server.pushes.filter(({ userId }) => userId === id).map(({ kind }) => kind),
    });
  },
});

export const moneyOf = ({ payments }) =>
  payments.map(
    ({ kind, method, amount_npr, status }) => `${kind} ${method} ${amount_npr} ${status}`,
  );
