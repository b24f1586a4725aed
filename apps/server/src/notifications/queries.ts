import type { Instant, PageQuery } from "@futsal/core";
import { sql } from "kysely";
import { anyOf, type Db, pageByTime, type Row, type Tx } from "../platform";

/** Stores each notification that its user wants, and that its push is owed. Returns those stored. */
export async function insertUnlessMuted(db: Db, offered: Row<"notifications">[], retryAt: Instant) {
  const { rows } = await sql<{ id: string }>`
    with stored as (
      insert into notifications
      select * from json_populate_recordset(null::notifications, ${JSON.stringify(offered)})
      where (
        select deletion_requested_at is null and kind <> all(muted_notifications)
        from users where users.id = user_id
      )
      returning id
    )
    insert into unsent_pushes select id, ${retryAt} from stored
    returning notification_id as id`.execute(db);
  const stored = new Set(rows.map(({ id }) => id));
  return offered.filter(({ id }) => stored.has(id));
}

export const unsentPushes = ({ db, now }: Tx) =>
  db
    .selectFrom("unsent_pushes")
    .innerJoin("notifications", "notifications.id", "notification_id")
    .selectAll("notifications")
    .where("retry_at", "<=", now)
    .forUpdate("unsent_pushes");

export const markPushed = (db: Db, pushed: { id: string }[]) =>
  db
    .deleteFrom("unsent_pushes")
    .where("notification_id", "=", anyOf(pushed.map(({ id }) => id)))
    .execute();

export const withdrawNotifications = (db: Db, quoted: { id: string }[]) =>
  db
    .deleteFrom("notifications")
    .where("id", "=", anyOf(quoted.map(({ id }) => id)))
    .execute();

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
