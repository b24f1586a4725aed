import { randomUUID } from "node:crypto";
import { chatApi, peopleApi } from "@futsal/core";
import { expect } from "vitest";
import { anonymiseInChat } from "..";
import { openVenue } from "../../testing";
import { test } from "../../testing/vitest";
import { startChatting } from "./chatting";

const FORMER = { other_member: { id: null, display_name: "Former user", avatar_url: null } };

test("a pair who open a conversation at once get the same one", async ({ server }) => {
  const [asha, bikash] = [await server.signUp("player"), await server.signUp("player")];
  const opened = await Promise.all(
    Array.from({ length: 5 }).flatMap(() => [
      asha.call(chatApi.open, { body: { user_id: bikash.id } }),
      bikash.call(chatApi.open, { body: { user_id: asha.id } }),
    ]),
  );
  expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
  expect((await bikash.call(chatApi.inbox)).data).toHaveLength(1);
});

test("a venue has its own conversation, which its owner sees only once used", async ({
  server,
}) => {
  const { owner, venue } = await openVenue(server);
  const player = await server.signUp("player");
  const aboutVenue = await player.call(chatApi.open, { body: { venue_id: venue.id } });
  const direct = await player.call(chatApi.open, { body: { user_id: owner.id } });

  expect(aboutVenue).toMatchObject({ venue_name: venue.name, other_member: { id: owner.id } });
  expect(direct.id).not.toBe(aboutVenue.id);
  expect((await owner.call(chatApi.inbox)).data).toEqual([]);
  await owner.call(chatApi.open, { body: { venue_id: venue.id, user_id: player.id } });
  expect((await owner.call(chatApi.inbox)).data).toMatchObject([{ id: aboutVenue.id }]);
});

test("a conversation needs somebody else, who exists", async ({ server }) => {
  const { venue } = await openVenue(server);
  const [asha, bikash] = [await server.signUp("player"), await server.signUp("player")];
  const statusOf = async (body) => (await asha.attempt(chatApi.open, { body })).status;
  expect(await statusOf({})).toBe(400);
  expect(await statusOf({ user_id: randomUUID() })).toBe(404);
  expect(await statusOf({ venue_id: randomUUID() })).toBe(404);
  expect(await statusOf({ user_id: asha.id })).toBe(422);
  expect(await statusOf({ user_id: bikash.id, venue_id: venue.id })).toBe(422);
});

test("the inbox leads with the latest message", async ({ server }) => {
  const { id, asha, bikash } = await startChatting(server);
  const chandra = await server.signUp("player");
  await server.passMinutes(1);
  const later = await asha.call(chatApi.open, { body: { user_id: chandra.id } });
  await server.passMinutes(1);
  await bikash.say("First");
  await bikash.say("⚽".repeat(150));

  expect((await asha.call(chatApi.inbox)).data).toMatchObject([
    { id, unread_count: 2, preview: `${"⚽".repeat(100)}…`, last_sender_id: bikash.id },
    { id: later.id, unread_count: 0, preview: null },
  ]);
});

test("outsiders and guests can neither read nor write", async ({ server }) => {
  const { id, asha } = await startChatting(server);
  const outsider = await server.signUp("player");
  for (const [client, status] of [
    [outsider, 404],
    [server.guest, 401],
  ]) {
    expect(await client.attempt(chatApi.get, { params: { id } })).toMatchObject({ status });
    expect(await client.attempt(chatApi.messages, { params: { id } })).toMatchObject({ status });
    const socket = await client.connect();
    for (const type of ["message.send", "message.read"]) {
      socket.send(type, { id: randomUUID(), conversation_id: id, body: "Hello" });
      expect(await socket.next("error")).toMatchObject({ status });
    }
  }
  expect(await asha.thread()).toEqual([]);
});

test("a block stops messages both ways until it is lifted", async ({ server }) => {
  const { asha, bikash } = await startChatting(server);
  const before = await bikash.say("Before");
  await asha.call(peopleApi.block, { params: { id: bikash.id } });

  for (const member of [asha, bikash]) {
    member.write("After");
    expect(await member.socket.next("error")).toMatchObject({ code: "former_user" });
    expect(await member.conversation()).toMatchObject(FORMER);
    expect(await member.thread()).toEqual([before]);
  }
  expect(await bikash.say(before.body, before.id)).toEqual(before);

  await asha.call(peopleApi.unblock, { params: { id: bikash.id } });
  await bikash.say("Friends again");
  expect(await asha.conversation()).toMatchObject({ other_member: { display_name: "Bikash" } });
});

test("a suspended user is a former user", async ({ server }) => {
  const { asha, bikash } = await startChatting(server);
  const suspension = server.db.updateTable("users").set({ suspended_at: server.now() });
  await suspension.where("id", "=", bikash.id).execute();
  asha.write("Hello?");
  expect(await asha.socket.next("error")).toMatchObject({ code: "former_user" });
  expect(await asha.conversation()).toMatchObject(FORMER);
});

test("a deleted user's messages stay, unsigned, until the other leaves too", async ({ server }) => {
  const { asha, bikash } = await startChatting(server);
  await bikash.say("Goodbye");
  await anonymiseInChat(server, bikash.id);

  const [conversation, thread] = [await asha.conversation(), await asha.thread()];
  expect(conversation).toMatchObject(FORMER);
  expect(thread).toMatchObject([{ body: "Goodbye" }]);
  expect(JSON.stringify([conversation, thread])).not.toContain(bikash.id);

  await anonymiseInChat(server, asha.id);
  expect(await server.db.selectFrom("messages").selectAll().execute()).toEqual([]);
});
