import type { Instant, ServerInfo } from "@futsal/core";
import type { Insertable, Selectable, Updateable } from "kysely";
import type { ChatTables } from "./chat";
import type { FeedTables } from "./feed";
import type { MarketplaceTables } from "./marketplace";
import type { MatchTables } from "./matches";
import type { PeopleTables } from "./people";
import type { SearchTables } from "./search";

type PlatformTables = {
  installation: { id: number; mode: ServerInfo["mode"] };
  counters: { key: string; uses: number; resets_at: Instant };
  request_keys: {
    user_id: string;
    key: string;
    fingerprint: string;
    result_id: string;
    created_at: Instant;
  };
};

export type Tables = PlatformTables &
  PeopleTables &
  MarketplaceTables &
  SearchTables &
  ChatTables &
  MatchTables &
  FeedTables;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;
export type RowChange<Table extends keyof Tables> = Updateable<Tables[Table]>;
