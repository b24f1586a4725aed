import { plusMinutes } from "@futsal/core";
import { sql } from "kysely";
import type { Platform } from "../feature";
import { tooFast } from "../refusal";
import type { Tx } from "./transaction";

export type Quota = { name: string; most: number; minutes: number; message: string };

/** Counts one use by `who`, across all processes. A use whose transaction fails is not counted. */
export async function spendQuota({ rateLimits }: Platform, tx: Tx, quota: Quota, who: string) {
  if (!rateLimits) return;
  const lapsed = sql`counters.resets_at <= ${tx.now}`;
  const { uses } = await tx.db
    .insertInto("counters")
    .values({ key: `${quota.name}:${who}`, uses: 1, resets_at: plusMinutes(tx.now, quota.minutes) })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        uses: sql`case when ${lapsed} then 1 else counters.uses + 1 end`,
        resets_at: sql`case when ${lapsed} then excluded.resets_at else counters.resets_at end`,
      }),
    )
    .returning("uses")
    .executeTakeFirstOrThrow();
  if (uses > quota.most) throw tooFast(quota.message);
}

export const forgetLapsedCounters = ({ db, clock }: Platform) =>
  db.deleteFrom("counters").where("resets_at", "<=", clock.now()).execute();
