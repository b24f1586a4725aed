import { plusMinutes } from "@futsal/core";
import { expect } from "vitest";
import { addCourt, at, everyDay, openVenue, type TestServer, type TestUser } from "../../testing";
import { type Attempt, type Game, HOUR, Model } from "./model";

const PLAYERS = 5;

export const instantOf = (minutes: number) => plusMinutes(at(0), minutes);

export type World = Awaited<ReturnType<typeof createWorld>>;

function diceOf(rolls: Iterator<number>) {
  const roll = (sides: number) => rolls.next().value % sides;
  const pick = <const Item>(items: readonly Item[]) => items[roll(items.length)]!;
  return { roll, pick };
}

/** A venue with two courts and a few players on the real server, and the model beside it. */
export async function createWorld(
  server: TestServer,
  rolls: Iterator<number>,
  note: Model["note"],
) {
  const { gateway } = server;
  const { roll, pick } = diceOf(rolls);
  const model = new Model(8 * HOUR, note);
  const { owner, venue, court } = await openVenue(server, {
    venue: { open_hours: everyDay("00:00", "24:00") },
  });
  const peaked = await addCourt(owner, venue.id, {
    name: "Court B",
    price_npr: 1250,
    peak_price_npr: 1733,
    peak_start: "12:00",
    peak_end: "21:00",
  });
  const players: TestUser[] = [];
  while (players.length < PLAYERS) players.push(await server.signUp("player"));

  /** What the gateway has told the server since the model last listened. */
  const told: Parameters<Model["hear"]>[] = [];
  const { start } = gateway;
  gateway.start = async (bookingId, amount, id) => {
    const answer = await start(bookingId, amount, id);
    if (answer.status) told.push([id, answer.status]);
    return answer;
  };

  /** A few hours of the next days, so that wishes collide. */
  function someHours(hours: number) {
    const day = Math.floor(model.now / (24 * HOUR)) + pick([0, 1, 1, 2, 2, 3]);
    const hour = pick([10, 11, 12, 19, 20]);
    const { id } = pick([court, peaked]);
    let price = 0;
    for (let each = hour; each < hour + hours; each++) {
      price += id === court.id ? 2000 : each >= 12 && each < 21 ? 1733 : 1250;
    }
    const start = (day * 24 + hour) * HOUR;
    const slot = { court: id, start, end: start + hours * HOUR, price };
    return { slot, address: { court_id: id, starts_at: instantOf(start) } };
  }

  /** Mostly a game that suits the step, and now and then a recent one that may be refused. */
  function someGame(suits: (game: Game) => unknown, among = model.games): Game | undefined {
    return pick(roll(6) === 0 ? among.slice(-8) : among.filter(suits));
  }

  /** Checks that the gateway was asked for exactly this charge, and has the model await it. */
  function expectCharge(attempt: Omit<Attempt, "at">) {
    const charge = [...gateway.charges.values()].at(-1)!;
    expect(charge).toMatchObject({ bookingId: attempt.game.id, amount: attempt.amount });
    expect(model.attempts.has(charge.id)).toBe(false);
    model.attempts.set(charge.id, { ...attempt, at: model.now });
  }

  const playerWith = (id: string | null) => players.find((player) => player.id === id);

  return {
    server,
    model,
    owner,
    players,
    told,
    roll,
    pick,
    someHours,
    someGame,
    expectCharge,
    playerWith,
  };
}

/** Checks that the server accepts a request if, and only if, the model allows it. */
export async function accepted(allowed: unknown, request: ReturnType<TestUser["attempt"]>) {
  const { status, error, data } = await request;
  expect(status, error?.message).toBeOneOf(allowed ? [200] : [409, 422]);
  return data as { id: string } | undefined;
}
