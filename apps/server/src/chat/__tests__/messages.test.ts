import { randomUUID } from "node:crypto";
import { chatApi } from "@futsal/core";
import { expect, onTestFinished } from "vitest";
import { startTestServer } from "../../testing";
import { test } from "../../testing/vitest";
import { startChatting } from "./chatting";

test("a message reaches both members, and only its recipient is notified", async ({ server }) => {
  const { id, asha, bikash } = await startChatting(server);
  const message = await asha.say("  भोलि ७ बजे?\n<b>ok</b> ");

  expect(message).toMatchObject({ sender_id: asha.id, body: "भोलि ७ बजे?\n<b>ok</b>" });
  expect(await bikash.socket.next("message.new")).toEqual(message);
  expect(await bikash.socket.next("conversation.unread")).toEqual({
    conversation_id: id,
    unread_count: 1,
  });
  await asha.socket.settled();
  expect(server.pushes).toMatchObject([
    { userId: bikash.id, kind: "new_message", payload: { title: "Asha", link: `/chat/${id}` } },
  ]);
  expect(await asha.call(chatApi.unread)).toEqual({ unread_count: 0 });
});

test("a message sent again, even on two sockets at once, is stored once", async ({ server }) => {
  const { id, asha, bikash } = await startChatting(server);
  const draft = { id: randomUUID(), conversation_id: id, body: "Are we on?" };
  const second = await asha.connect();
  second.send("message.send", draft);
  const message = await asha.say(draft.body, draft.id);
  await second.settled();

  expect(await asha.say(draft.body, draft.id)).toEqual(message);
  expect(await bikash.thread()).toEqual([message]);
  expect(await bikash.call(chatApi.unread)).toEqual({ unread_count: 1 });
  expect(server.pushes).toHaveLength(1);
});

test("the id of another message neither replaces nor reveals it", async ({ server }) => {
  const { asha, bikash } = await startChatting(server);
  const message = await asha.say("Mine");
  bikash.write("Not mine", message.id);
  expect(await bikash.socket.next("error")).toMatchObject({ id: message.id, code: "id_reused" });
  expect(await asha.thread()).toEqual([message]);
});

test("messages of one instant page in the order that they were delivered", async ({ server }) => {
  const { id, asha, bikash } = await startChatting(server);
  for (let count = 0; count < 25; count++) (count % 2 ? asha : bikash).write(`${count}`);
  const delivered = [];
  while (delivered.length < 25) delivered.unshift(await asha.socket.next("message.new"));

  const paged = [];
  let cursor;
  do {
    const page = await bikash.call(chatApi.messages, {
      params: { id },
      query: { limit: 10, cursor },
    });
    paged.push(...page.data);
    cursor = page.next_cursor;
    await asha.say("One more, between two pages");
  } while (cursor);
  expect(paged).toEqual(delivered);
});

test("reading marks only the other's messages, and only as far as was seen", async ({ server }) => {
  const { id, asha, bikash } = await startChatting(server);
  await bikash.say("Own");
  const seen = await asha.say("Seen");
  await asha.say("Not yet seen");
  bikash.socket.send("message.read", { conversation_id: id, up_to: seen.sent_at });

  expect(await asha.socket.next("message.read")).toMatchObject({
    reader_id: bikash.id,
    up_to: seen.sent_at,
  });
  expect((await asha.thread()).filter(({ read_at }) => read_at)).toMatchObject([{ body: "Seen" }]);
  expect(await bikash.conversation()).toMatchObject({ unread_count: 1 });

  bikash.socket.send("message.read", { conversation_id: id });
  bikash.socket.send("message.read", { conversation_id: id });
  await bikash.socket.settled();
  expect(await bikash.call(chatApi.unread)).toEqual({ unread_count: 0 });
  expect(await asha.call(chatApi.unread)).toEqual({ unread_count: 1 });
});

test("a message holds 2,000 characters as people see them, and is not blank", async ({
  server,
}) => {
  const { asha } = await startChatting(server);
  await asha.say("👨‍👩‍👧‍👦".repeat(2000));
  for (const body of ["कि".repeat(2001), " \n ", "a\0b"]) {
    asha.write(body);
    expect(await asha.socket.next("error")).toMatchObject({
      status: 400,
      fields: { body: expect.any(String) },
    });
  }
  expect(await asha.thread()).toHaveLength(1);
});

test("the 61st message in a minute has to wait", async () => {
  const server = await startTestServer({ rateLimits: true });
  onTestFinished(server.close);
  const { asha } = await startChatting(server);
  for (let count = 0; count < 60; count++) await asha.say(`${count}`);
  const id = randomUUID();
  asha.write("Too soon", id);
  expect(await asha.socket.next("error")).toMatchObject({ id, status: 429 });

  await server.passMinutes(1);
  expect(await asha.say("Too soon", id)).toMatchObject({ sent_at: server.now() });
});

test("messages sent just before the socket closes are all delivered", async ({ server }) => {
  const { asha, bikash } = await startChatting(server);
  const lines = ["Late", "Start without me", "Sorry"];
  for (const line of lines) asha.write(line);
  asha.socket.socket.close();
  for (const line of lines) expect((await bikash.socket.next("message.new")).body).toBe(line);
});
