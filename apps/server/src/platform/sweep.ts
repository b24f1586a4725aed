import { setTimeout as sleep } from "node:timers/promises";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Logger } from "pino";
import { logFailure } from "./database/outage";
import { commit, type Tx } from "./database/transaction";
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

/**
 * Handles the rows that `lockDue` selects and locks, each in a transaction of its own. Neither a
 * row that fails nor a slow call after a commit holds up the rows behind it.
 */
export async function forEachDue<DB, Table extends keyof DB, Due extends { id: string }>(
  platform: Platform,
  lockDue: (tx: Tx) => SelectQueryBuilder<DB, Table, Due>,
  handle: (tx: Tx, due: Due) => Promise<unknown>,
) {
  const calls: Promise<unknown>[] = [];
  let failures = 0;
  for (let turn = 0; turn < MAX_ROWS_PER_SWEEP; turn++) {
    let due: Due | undefined;
    try {
      const { afterwards } = await commit(platform, async (tx) => {
        const next = lockDue(tx).skipLocked().offset(failures).limit(sql.lit(1));
        due = (await next.executeTakeFirst()) as Due | undefined;
        if (due) await handle(tx, due);
      });
      calls.push(afterwards);
    } catch (err) {
      if (!due) throw err;
      logFailure(platform.log.child({ row: due.id }), err, "the sweep passed over a row");
      failures += 1;
    }
    if (!due) break;
  }
  await Promise.all(calls);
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
