import { sql } from "kysely";
import { uploadPicture } from "../../feed/__tests__/fixtures";
import type { TestClient, TestServer } from "../../testing";

export const upload = async (user: TestClient) => (await uploadPicture(user)).url;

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
