import { imagesApi } from "@futsal/core";
import { sql } from "kysely";
import sharp from "sharp";
import type { TestClient, TestServer } from "../../testing";

export async function upload(user: TestClient) {
  const create = { width: 8, height: 8, channels: 3, background: "green" } as const;
  const body = new FormData();
  body.set("file", new Blob([new Uint8Array(await sharp({ create }).png().toBuffer())]));
  return (await user.call(imagesApi.upload, { body })).url;
}

/** Searches every column of every table, so that a table added later is searched too. */
export async function tablesHolding({ db }: TestServer, texts: string[]) {
  const patterns = texts.map((text) => `%${text}%`);
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const found = await sql`
      select from ${sql.table(name)} as whole where whole::text ilike any(${patterns})`.execute(db);
    if (found.rows.length > 0) holding.push(name);
  }
  return holding.sort();
}

export const paymentTotals = ({ db }: TestServer) =>
  db
    .selectFrom("payments")
    .select(({ fn }) => ["kind", "method", fn.sum("amount_npr").as("total")])
    .groupBy(["kind", "method"])
    .orderBy("kind")
    .orderBy("method")
    .execute();
