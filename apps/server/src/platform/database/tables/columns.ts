import type { ColumnType } from "kysely";

/** A JSON array is written as text, since `pg` would send an array as a PostgreSQL array. */
export type JsonList<Item> = ColumnType<Item[], string | undefined, string>;
