import { notificationsApi } from "@futsal/core";
import { expect, onTestFinished } from "vitest";
import { book, openVenue, startTestServer } from "../../testing";
import { test } from "../../testing/vitest";

test("a notification is stored, pushed and sent over its user's socket alone", async ({
  server,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const socket = await player.connect();
  const strangers = await (await server.signUp("player")).connect();
  const { id } = await book(player, court);

  const heard = await socket.next("notification.new");
  expect(heard).toMatchObject({
    kind: "booking_confirmed",
    payload: { booking_id: id, body: "Himal Arena, Court A · Wed 3 Feb, 7 pm – 8 pm" },
  });
  expect((await player.call(notificationsApi.list)).data).toEqual([heard]);
  expect(server.pushes).toContainEqual({
    userId: player.id,
    kind: heard.kind,
    payload: heard.payload,
  });
  await strangers.settled();
  expect(strangers.unread).toEqual([]);
});

test("a push that a crash interrupted is sent by the sweep, and the others are not repeated", async ({
  server,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  await book(player, court);
  await server.sweep();
  const [{ id }] = (await player.call(notificationsApi.list)).data;
  server.pushes.length = 0;
  await server.db
    .insertInto("unsent_pushes")
    .values({ notification_id: id, retry_at: server.now() })
    .execute();

  await server.passMinutes(2);
  await server.passMinutes(2);
  expect(server.pushes).toMatchObject([{ userId: player.id, kind: "booking_confirmed" }]);
});

test.for([
  ["fails", () => Promise.reject(new Error("down"))],
  ["hangs", () => new Promise(() => {})],
])("a booking goes through when the push service %s", async ([, send]) => {
  const server = await startTestServer({ pushSender: { send } });
  onTestFinished(server.close);
  const { court } = await openVenue(server);
  expect((await book(await server.signUp("player"), court)).status).toBe("confirmed");
});
