import { sql } from "kysely";
import {
  type Db,
  notFound,
  type Platform,
  type Quota,
  refused,
  type RequestKey,
  spendQuota,
  transact,
  transactOnce,
  type Tx,
  type Viewer,
} from "../platform";
import { eraseComment, recountComments } from "./comments";
import { erasePost, lockPost } from "./posts";

const REPORTS_THAT_HIDE = 3;

const REPORTING: Quota = {
  name: "reports",
  most: 20,
  minutes: 60,
  message: "You can send 20 reports an hour. Try again later",
};

const TABLES = { Post: "posts", Comment: "comments" } as const;

/** A post or a comment. */
type Target = { type: keyof typeof TABLES; id: string; post_id: string };

const targets = sql<Target & { author_id: string | null; body: string; hidden: boolean }>`(
  select 'Post' as type, id, id as post_id, author_id, body, hidden from posts
  union all
  select 'Comment', id, post_id, author_id, body, hidden from comments)`.as("targets");

async function lockTarget(tx: Tx, id: string) {
  const reading = tx.db.selectFrom(targets).selectAll().where("id", "=", id);
  const target = await reading.executeTakeFirst();
  if (target) await lockPost(tx, target.post_id);
  // Whoever held the lock may have deleted it.
  return target && reading.executeTakeFirst();
}

async function setHidden(tx: Tx, { type, id, post_id }: Target, hidden: boolean) {
  await tx.db.updateTable(TABLES[type]).set({ hidden }).where("id", "=", id).execute();
  if (type === "Comment") return recountComments(tx, post_id);
  if (hidden) tx.announce({ to: "feed", type: "post.deleted", data: { post_id } });
}

/** Accounts cost nothing to make, so only those who have played a booked game are counted. */
async function countTrustedReports(db: Db, targetId: string) {
  const { count } = await db
    .selectFrom("reports")
    .select(db.fn.countAll<number>().as("count"))
    .where("target_id", "=", targetId)
    .where(
      sql<boolean>`not reviewed and exists (
      select from bookings where player_id = reporter_id and status = 'completed')`,
    )
    .executeTakeFirstOrThrow();
  return count;
}

type Report = Pick<Target, "type" | "id"> & { reason?: string | null };

export const report = (
  platform: Platform,
  viewer: Viewer,
  { type, id, reason }: Report,
  key?: RequestKey,
) =>
  transactOnce(platform, key, async (tx) => {
    await spendQuota(platform, tx, REPORTING, viewer.id);
    const target = await lockTarget(tx, id);
    if (target?.type !== type) throw notFound(type);
    if (target.author_id === viewer.id) {
      throw refused("own_writing", "You wrote this, so you can delete it instead");
    }

    const added = await tx.db
      .insertInto("reports")
      .values({
        reporter_id: viewer.id,
        post_id: target.post_id,
        comment_id: type === "Comment" ? id : null,
        reason,
        created_at: tx.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("target_id")
      .executeTakeFirst();
    if (!added) return;

    await tx.db
      .updateTable(TABLES[type])
      .set({ reported_count: sql`reported_count + 1` })
      .where("id", "=", id)
      .execute();
    const trusted = await countTrustedReports(tx.db, id);
    if (trusted >= REPORTS_THAT_HIDE) await setHidden(tx, target, true);
  });

/** What awaits the operator: first what is hidden, then the most reported. */
export const listReported = (db: Db, limit: number) =>
  db
    .selectFrom("reports")
    .innerJoin(targets, "targets.id", "target_id")
    .select(["targets.id", "type", "hidden", "author_id", "body"])
    .select([
      db.fn.countAll<number>().as("reports"),
      sql<string>`coalesce(string_agg(distinct reason, '; '), '')`.as("reasons"),
    ])
    .where(sql<boolean>`not reviewed`)
    .groupBy(["targets.id", "type", "hidden", "author_id", "body"])
    .orderBy("hidden", "desc")
    .orderBy("reports", "desc")
    .orderBy("targets.id")
    .limit(limit)
    .execute();

async function lockForReview(tx: Tx, id: string) {
  const target = await lockTarget(tx, id);
  if (!target) throw notFound("Post or comment");
  return target;
}

/** Those who reported it still do not see it, and only new reports can hide it again. */
export const restoreReported = (platform: Platform, id: string) =>
  transact(platform, async (tx) => {
    await setHidden(tx, await lockForReview(tx, id), false);
    await tx.db
      .updateTable("reports")
      .set({ reviewed: true })
      .where("target_id", "=", id)
      .execute();
  });

export const removeReported = (platform: Platform, id: string) =>
  transact(platform, async (tx) => {
    const target = await lockForReview(tx, id);
    await (target.type === "Post" ? erasePost(tx, id) : eraseComment(tx, target));
  });
