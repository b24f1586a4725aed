import type { CourtBlock, NewBlock, PageQuery } from "@futsal/core";
import type { NotificationsContext } from "../notifications";
import {
  notFound,
  pageByTime,
  type Platform,
  type Quota,
  refused,
  type RequestKey,
  spendQuota,
  transact,
  transactOnce,
  type Viewer,
} from "../platform";
import { tellOfFreedHours } from "./alerts";
import { claimHours, lockOwnCourt } from "./claims";

const NEW_BLOCKS: Quota = {
  name: "blocks",
  most: 500,
  minutes: 24 * 60,
  message: "You have added many blocks today. Add more tomorrow",
};

export async function addBlock(
  platform: Platform,
  owner: Viewer,
  courtId: string,
  { reason = null, ...period }: NewBlock,
  key?: RequestKey,
): Promise<CourtBlock> {
  const block = { ...period, reason, court_id: courtId };
  const blockId = await transactOnce(platform, key, async (tx, id) => {
    await spendQuota(platform, tx, NEW_BLOCKS, owner.id);
    const court = await lockOwnCourt(tx, owner, courtId);
    if (period.ends_at <= tx.now) {
      throw refused("already_ended", "These hours are over", { ends_at: "These hours are over" });
    }
    const insert = tx.db.insertInto("blocks").values({ ...block, id });
    await claimHours(tx, court, insert.execute());
  });
  return { ...block, id: blockId };
}

export async function listBlocks(
  { db, clock }: Platform,
  owner: Viewer,
  courtId: string,
  page: PageQuery,
) {
  await db
    .selectFrom("courts")
    .innerJoin("venues", "venues.id", "courts.venue_id")
    .select("courts.id")
    .where("courts.id", "=", courtId)
    .where("owner_id", "=", owner.id)
    .executeTakeFirstOrThrow(() => notFound("Court"));
  const standing = db
    .selectFrom("blocks")
    .selectAll()
    .where("court_id", "=", courtId)
    .where("ends_at", ">", clock.now());
  return pageByTime(standing, { table: "blocks", time: "starts_at", direction: "asc" }, page);
}

export const removeBlock = (context: NotificationsContext, owner: Viewer, id: string) =>
  transact(context, async (tx) => {
    const block = await tx.db
      .deleteFrom("blocks")
      .using(["courts", "venues"])
      .whereRef("courts.id", "=", "blocks.court_id")
      .whereRef("venues.id", "=", "courts.venue_id")
      .where("blocks.id", "=", id)
      .where("owner_id", "=", owner.id)
      .returning(["venue_id", "court_id", "starts_at", "ends_at"])
      .executeTakeFirstOrThrow(() => notFound("Block"));
    await tellOfFreedHours(context, tx, block);
  });
