import { sql } from "kysely";
import { expect } from "vitest";
import { prepared } from "..";
import { test } from "../../testing/vitest";

test("a prepared query is built once for each set of arguments, and sends each call's values", async ({
  server,
}) => {
  let builds = 0;
  const echo = prepared((db, { first, second = "left out" }) => {
    builds += 1;
    return db.selectNoFrom([sql`${first}::text`.as("first"), sql`${second}::text`.as("second")]);
  });

  expect(await echo(server.db, { first: "a", second: "b" })).toEqual([{ first: "a", second: "b" }]);
  expect(await echo(server.db, { first: "c", second: null })).toEqual([
    { first: "c", second: null },
  ]);
  expect(await echo(server.db, { first: "d", second: undefined })).toEqual([
    { first: "d", second: "left out" },
  ]);
  expect(builds).toBe(2);
});

test.for(["UTC", "Asia/Kathmandu"])(
  "instants read the same from a database in %s",
  async (zone, { server }) => {
    await server.db.transaction().execute(async (db) => {
      await sql`select set_config('timezone', ${zone}, true)`.execute(db);
      for (const fraction of ["000", "500", "050", "123"]) {
        const instant = `2027-02-06T23:15:09.${fraction}Z`;
        expect((await sql`select ${instant}::timestamptz as instant`.execute(db)).rows).toEqual([
          { instant },
        ]);
      }
    });
  },
);
