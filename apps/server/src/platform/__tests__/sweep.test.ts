import { bookingsApi } from "@futsal/core";
import { sql } from "kysely";
import { pino } from "pino";
import { expect, onTestFinished } from "vitest";
import { at, book, joinAsNewPlayer, openMatch, openVenue, startTestServer } from "../../testing";
import { test } from "../../testing/vitest";

test("a row that cannot be swept is named in the log, and holds up no other", async () => {
  const logged = [];
  const log = pino({ level: "error" }, { write: (line) => logged.push(JSON.parse(line)) });
  const server = await startTestServer({ log });
  onTestFinished(server.close);
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const damaged = await book(player, court, { starts_at: at(10) });
  await book(player, court, { starts_at: at(11) });
  await sql`update bookings set timeline = 'null' where id = ${damaged.id}`.execute(server.db);

  await server.moveClockTo(at(12));
  const { data: latestFirst } = await player.call(bookingsApi.list);
  expect(latestFirst.map(({ status }) => status)).toEqual(["completed", "confirmed"]);
  expect(logged).toMatchObject([{ row: damaged.id }]);
});

test("a refund that the gateway is slow to answer holds up no other", async ({ server }) => {
  for (let count = 0; count < 2; count++) {
    const { match } = await openMatch(server, { pay: "full" });
    await joinAsNewPlayer(server, match);
  }
  const unanswered = [];
  server.gateway.refund = () =>
    new Promise((answer) => {
      if (unanswered.push(answer) === 2) unanswered.forEach((each) => each({}));
    });

  await server.moveClockTo(at(8, 4));
  const refunds = server.db.selectFrom("payments").select("status").where("kind", "=", "refund");
  expect(await refunds.execute()).toEqual([{ status: "succeeded" }, { status: "succeeded" }]);
});
