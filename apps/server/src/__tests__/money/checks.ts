import { paymentsApi, sumOf } from "@futsal/core";
import { expect } from "vitest";
import type { Row } from "../../platform";
import type { TestServer } from "../../testing";
import { type Game, isOff, sharesOf } from "./model";
import { instantOf, type World } from "./world";

type Payment = Row<"payments">;

const total = (payments: Payment[]) => sumOf(payments.map(({ amount_npr }) => amount_npr));
const isRefund = ({ kind }: Payment) => kind === "refund";
const isTaken = (payment: Payment) =>
  !isRefund(payment) && ["succeeded", "refunded"].includes(payment.status);
const byId = <Item extends { id: string }>(items: Item[]) =>
  Object.fromEntries(items.map((item) => [item.id, item]));

function checkBookings({ model }: World, bookings: Row<"bookings">[]) {
  const stored = bookings.map(
    ({ id, status, court_id, starts_at, price_npr, paid_npr, refund_npr, shares_npr }) => ({
      id,
      state: [status, court_id, starts_at, price_npr, paid_npr, refund_npr ?? 0, shares_npr],
    }),
  );
  const expected = model.games.map((game) => ({
    id: game.id,
    state: [
      game.status,
      game.court,
      instantOf(game.start),
      game.price,
      game.paid,
      game.refunded,
      sharesOf(game),
    ],
  }));
  expect(byId(stored)).toEqual(byId(expected));

  const live = bookings.filter(({ status }) => status !== "cancelled");
  const overlapping = live.filter((one) =>
    live.some(
      (other) =>
        one !== other &&
        one.court_id === other.court_id &&
        one.starts_at < other.ends_at &&
        other.starts_at < one.ends_at,
    ),
  );
  expect(overlapping).toEqual([]);
}

function expectedMatchOf(game: Game) {
  if (!game.match) return [];
  const { id, offered, joined, holds } = game.match;
  const ended = isOff(game) ? "cancelled" : game.status === "completed" && "played";
  const status = ended || (joined.size === offered ? "full" : "open");
  return { id, status, spots_left: offered - joined.size - holds.size };
}

export function checkLedger(bookings: Row<"bookings">[], payments: Payment[]) {
  const fromLedger = bookings.map(({ id }) => {
    const own = payments.filter((each) => each.booking_id === id && !each.match_id);
    const shares = payments.filter((each) => each.booking_id === id && each.match_id);
    return [
      id,
      total(own.filter(isTaken)),
      total(own.filter(isRefund)),
      total(shares.filter(isTaken)) - total(shares.filter(isRefund)),
    ];
  });
  expect(fromLedger).toEqual(
    bookings.map((each) => [each.id, each.paid_npr, each.refund_npr ?? 0, each.shares_npr]),
  );

  const wronglyRefunded = payments.filter((charge) => {
    const refunds = payments.filter(({ charge_id }) => charge_id === charge.id);
    const returned = total(refunds.filter(({ status }) => status === "succeeded"));
    return (
      total(refunds) > (isTaken(charge) ? charge.amount_npr : 0) ||
      (returned === charge.amount_npr) !== (charge.status === "refunded") ||
      refunds.some(({ method, user_id }) => method !== charge.method || user_id !== charge.user_id)
    );
  });
  expect(wronglyRefunded).toEqual([]);
}

function checkGateway({ server: { gateway }, model }: World, payments: Payment[]) {
  const online = payments.filter(({ method }) => method === "online");
  const reported = [...gateway.charges.values()].filter(
    ({ id }) => model.attempts.get(id)!.heard === "succeeded",
  );
  expect(
    byId(online.filter(isTaken).map(({ id, amount_npr }) => ({ id, amount: amount_npr }))),
  ).toEqual(byId(reported.map(({ id, amount }) => ({ id, amount }))));

  const returned = online
    .filter((each) => isRefund(each) && each.status === "succeeded")
    .map(({ id, charge_id, amount_npr }) => [id, { chargeId: charge_id, amount: amount_npr }]);
  expect(Object.fromEntries(returned)).toEqual(Object.fromEntries(gateway.refunds));
}

/** Holds the database, the gateway's record and a player's totals against the model. */
export async function checkEverything(world: World) {
  const { server, model, players, pick } = world;
  const player = pick(players);
  const [bookings, payments, matches, totals] = await Promise.all([
    server.db.selectFrom("bookings").selectAll().execute(),
    server.db.selectFrom("payments").selectAll().execute(),
    server.db.selectFrom("matches").select(["id", "status", "spots_left"]).execute(),
    player.call(paymentsApi.totals),
  ]);
  checkBookings(world, bookings);
  checkLedger(bookings, payments);
  checkGateway(world, payments);
  expect(byId(matches)).toEqual(byId(model.games.flatMap(expectedMatchOf)));
  expect(totals.net_npr).toBe(model.spentBy(player.id));

  const refunds = payments.filter(isRefund);
  if (refunds.some(({ tries, status }) => tries > 0 && status === "succeeded"))
    model.note("refund went through on a retry");
  if (refunds.some(({ method }) => method === "cash")) model.note("cash owed by the venue");
  return payments;
}

/** Once the gateway has caught up, it holds exactly what the ledger says. */
export function checkAllSettled(server: TestServer, payments: Payment[]) {
  const online = payments.filter(({ method }) => method === "online");
  expect(server.gateway.held()).toBe(
    total(online.filter(isTaken)) - total(online.filter(isRefund)),
  );
}
