import type { Instant, PageQuery } from "@futsal/core";
import { sql } from "kysely";
import { type Db, pageByTime, type Row, type Tx } from "../platform";

/** Stores the notification and that its push is owed, unless the user wants none. */
export async function insertUnlessMuted(db: Db, row: Row<"notifications">, retryAt: Instant) {
  const { rows } = await sql`
    with stored as (
      insert into notifications (id, user_id, actor_id, kind, payload, created_at)
      select ${row.id}, id, ${row.actor_id}, ${row.kind}, ${row.payload}, ${row.created_at}
      from users
      where id = ${row.user_id}
        and deletion_requested_at is null
        and ${row.kind} <> all(muted_notifications)
      returning id
    )
    insert into unsent_pushes select id, ${retryAt} from stored returning 1`.execute(db);
  return rows.length > 0;
}

export const claimUnsentPush = ({ db, now }: Tx) =>
  db
    .selectFrom("unsent_pushes")
    .innerJoin("notifications", "notifications.id", "notification_id")
    .selectAll("notifications")
    .where("retry_at", "<=", now)
    .limit(1)
    .forUpdate("unsent_pushes")
    .skipLocked()
    .executeTakeFirst();

export const markPushed = (db: Db, notificationId: string) =>
  db.deleteFrom("unsent_pushes").where("notification_id", "=", notificationId).execute();

const notifications = (db: Db) =>
  db.selectFrom("notifications").select(["id", "kind", "payload", "created_at"]);

export const findNotification = (db: Db, id: string) =>
  notifications(db).where("id", "=", id).executeTakeFirst();

export const listNotifications = (db: Db, userId: string, page: PageQuery) =>
  pageByTime(
    notifications(db).where("user_id", "=", userId),
    { table: "notifications", time: "created_at", direction: "desc" },
    page,
  );
