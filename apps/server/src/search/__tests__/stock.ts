import { periodOf, searchApi, type SentQuery } from "@futsal/core";
import { newId, type NewRow } from "../../platform";
import { at, type TestClient, type TestServer, VENUE } from "../../testing";

export type Search = SentQuery<typeof searchApi.venues>;

/** Writes straight to the database, as another process or an operator's own SQL would. */
export async function stock(
  { db }: TestServer,
  changes: Partial<NewRow<"venues">> = {},
  courtChanges: Partial<NewRow<"courts">>[] = [{}],
) {
  const [id, created_at] = [newId(), at(0)];
  await db
    .insertInto("users")
    .values({ id, role: "owner", display_name: "Owner", created_at })
    .execute();
  const venue = await db
    .insertInto("venues")
    .values({ ...VENUE, id, owner_id: id, created_at, ...changes } as NewRow<"venues">)
    .returningAll()
    .executeTakeFirstOrThrow();
  const courts = [];
  for (const court of courtChanges) {
    const row = {
      id: newId(),
      venue_id: id,
      name: "Court",
      format: 5,
      price_npr: 1500,
      ...court,
    } as const;
    courts.push(await db.insertInto("courts").values(row).returningAll().executeTakeFirstOrThrow());
  }
  return { ...venue, courts, court: courts[0]! };
}

export const take = ({ db }: TestServer, court: { id: string }, startsAt: string, hours = 1) =>
  db
    .insertInto("blocks")
    .values({ id: newId(), court_id: court.id, ...periodOf(startsAt, hours) })
    .execute();

export const cardsFor = async (client: TestClient, query: Search = {}) =>
  (await client.call(searchApi.venues, { query })).data;

export const namesFor = async (client: TestClient, query: Search = {}) =>
  (await cardsFor(client, query)).map((card) => card.name);

export const EVENING_PEAK = { peak_price_npr: 2000, peak_start: "18:00", peak_end: "21:00" };
