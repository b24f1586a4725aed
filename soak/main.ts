// Drives two live servers with retrying clients while they and PostgreSQL crash, then checks the books.
import { setTimeout as sleep } from "node:timers/promises";
import { field, sumOf } from "@futsal/core";
import { Command } from "commander";
import { readAs } from "../apps/server/src/cli/operator";
import { buildServer } from "../scripts/build-server";
import { announce } from "../scripts/commands";
import { act } from "./actions";
import { countFaults, finishPayments } from "./checks";
import { startCluster } from "./cluster";
import { openMarket } from "./market";

const CLIENTS = 24;

const count = readAs(field.wholeNumber(0, 1_000_000));
const { writes, kills, restarts, minutes } = new Command("npm run soak --")
  .option("--writes <count>", "acknowledged writes to reach", count, 50_000)
  .option("--kills <count>", "times that a server gets SIGKILL", count, 20)
  .option("--restarts <count>", "times that PostgreSQL crashes", count, 3)
  .option("--minutes <count>", "when to give up", count, 45)
  .parse()
  .opts<Record<"writes" | "kills" | "restarts" | "minutes", number>>();

setTimeout(() => {
  throw new Error(`The soak did not finish in ${minutes} minutes`);
}, minutes * 60_000);

// Exiting, unlike dying of the signal, ends the servers and PostgreSQL too.
process.on("SIGTERM", () => process.exit(1));

await buildServer();
const cluster = await startCluster();
const market = await openMarket(cluster, writes);
const done = () => sumOf([...market.counts.values()]);

async function spreadOverRun(times: number, what: string, disrupt: (turn: number) => unknown) {
  for (let turn = 1; turn <= times; turn++) {
    while (done() < (writes * turn) / (times + 1)) await sleep(20);
    announce(`${done()} writes: ${what} (${turn} of ${times})`);
    await disrupt(turn);
  }
}

let disrupted = false;
await Promise.all([
  Promise.all([
    spreadOverRun(kills, "killing a server", cluster.killServer),
    spreadOverRun(restarts, "crashing PostgreSQL", cluster.crashPostgres),
  ]).then(() => (disrupted = true)),
  ...Array.from({ length: CLIENTS }, async () => {
    while (!disrupted || done() < writes) await act(market);
  }),
]);

announce("Letting the sweep finish what the crashes interrupted");
await finishPayments(cluster);
const inBooks = await countFaults(cluster, market);
const errors = await cluster.stop();
const faults = { ...inBooks, "no error in a server's log": errors.length };
for (const error of errors.slice(0, 10)) console.error(error);

console.table({ ...Object.fromEntries(market.counts), "all writes": done(), ...market.traffic });
for (const [check, found] of Object.entries(faults)) {
  console.log(found === 0 ? `ok      ${check}` : `FAILED  ${check}: ${found} found`);
}
process.exit(Object.values(faults).some(Boolean) ? 1 : 0);
