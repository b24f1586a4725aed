import { field, type Page, type PageQuery } from "@futsal/core";
import { type SelectQueryBuilder, sql } from "kysely";
import { z } from "zod";
import { malformed } from "../refusal";

export function readCursor<Key>(shape: z.ZodType<Key>, cursor: string): Key {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw malformed({ cursor: "Send the next_cursor of the page before" });
  }
}

/** `rows` holds one more than `limit` if there is a next page. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows.slice(0, limit),
    next_cursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null,
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  ...page,
  data: page.data.map(present),
});

const timeAndId = z.tuple([field.instant, field.id]);

/** Pages by a time and the id that breaks its ties: no repeats, no gaps, and one cost at any depth. */
export async function pageByTime<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: { table: Table & string; time: keyof Row & string; direction: "asc" | "desc" },
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(`${order.table}.${order.time}`);
  const id = sql.ref(`${order.table}.id`);
  let rest = query;
  if (cursor) {
    const [lastTime, lastId] = readCursor(timeAndId, cursor);
    const beyond = order.direction === "asc" ? ">" : "<";
    rest = query.where(sql`(${time}, ${id})`, beyond, sql`(${lastTime}, ${lastId})`);
  }
  const rows = await rest
    .orderBy(time, order.direction)
    .orderBy(id, order.direction)
    // As a parameter, the limit would make PostgreSQL plan the statement anew on every call.
    .limit(sql.lit(limit + 1))
    .execute();
  return toPage(rows as Row[], limit, (row) => [row[order.time], row.id]);
}
