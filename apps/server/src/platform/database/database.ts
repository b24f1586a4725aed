import { type Instant, toInstant } from "@futsal/core";
import { type Expression, Kysely, PostgresDialect, type PostgresPool, sql } from "kysely";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export type Listener = {
  onMessage(payload: string): void;
  /** The connection was lost and is back; what was sent meanwhile is gone. */
  onGap(): void;
};

export type Database = {
  db: Db;
  listen(channel: string, listener: Listener): Promise<void>;
  /** Upkeep that the engine does not do by itself. */
  maintain?(now: Instant): Promise<void>;
  close(): Promise<void>;
};

type QueryResult = { command?: string; rowCount?: number | null; rows: unknown[] };
export type Connection = {
  query(text: string, values: unknown[]): Promise<QueryResult>;
  release(broken?: boolean): void;
};
type Pool = { connect(): Promise<Connection>; end(): Promise<void> };

// Kysely's type also asks for cursors, which nothing here uses.
export const kyselyOver = (pool: Pool): Db =>
  new Kysely({ dialect: new PostgresDialect({ pool: pool as unknown as PostgresPool }) });

const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

/** `2027-02-06 12:15:00.25+00` needs only respelling, which is several times quicker than a Date. */
function readInstant(text: string): Instant {
  if (!text.endsWith("+00")) return toInstant(text);
  const milliseconds = text.slice(20, -3).padEnd(3, "0").slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Both engines read these types the same way, so that rows arrive in the API's own form. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: readInstant,
};

/** Use in place of `in`: the statement is the same for a list of any length, so it is planned once. */
export const anyOf = <Value>(values: readonly Value[]): Expression<Value> => sql`any(${values})`;
