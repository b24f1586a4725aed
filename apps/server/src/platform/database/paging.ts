import { field, type Page, type PageQuery } from "@futsal/core";
import { type SelectQueryBuilder, sql } from "kysely";
import { z } from "zod";
import { malformed } from "../refusal";
import type { Db } from "./database";
import { prepared } from "./prepared";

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

type Order<Table, Row> = {
  table: Table & string;
  time: keyof Row & string;
  direction: "asc" | "desc";
};
type Position = { lastTime?: string; lastId?: string };

function positionOf({ cursor }: PageQuery): Position {
  const [lastTime, lastId] = cursor ? readCursor(timeAndId, cursor) : [];
  return { lastTime, lastId };
}

function onePage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: Order<Table, Row>,
  limit: number,
  { lastTime, lastId }: Position,
) {
  const time = sql.ref(`${order.table}.${order.time}`);
  const id = sql.ref(`${order.table}.id`);
  const beyond = order.direction === "asc" ? ">" : "<";
  const rest = lastId
    ? query.where(sql`(${time}, ${id})`, beyond, sql`(${lastTime}, ${lastId})`)
    : query;
  // As a parameter, the limit would make PostgreSQL plan the statement anew on every call.
  return rest
    .orderBy(time, order.direction)
    .orderBy(id, order.direction)
    .limit(sql.lit(limit + 1));
}

/** Pages by a time and the id that breaks its ties: no repeats, no gaps, and one cost at any depth. */
export async function pageByTime<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: Order<Table, Row>,
  page: PageQuery,
): Promise<Page<Row>> {
  const rows = await onePage(query, order, page.limit, positionOf(page)).execute();
  return toPage(rows as Row[], page.limit, (row) => [row[order.time], row.id]);
}

/** `pageByTime` for a hot list, whose query is built as `prepared` builds it. */
export function preparedPages<
  Args extends object,
  DB,
  Table extends keyof DB,
  Row extends { id: string },
>(
  build: (db: Db, args: Args) => SelectQueryBuilder<DB, Table, Row>,
  order: NoInfer<Order<Table, Row>>,
) {
  const readersByLimit: ((db: Db, args: Args & Position) => Promise<Row[]>)[] = [];
  return async (db: Db, args: Args, page: PageQuery) => {
    const { limit } = page;
    const read = (readersByLimit[limit] ??= prepared((db, given: Args & Position) =>
      onePage(build(db, given), order, limit, given),
    ));
    const rows = await read(db, { ...args, ...positionOf(page) });
    return toPage(rows, limit, (row) => [row[order.time], row.id]);
  };
}
