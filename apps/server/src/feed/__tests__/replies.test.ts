import { commentsApi, notificationsApi, postsApi } from "@futsal/core";
import { expect } from "vitest";
import { test } from "../../testing/vitest";
import { comment, commentsOf, on, players, write } from "./fixtures";

test("likes sent twice and all at once count once for each user", async ({ server }) => {
  const fans = await players(server, 12);
  const post = await write(fans[0]);
  const twiceEach = (users, endpoint) =>
    Promise.all([...users, ...users].map((user) => user.call(endpoint, on(post))));

  await twiceEach(fans, postsApi.like);
  await twiceEach(fans.slice(0, 5), postsApi.unlike);

  expect(await fans[0].call(postsApi.get, on(post))).toMatchObject({ like_count: 7, liked: false });
  expect(await fans[5].call(postsApi.get, on(post))).toMatchObject({ like_count: 7, liked: true });
});

test("comments written and deleted all at once are counted exactly", async ({ server }) => {
  const fans = await players(server, 8);
  const post = await write(fans[0]);
  await Promise.all(
    fans.map(async (fan) => {
      const [regretted] = await Promise.all([comment(fan, post, "no"), comment(fan, post, "yes")]);
      await fan.call(commentsApi.remove, on(regretted));
    }),
  );
  expect((await server.guest.call(postsApi.get, on(post))).comment_count).toBe(8);
  expect(await commentsOf(server.guest, post)).toEqual(Array(8).fill("yes"));
});

test("replies that race a deletion are stored or get 404", async ({ server }) => {
  const [author, ...fans] = await players(server, 6);
  const post = await write(author);
  const reply = (fan) => [
    fan.attempt(postsApi.like, on(post)),
    fan.attempt(commentsApi.create, on(post, { body: "In" })),
  ];
  const replies = await Promise.all([
    ...fans.flatMap(reply),
    author.attempt(postsApi.remove, on(post)),
    ...fans.flatMap(reply),
  ]);
  expect(replies.filter(({ status }) => status !== 200 && status !== 404)).toEqual([]);
  expect(await server.db.selectFrom("likes").selectAll().execute()).toEqual([]);
});

test("the author hears of others' comments, once, and not of their own", async ({ server }) => {
  const author = await server.signUp("player");
  const keeper = await server.signUp("player", { name: "Kiran" });
  const post = await write(author);
  const offer = { ...on(post, { body: "I can keep" }), key: "comment-1" };
  await keeper.call(commentsApi.create, offer);
  await keeper.call(commentsApi.create, offer);
  await comment(author, post, "See you at 7");

  expect(await commentsOf(author, post)).toEqual(["I can keep", "See you at 7"]);
  const payload = { title: "Kiran commented on your post", link: `/posts/${post.id}` };
  expect((await author.call(notificationsApi.list)).data).toMatchObject([
    { kind: "new_comment", payload },
  ]);
});

test("only its own author deletes a comment", async ({ server }) => {
  const [author, keeper] = await players(server, 2);
  const post = await write(author);
  const reply = await comment(keeper, post);
  expect((await author.attempt(commentsApi.remove, on(reply))).status).toBe(404);
  expect(await commentsOf(author, post)).toHaveLength(1);
});

test("a comment's notification goes with the comment, or with its post", async ({ server }) => {
  const [author, reader] = await players(server, 2);
  const post = await write(author);
  const regretted = await comment(reader, post, "You cannot even pass");
  await comment(reader, post, "Sorry");
  const quoted = async () =>
    (await author.call(notificationsApi.list)).data.map(({ payload }) => payload.body);

  await reader.call(commentsApi.remove, on(regretted));
  expect(await quoted()).toEqual(["Sorry"]);
  await author.call(postsApi.remove, on(post));
  expect(await quoted()).toEqual([]);
});
