import { bookingsApi } from "@futsal/core";
import { expect, test } from "vitest";
import { book, createClient, openVenue } from "../../testing";
import { fromToday, futsal } from "../../testing/command";
import { newFolder, start } from "./deployment";

const DEMO = ["demo", "--empty"];

test("one process at a time uses a demo's folder, and a killed one loses nothing", async () => {
  const settings = { DATA_DIR: await newFolder() };
  const first = await start(DEMO, settings);
  const { court } = await openVenue(first);
  const player = await first.signUp("player");
  const booking = await book(player, court, { starts_at: fromToday(19, 3) });

  // Stopped, it answers no more than it would with its event loop blocked.
  void first.stop("SIGSTOP");
  expect(await futsal(DEMO, settings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Another futsal process is using"),
  });

  await first.stop("SIGKILL");
  const second = await start(DEMO, settings);
  const { call } = createClient(second.url, player.token);
  expect(await call(bookingsApi.get, { params: booking })).toEqual(booking);
  expect(await second.stop()).toMatchObject({ code: 0, stderr: "" });
});

test("an operator's command makes no database of its own", async () => {
  expect(await futsal(["venues"], { DATA_DIR: await newFolder() })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Set DATABASE_URL"),
  });
});
