import { commentsApi, postsApi } from "@futsal/core";
import { describe, expect } from "vitest";
import { test } from "../../testing/vitest";
import { comment, feedOf, on, players, uploadPicture, write } from "./fixtures";

describe("reading", () => {
  test("guests read the newest first, and learn no contact", async ({ server }) => {
    const author = await server.signUp("player", { name: "सुजन थापा" });
    await write(author, "first");
    await server.passMinutes(1);
    await write(author, "second");

    const { data } = await server.guest.call(postsApi.list);
    expect(data.map(({ body }) => body)).toEqual(["second", "first"]);
    expect(data[0].author).toEqual({ id: author.id, display_name: "सुजन थापा", avatar_url: null });
    expect(JSON.stringify(data)).not.toContain(author.phone);
  });

  test("25 posts of one instant come once each, though more arrive between pages", async ({
    server,
  }) => {
    const author = await server.signUp("player");
    const written = [];
    for (let index = 0; index < 25; index++) written.unshift((await write(author)).id);

    const read = [];
    let cursor;
    do {
      const page = await server.guest.call(postsApi.list, { query: { limit: 10, cursor } });
      read.push(...page.data.map(({ id }) => id));
      cursor = page.next_cursor;
      await write(author, "in between");
    } while (cursor);
    expect(read).toEqual(written);
  });

  test("filters by kind, area, author and ids", async ({ server }) => {
    const [asha, bikash] = await players(server, 2);
    const keeper = await write(asha, "keeper", { kind: "players_wanted", area: "Baneshwor" });
    await write(bikash, "friendly", { kind: "opponent_wanted", area: "Baneshwor" });
    const photo = await write(bikash, "photo", { area: "Balaju" });

    expect(await feedOf(asha, { kind: "players_wanted" })).toEqual(["keeper"]);
    expect(await feedOf(asha, { area: " baneshwor " })).toEqual(["friendly", "keeper"]);
    expect(await feedOf(asha, { area: "बानेश्वर।" })).toEqual(["friendly", "keeper"]);
    expect(await feedOf(asha, { area: "Baneshwor", author_id: bikash.id })).toEqual(["friendly"]);
    expect(await feedOf(asha, { ids: `${keeper.id},${photo.id}` })).toEqual(["photo", "keeper"]);
    expect((await asha.attempt(postsApi.list, { query: { ids: "1,2" } })).status).toBe(400);
  });
});

describe("writing", () => {
  test.for(["⚽", "👨‍👩‍👧‍👦", "कि"])(
    "1,000 of %s fit and 1,001 do not",
    async (character, { server }) => {
      const author = await server.signUp("player");
      expect((await write(author, character.repeat(1000))).body).toBe(character.repeat(1000));
      const reply = await author.attempt(postsApi.create, {
        body: { body: character.repeat(1001) },
      });
      expect(reply.error.fields).toEqual({ body: "Use at most 1000 characters" });
    },
  );

  test("refuses guests and blank posts", async ({ server }) => {
    const author = await server.signUp("player");
    expect((await server.guest.attempt(postsApi.create, { body: { body: "hi" } })).status).toBe(
      401,
    );
    expect((await author.attempt(postsApi.create, { body: { body: " \n" } })).status).toBe(400);
  });

  test("a post sent three times under one key is stored once", async ({ server }) => {
    const author = await server.signUp("player");
    const send = () => author.call(postsApi.create, { body: { body: "once" }, key: "draft-1" });
    const replies = await Promise.all([send(), send(), send()]);
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await feedOf(server.guest)).toEqual(["once"]);
  });

  test("a post can use only its author's upload", async ({ server }) => {
    const [author, other] = await players(server, 2);
    const picture = await uploadPicture(author);
    const post = (user, image_url) =>
      user.attempt(postsApi.create, { body: { body: "Look", image_url } });

    expect((await post(other, picture.url)).error.code).toBe("unknown_image");
    expect((await post(author, `https://example.com${picture.url}`)).status).toBe(400);
    expect((await post(author, picture.url)).data).toMatchObject({
      image_url: picture.url,
      picture,
    });
  });
});

describe("deleting", () => {
  test("takes the picture and comments along, and tells open feeds", async ({ server }) => {
    const [author, reader] = await players(server, 2);
    const socket = await server.guest.connect();
    socket.send("watch", { topic: "feed" });
    await socket.settled();
    const { url } = await uploadPicture(author);
    const post = await write(author, "Last night", { image_url: url });
    expect(await socket.next("post.new")).toEqual({ post_id: post.id });
    await comment(reader, post);

    await author.call(postsApi.remove, on(post));

    expect(await socket.next("post.deleted")).toEqual({ post_id: post.id });
    expect(await feedOf(reader)).toEqual([]);
    expect((await reader.attempt(postsApi.get, on(post))).status).toBe(404);
    expect((await reader.attempt(commentsApi.list, on(post))).status).toBe(404);
    expect((await fetch(server.url + url)).status).toBe(404);
    expect(await server.db.selectFrom("comments").selectAll().execute()).toEqual([]);
  });

  test("keeps a picture that another post still shows", async ({ server }) => {
    const author = await server.signUp("player");
    const { url } = await uploadPicture(author);
    await write(author, "kept", { image_url: url });
    await author.call(postsApi.remove, on(await write(author, "gone", { image_url: url })));
    await server.passMinutes(3 * 24 * 60);
    expect((await fetch(server.url + url)).status).toBe(200);
  });

  test("is for the author alone", async ({ server }) => {
    const [author, other] = await players(server, 2);
    const post = await write(author, "mine");
    expect((await other.attempt(postsApi.remove, on(post))).status).toBe(404);
    expect(await feedOf(other)).toEqual(["mine"]);
  });
});
