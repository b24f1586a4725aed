import { type Author, FORMER_USER } from "@futsal/core";
import { sql } from "kysely";
import { blockedEitherWay } from "../auth";
import type { Db, Viewer } from "../platform";

/** A guest is null. */
export type Reader = Pick<Viewer, "id"> | null;

function shownTo(reader: Reader, table: "posts" | "comments") {
  const toAnyone = sql<boolean>`not hidden and users.suspended_at is null`;
  if (!reader) return toAnyone;
  return sql<boolean>`${toAnyone}
    and (author_id is null or author_id not in ${blockedEitherWay(reader.id)})
    and ${sql.raw(table)}.id not in (select target_id from reports where reporter_id = ${reader.id})`;
}

export const visiblePosts = (db: Db, reader: Reader) =>
  db.selectFrom("posts").leftJoin("users", "users.id", "author_id").where(shownTo(reader, "posts"));

export const visibleComments = (db: Db, reader: Reader) =>
  db
    .selectFrom("comments")
    .leftJoin("users", "users.id", "author_id")
    .where(shownTo(reader, "comments"));

type AuthorColumns = Record<"author_id" | "display_name" | "avatar_url", string | null>;

export const authorOf = (row: AuthorColumns): Author => ({
  id: row.author_id,
  display_name: row.display_name ?? FORMER_USER,
  avatar_url: row.avatar_url,
});
