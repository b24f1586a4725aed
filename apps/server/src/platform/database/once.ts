import { plusHours } from "@futsal/core";
import type { Platform } from "../feature";
import { newId } from "../ids";
import { refused } from "../refusal";
import { prepared } from "./prepared";
import type { NewRow } from "./tables";
import { transact, type Tx } from "./transaction";

const KEY_LIFE_HOURS = 30 * 24;

export type RequestKey = { user_id: string; key: string; fingerprint: string };

const claimKey = prepared((db, key: NewRow<"request_keys">) =>
  db
    .insertInto("request_keys")
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .returning("result_id"),
);

/** A twin that is still running holds the key's row, so this waits for it and then finds its id. */
async function earlierResultId(tx: Tx, request: RequestKey, resultId: string) {
  const [claimed] = await claimKey(tx.db, { ...request, result_id: resultId, created_at: tx.now });
  if (claimed) return undefined;

  const earlier = await tx.db
    .selectFrom("request_keys")
    .select(["fingerprint", "result_id"])
    .where("user_id", "=", request.user_id)
    .where("key", "=", request.key)
    .executeTakeFirstOrThrow();
  if (earlier.fingerprint !== request.fingerprint) {
    throw refused("key_reused", "This Idempotency-Key was already used for another request");
  }
  return earlier.result_id;
}

/**
 * Runs `work` in a transaction, at most once for a request's key. `work` is handed an id for what
 * it creates, and every repeat of the request gets that same id back.
 */
export function transactOnce(
  platform: Platform,
  key: RequestKey | undefined,
  work: (tx: Tx, id: string) => Promise<unknown>,
): Promise<string> {
  return transact(platform, async (tx) => {
    const id = newId();
    const earlierId = key && (await earlierResultId(tx, key, id));
    if (earlierId) return earlierId;
    await work(tx, id);
    return id;
  });
}

export const forgetOldKeys = ({ db, clock }: Platform) =>
  db
    .deleteFrom("request_keys")
    .where("created_at", "<", plusHours(clock.now(), -KEY_LIFE_HOURS))
    .execute();
