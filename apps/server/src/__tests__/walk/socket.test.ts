import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chatApi, clientFrames } from "@futsal/core";
import { expect } from "vitest";
import { at, book } from "../../testing";
import { test } from "../../testing/vitest";
import { BAD_TEXTS, spoiled, withBadFields } from "./bad-input";
import { createWorld } from "./world";

test("no frame lets a guest or a stranger hear or change anything private", async ({ server }) => {
  const { owner, player, court, ids, values, secrets } = await createWorld(server);
  const outsiders = [server.guest, await server.signUp("player"), await server.signUp("owner")];
  const sockets = await Promise.all(outsiders.map((outsider) => outsider.connect()));
  for (const socket of sockets) {
    for (const type of Object.keys(clientFrames)) socket.send(type, values);
    for (const topic of [values.topic, `user:${owner.id}`]) socket.send("watch", { topic });
    await socket.settled();
  }

  const insider = await player.connect();
  insider.send("message.send", { ...values, id: randomUUID(), body: "Another secret" });
  await insider.next("message.new");
  const booking = await book(player, court, { starts_at: at(20) });

  for (const socket of sockets) {
    await socket.next("slots.changed");
    await socket.settled();
    expect(JSON.stringify(socket.unread)).not.toMatch(secrets);
    expect(JSON.stringify(socket.unread)).not.toContain(booking.id);
  }
  const messages = await owner.call(chatApi.messages, { params: { id: ids.conversations } });
  expect(messages.data).toMatchObject([
    { body: "Another secret", read_at: null },
    { body: "Secret plan", read_at: null },
  ]);
});

test("no bad frame gets a 5xx or ends the connection", async ({ server }) => {
  const { player, values } = await createWorld(server);
  const frames = Object.entries(clientFrames).flatMap(([type, { shape }]) =>
    withBadFields(values, Object.keys(shape)).map((data) => ({
      type,
      data: data.id === values.id ? { ...data, id: randomUUID() } : data,
    })),
  );
  const envelopes = spoiled({ type: "watch", data: {} });
  const texts = [...frames, ...envelopes].map((frame) => JSON.stringify(frame));

  const { socket, settled, unread } = await player.connect();
  for (const text of [...texts, ...BAD_TEXTS, Buffer.from([0xff, 0xfe])]) {
    socket.send(text);
    await settled();
  }
  const errors = unread.filter(({ type }) => type === "error");
  expect(new Set(errors.map(({ data }) => data.status))).toEqual(new Set([400, 404]));
});

test("a frame over the limit closes its own socket and no other", async ({ server }) => {
  const [sender, bystander] = [await server.guest.connect(), await server.guest.connect()];
  sender.send("ping", { padding: "x".repeat(256 * 1024) });
  expect((await once(sender.socket, "close"))[0]).toBe(1009);
  expect(await bystander.settled()).toEqual({});
});
