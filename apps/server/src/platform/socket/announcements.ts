import type { Frame, PublicTopic, ServerFrames } from "@futsal/core";
import { sql } from "kysely";
import type { Db } from "../database/database";

export const ANNOUNCEMENTS_CHANNEL = "announcements";

export type Topic = PublicTopic | `user:${string}` | `session:${string}`;

/** NOTIFY carries under 8 kB, so anything but ids and counts travels as an `id` for a loader. */
export type Announcement = { to: Topic } & (
  Frame<ServerFrames> | { type: keyof ServerFrames; id: string } | { type: "signed_out" }
);

export async function publish(db: Db, announcements: Announcement[]) {
  if (announcements.length === 0) return;
  const payloads = announcements.map((announcement) => JSON.stringify(announcement));
  await sql`select pg_notify(${ANNOUNCEMENTS_CHANNEL}, unnest(${payloads}::text[]))`.execute(db);
}
