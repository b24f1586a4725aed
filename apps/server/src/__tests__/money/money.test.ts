import fc from "fast-check";
import { expect, test } from "vitest";
import { startTestServer } from "../../testing";
import {
  book,
  cancel,
  confirm,
  enterWalkIn,
  markNoShow,
  move,
  payOnline,
  returnCash,
  takeCash,
} from "./booking-steps";
import { checkAllSettled, checkEverything } from "./checks";
import { host, join, leave } from "./match-steps";
import { DAY } from "./model";
import { callBack, passTime } from "./outside-steps";
import { createWorld, instantOf, type World } from "./world";

// For a long search: MONEY_RUNS=30 PROPERTY_SEED=1 npx vitest run __tests__/money
const RUNS = Number(process.env.MONEY_RUNS ?? 2);
const STEPS_A_RUN = 300;

type Step = (world: World) => Promise<unknown>;

const WEIGHTS: [weight: number, ...steps: Step[]][] = [
  [6, book, join],
  [4, callBack],
  [3, host, passTime],
  [2, payOnline, takeCash, cancel, move, leave],
  [1, enterWalkIn, confirm, markNoShow, returnCash],
];
const STEPS = WEIGHTS.flatMap(([weight, ...steps]) => Array<Step[]>(weight).fill(steps).flat());

/** Hours come free only when the sweep has run. Every other rule goes by the clock alone. */
const WAIT_FOR_THE_SWEEP: Step[] = [book, enterWalkIn, move];

const STATES_TO_REACH = [
  "slot taken",
  "hold expired",
  "never confirmed",
  "callback: succeeded after succeeded",
  "callback: succeeded after failed",
  "callback: failed after succeeded",
  "money came too late",
  "money came above what was due",
  "refund went through on a retry",
  "cash owed by the venue",
  "move refunded the difference",
  "cancelled, keeping 0 of the deposit",
  "cancelled, keeping 0.5 of the deposit",
  "cancelled, keeping 1 of the deposit",
  "match filled",
  "held spot expired",
  "share came with no spot held",
  "left with the share back",
  "too late to leave",
  "shares returned: cancelled",
  "shares returned: no_show",
  "surplus returned to the host",
];

async function sweepAndCheck(world: World) {
  await world.server.sweep();
  for (const news of world.told.splice(0)) world.model.hear(...news);
  return checkEverything(world);
}

async function takeStep(world: World, count: number) {
  const { server, roll, pick } = world;
  server.gateway.answer = pick([
    "succeeded",
    "succeeded",
    "succeeded",
    "succeeded",
    "failed",
    "later",
    "later",
    "lost",
  ]);
  server.gateway.refundsFail = roll(4) === 0;
  const step = pick(STEPS);
  try {
    if (roll(12) === 0 && !WAIT_FOR_THE_SWEEP.includes(step)) await passTime(world);
    await step(world);
    await sweepAndCheck(world);
  } catch (cause) {
    throw new Error(`Step ${count}, ${step.name}, at ${server.now()}`, { cause });
  }
}

/** The gateway recovers and reports all that it took, and every deadline passes. */
async function settleUp(world: World) {
  const { server, model, told } = world;
  Object.assign(server.gateway, { answer: "succeeded", refundsFail: false });
  for (const { id, status } of server.gateway.charges.values()) {
    if (status !== "succeeded" || model.attempts.get(id)?.heard === status) continue;
    await server.gateway.callBack(id, status);
    told.push([id, status]);
  }
  await sweepAndCheck(world);
  model.moveClockTo(model.now + 6 * DAY);
  await server.moveClockTo(instantOf(model.now));
  checkAllSettled(server, await sweepAndCheck(world));
}

test(
  "whatever happens, no hours overlap, and the gateway, the ledger and the bookings agree to the rupee",
  { timeout: RUNS * 300_000 },
  async () => {
    const reached = new Set<string>();
    const rolls = fc.noBias(fc.noShrink(fc.infiniteStream(fc.nat(), { noHistory: true })));

    async function run(stream: Iterator<number>) {
      const server = await startTestServer();
      try {
        const world = await createWorld(server, stream, (state) => reached.add(state));
        for (let count = 1; count <= STEPS_A_RUN; count++) await takeStep(world, count);
        await settleUp(world);
      } finally {
        await server.close();
      }
    }

    await fc.assert(fc.asyncProperty(rolls, run), { numRuns: RUNS });
    const missed = STATES_TO_REACH.filter((state) => !reached.has(state));
    expect(missed, "This seed needs more MONEY_RUNS to reach every state").toEqual([]);
  },
);
