import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { logFailure } from "./database/outage";
import { transact, type Tx } from "./database/transaction";
import type { Platform } from "./feature";

const SWEEP_EVERY_MS = 5000;
// So that one long backlog cannot hold up the other chores.
const MAX_ROWS_PER_SWEEP = 2000;

/** Work that falls due with time. Any process may run it, at any moment, any number of times. */
export type Chore = () => Promise<unknown>;

export async function runChores(chores: Chore[], log: Logger) {
  for (const chore of chores) {
    await chore().catch((err) => logFailure(log, err, "a chore of the sweep failed"));
  }
}

/** Handles due rows, each in a transaction of its own. `claimNext` locks one with SKIP LOCKED. */
export async function forEachDue<Due>(
  platform: Platform,
  claimNext: (tx: Tx) => Promise<Due | undefined>,
  handle: (tx: Tx, due: Due) => Promise<unknown>,
) {
  for (let handled = 0; handled < MAX_ROWS_PER_SWEEP; handled++) {
    const found = await transact(platform, async (tx) => {
      const due = await claimNext(tx);
      if (due) await handle(tx, due);
      return due;
    });
    if (!found) return;
  }
}

/** Sweeps now and every few seconds. The function returned stops that, once a sweep has ended. */
export function keepSweeping(sweep: () => Promise<void>) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    while (!signal.aborted) {
      await sweep();
      await sleep(SWEEP_EVERY_MS, undefined, { signal }).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return loop;
  };
}
