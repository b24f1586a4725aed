// What the clients do. Each action returns something only if the server acknowledged a write.
import { randomInt, randomUUID } from "node:crypto";
import { type BookingDetail, bookingsApi, courtsApi, matchesApi, periodOf } from "@futsal/core";
import { fromToday } from "../apps/server/src/testing/command";
import type { Market } from "./market";
import { oneTimeIn, pick } from "./random";

// Clients crowd around the latest few, so that they race each other.
const pickRecent = <Item>(items: Item[]): Item | undefined => items.at(-1 - randomInt(12));

const anyHour = () => fromToday(randomInt(6, 21), randomInt(2, 30));

function notePayments({ acknowledged }: Market, booking: BookingDetail | undefined) {
  for (const { id, status } of booking?.payments ?? []) {
    if (status === "succeeded") acknowledged.payments.add(id);
  }
  return booking;
}

async function book(market: Market) {
  const [player, { id: court_id, owner }] = [pick(market.players), pick(market.courts)];
  const hours = { court_id, starts_at: anyHour(), hours: randomInt(1, 3) };
  const pay = pick(["deposit", "deposit", "full", "counter"] as const);
  const booking = await (oneTimeIn(6)
    ? owner.call(bookingsApi.enterWalkIn, {
        body: { ...hours, walk_in_name: "Ram", paid_npr: 500 },
      })
    : player.call(bookingsApi.create, { body: { ...hours, pay } }));
  if (booking) market.acknowledged.bookings.add(booking.id);
  if (booking?.player_id) market.standing.push({ id: booking.id, player, owner });
  return notePayments(market, booking);
}

function block({ courts }: Market) {
  const { id, owner } = pick(courts);
  return owner.call(courtsApi.block, { params: { id }, body: periodOf(anyHour(), 2) });
}

async function pay(market: Market) {
  const params = pickRecent(market.standing);
  const paid = oneTimeIn(3)
    ? params?.owner.call(bookingsApi.pay, { params, body: { method: "cash", amount_npr: 300 } })
    : params?.player.call(bookingsApi.pay, { params, body: { kind: "balance" } });
  return notePayments(market, await paid);
}

async function cancel(market: Market) {
  const params = oneTimeIn(2) ? market.standing.pop() : market.standing.shift();
  if (!params) return undefined;
  const booking = await pick([params.player, params.owner]).call(bookingsApi.cancel, { params });
  if (booking) market.acknowledged.cancellations.add(booking.id);
  return notePayments(market, booking);
}

async function host(market: Market) {
  const booking = pickRecent(market.standing);
  const match = await booking?.player.call(matchesApi.create, {
    body: { booking_id: booking.id, slots_total: randomInt(3, 11), skill: "casual" },
  });
  return match && market.openMatches.push(match.id);
}

async function join(market: Market) {
  const [id, player] = [pickRecent(market.openMatches), pick(market.players)];
  const match = id ? await player.call(matchesApi.join, { params: { id } }) : undefined;
  if (match?.my_spot === "joined") market.acknowledged.joins.add(`${id} ${player.id}`);
  return match;
}

async function write(market: Market) {
  const { send, conversation_id } = pick(market.players);
  const body = `Is the court free? ${randomUUID()}`;
  const sent = await send({ id: randomUUID(), conversation_id, body });
  return sent && market.acknowledged.messages.add(body);
}

const MIX = [
  { name: "bookings", run: book, share: 38 },
  { name: "payments", run: pay, share: 14 },
  { name: "cancellations", run: cancel, share: 9 },
  { name: "matches", run: host, share: 5 },
  { name: "joins", run: join, share: 15 },
  { name: "messages", run: write, share: 18 },
  { name: "blocks", run: block, share: 1 },
].flatMap((action) => Array<typeof action>(action.share).fill(action));

export async function act(market: Market) {
  const { name, run } = pick(MIX);
  if (await run(market)) market.counts.set(name, (market.counts.get(name) ?? 0) + 1);
}
