import type { PageQuery } from "@futsal/core";
import { sql } from "kysely";
import {
  type Db,
  notFound,
  notSignedIn,
  pageByTime,
  type Platform,
  refused,
  type Tx,
  type Viewer,
  prepared,
} from "../platform";
import { findUserBy } from "./queries";

/** A user who has neither been suspended nor asked to be deleted. */
export async function getPresentUser(db: Db, id: string) {
  const user = await findUserBy(db, "id", id);
  if (!user || user.suspended_at || user.deletion_requested_at) throw notFound("User");
  return user;
}

const lockedUsers = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom("users")
    .select(["id", "role", "phone", "avatar_url"])
    .where("id", "=", id)
    .where("deletion_requested_at", "is", null)
    .forNoKeyUpdate(),
);

/** Queues a user's requests, so that none slips under a cap or past the account's deletion. */
export async function lockUser(tx: Tx, id: string) {
  const [user] = await lockedUsers(tx.db, { id });
  if (!user) throw notSignedIn();
  return user;
}

/** A subquery for `in`: those whom this user has blocked, and those who have blocked this user. */
export const blockedEitherWay = (userId: string) => sql<string>`(
  select blocked_id from user_blocks where blocker_id = ${userId}
  union all
  select blocker_id from user_blocks where blocked_id = ${userId})`;

export async function blockUser({ db, clock }: Platform, viewer: Viewer, userId: string) {
  if (userId === viewer.id) throw refused("own_account", "You cannot block yourself");
  await getPresentUser(db, userId);
  await db
    .insertInto("user_blocks")
    .values({ blocker_id: viewer.id, blocked_id: userId, created_at: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const unblockUser = (db: Db, viewer: Viewer, userId: string) =>
  db
    .deleteFrom("user_blocks")
    .where("blocker_id", "=", viewer.id)
    .where("blocked_id", "=", userId)
    .execute();

export function listBlockedUsers(db: Db, viewer: Viewer, page: PageQuery) {
  const blocked = db
    .selectFrom("user_blocks")
    .innerJoin("users", "users.id", "blocked_id")
    .select(["users.id", "display_name", "avatar_url", "user_blocks.created_at"])
    .where("blocker_id", "=", viewer.id)
    .as("blocked");
  const order = { table: "blocked", time: "created_at", direction: "desc" } as const;
  return pageByTime(db.selectFrom(blocked).selectAll(), order, page);
}
