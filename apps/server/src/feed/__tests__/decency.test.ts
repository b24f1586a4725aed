import { authApi, commentsApi, peopleApi, postsApi } from "@futsal/core";
import { describe, expect } from "vitest";
import { setSuspended } from "../../auth";
import { transact } from "../../platform";
import { at, book, openVenue, startTestServer } from "../../testing";
import { test } from "../../testing/vitest";
import { anonymiseInFeed, listReported, removeReported, restoreReported } from "..";
import { comment, commentsOf, feedOf, on, players, uploadPicture, write } from "./fixtures";

const platformOf = ({ db, now }) => ({ db, clock: { now } });

async function playersWhoHavePlayed(server, count) {
  const { court } = await openVenue(server);
  const regulars = await players(server, count);
  await Promise.all(
    regulars.map((each, index) => book(each, court, { starts_at: at(10 + index) })),
  );
  await server.moveClockTo(at(8, 1));
  return regulars;
}

const reportAll = (users, endpoint, target) =>
  Promise.all(users.map((user) => user.call(endpoint, on(target, { reason: "Spam" }))));

describe("reports", () => {
  test("count once for each user, who stops seeing the post", async ({ server }) => {
    const [author, reporter] = await players(server, 2);
    const post = await write(author);
    await reportAll([reporter, reporter], postsApi.report, post);

    expect(await feedOf(reporter)).toEqual([]);
    expect((await author.call(postsApi.get, on(post))).reported_count).toBe(1);
    expect((await author.attempt(postsApi.report, on(post))).error.code).toBe("own_writing");
    expect((await reporter.attempt(commentsApi.report, on(post))).status).toBe(404);
  });

  test("hide a post only once three come from users who have played", async ({ server }) => {
    const [first, second, third, fourth] = await playersWhoHavePlayed(server, 4);
    const [author, ...newcomers] = await players(server, 4);
    const post = await write(author, "Cheap boots");

    await reportAll([...newcomers, first, second], postsApi.report, post);
    expect(await feedOf(server.guest)).toEqual(["Cheap boots"]);
    await reportAll([third], postsApi.report, post);
    expect(await feedOf(server.guest)).toEqual([]);
    expect(await listReported(server.db, 10)).toMatchObject([
      { id: post.id, type: "Post", hidden: true, reports: 6, reasons: "Spam" },
    ]);

    await restoreReported(platformOf(server), post.id);
    expect(await listReported(server.db, 10)).toEqual([]);
    await reportAll([fourth], postsApi.report, post);
    expect(await feedOf(server.guest)).toEqual(["Cheap boots"]);
    expect(await feedOf(first)).toEqual([]);
  });

  test("hide a comment, which the operator can restore or remove", async ({ server }) => {
    const regulars = await playersWhoHavePlayed(server, 3);
    const author = await server.signUp("player");
    const post = await write(author);
    const rude = await comment(author, post, "rude");
    const count = async () => (await author.call(postsApi.get, on(post))).comment_count;

    await reportAll(regulars, commentsApi.report, rude);
    expect([await commentsOf(server.guest, post), await count()]).toEqual([[], 0]);
    await restoreReported(platformOf(server), rude.id);
    expect([await commentsOf(server.guest, post), await count()]).toEqual([["rude"], 1]);
    await removeReported(platformOf(server), rude.id);
    expect([await commentsOf(server.guest, post), await count()]).toEqual([[], 0]);
  });
});

test("a block hides posts and comments both ways, until it is lifted", async ({ server }) => {
  const [asha, bikash, other] = await players(server, 3);
  const neutral = await write(other, "other");
  const ashas = await write(asha, "asha");
  await write(bikash, "bikash");
  await comment(asha, neutral, "from asha");
  await comment(bikash, neutral, "from bikash");

  await asha.call(peopleApi.block, on(bikash));
  expect(await feedOf(asha)).toEqual(["asha", "other"]);
  expect(await feedOf(bikash)).toEqual(["bikash", "other"]);
  expect(await commentsOf(asha, neutral)).toEqual(["from asha"]);
  expect(await commentsOf(bikash, neutral)).toEqual(["from bikash"]);
  expect((await bikash.attempt(postsApi.like, on(ashas))).status).toBe(404);
  expect((await bikash.attempt(commentsApi.create, on(ashas, { body: "hi" }))).status).toBe(404);

  await asha.call(peopleApi.unblock, on(bikash));
  expect(await feedOf(asha)).toEqual(["bikash", "asha", "other"]);
});

test("suspension signs a user out and hides what they wrote from everyone", async ({ server }) => {
  const [troll, other] = await players(server, 2);
  const post = await write(other, "other");
  await write(troll, "troll");
  await comment(troll, post);

  await setSuspended(platformOf(server), troll.phone, true);
  expect(await feedOf(server.guest)).toEqual(["other"]);
  expect(await commentsOf(other, post)).toEqual([]);
  expect((await troll.attempt(authApi.me)).status).toBe(401);

  await setSuspended(platformOf(server), troll.id, false);
  expect(await feedOf(server.guest)).toEqual(["troll", "other"]);
});

test("anonymising keeps the words, and drops the name, pictures and likes", async ({ server }) => {
  const [leaver, reader, blocked] = await players(server, 3);
  await reader.call(peopleApi.block, on(blocked));
  const { url } = await uploadPicture(leaver);
  await write(leaver, "Our team", { image_url: url });
  const post = await write(leaver, "Our team again", { image_url: url });
  await comment(leaver, post);
  await leaver.call(postsApi.like, on(post));

  await transact(platformOf(server), (tx) => anonymiseInFeed(tx, leaver.id));

  const author = { id: null, display_name: "Former user" };
  expect(await reader.call(postsApi.get, on(post))).toMatchObject({
    author,
    image_url: null,
    like_count: 0,
  });
  expect((await reader.call(commentsApi.list, on(post))).data).toMatchObject([{ author }]);
  expect((await fetch(server.url + url)).status).toBe(404);
});

test("posts and reports are limited by the hour", async ({ onTestFinished }) => {
  const server = await startTestServer({ rateLimits: true });
  onTestFinished(server.close);
  const [author, reporter] = await players(server, 2);
  const posts = await Promise.all(Array.from({ length: 30 }, () => write(author)));
  for (const post of posts.slice(0, 20)) await reporter.call(postsApi.report, on(post));
  const oneMoreOfEach = async () => [
    (await author.attempt(postsApi.create, { body: { body: "More" } })).status,
    (await reporter.attempt(postsApi.report, on(posts[20]))).status,
  ];

  expect(await oneMoreOfEach()).toEqual([429, 429]);
  await server.passMinutes(60);
  expect(await oneMoreOfEach()).toEqual([200, 200]);
});
