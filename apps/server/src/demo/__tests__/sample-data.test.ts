import { bookingsApi, searchApi, venuesApi } from "@futsal/core";
import { pino } from "pino";
import { expect } from "vitest";
import { addSampleData, SAMPLE_ACCOUNTS } from "..";
import { at } from "../../testing";
import { test } from "../../testing/vitest";

test.for([
  ["just after midnight", 0.1],
  ["just before midnight", 23.9],
])(
  "sample data made %s gives each sample account something to do, once",
  async ([, hour], { server }) => {
    await server.moveClockTo(at(hour));
    const dependencies = { database: server, clock: server, log: pino({ level: "error" }) };
    await addSampleData(dependencies);
    await addSampleData(dependencies);
    const [player, owner] = await Promise.all(
      SAMPLE_ACCOUNTS.map(({ role, contact }) => server.signUp(role, { contact })),
    );

    expect((await player.call(searchApi.venues, { query: { limit: 50 } })).data).toHaveLength(40);
    expect((await player.call(bookingsApi.usual)).slot.starts_at).toBe(at(19, 9));
    expect((await owner.call(venuesApi.mine)).data).toHaveLength(2);
    expect(
      (await owner.call(bookingsApi.list, { query: { status: "pending" } })).data,
    ).toHaveLength(2);
  },
);
