import { postsApi } from "@futsal/core";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { expect, expectAccessible, openMatch, openVenue, test } from "./support";
import { cardWith, post, press } from "./support/feed";

const postBox = (page: Page) => page.getByRole("textbox", { name: "Your post" });

/** 2400 by 1800 on the sensor, and held upright. */
async function addPortraitPhoto(page: Page) {
  const create = { width: 2400, height: 1800, channels: 3, background: "green" } as const;
  const buffer = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const choosing = page.waitForEvent("filechooser");
  await press(page, "Add photo");
  await (await choosing).setFiles({ name: "game.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
}

test("a draft and its photo survive a restart, and the photo arrives upright and shrunk", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp("player", { name: "Asha" }), "/posts/new");
  await postBox(page).fill("हिजोको खेल");
  await page.getByRole("checkbox", { name: "Opponent wanted" }).click();
  await addPortraitPhoto(page);
  await expectAccessible(page);

  await page.reload();
  await expect(postBox(page)).toHaveValue("हिजोको खेल");
  await press(page, "Post");

  await press(page, "Photo by Asha");
  await expect(page.getByRole("img", { name: "Photo 1" }).last()).toBeVisible();
  await press(page, "Close");
  expect((await server.guest.call(postsApi.list)).data).toMatchObject([
    { body: "हिजोको खेल", kind: "opponent_wanted", picture: { width: 1200, height: 1600 } },
  ]);
});

test("a post written offline is stored once, though the first reply is lost", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp("player"), "/feed");
  await press(page, "Write a post");
  await page.context().setOffline(true);
  await postBox(page).fill("From the tunnel");
  await addPortraitPhoto(page);
  await press(page, "Post");
  await expect(cardWith(page, "From the tunnel")).toContainText("Waiting for a connection");

  let tries = 0;
  await page.route("**/api/v1/posts", async (route) => {
    if (route.request().method() !== "POST" || ++tries > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.context().setOffline(false);

  await expect(page.getByRole("article")).toHaveText([/Just now.*From the tunnel\W*$/]);
  expect(tries).toBe(2);
  expect((await server.guest.call(postsApi.list)).data).toHaveLength(1);
  expect(await server.db.selectFrom("images").select("id").execute()).toHaveLength(1);
});

test("the counter and the server agree on 1,000 emoji, which fold in the feed", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.signUp("player"), "/posts/new");
  await postBox(page).fill("👍🏽".repeat(1001));
  await expect(page.getByText("1001 / 1000")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText("Use at most 1000 characters");
  await expect(page.getByRole("button", { name: "Post", exact: true })).toBeDisabled();

  await postBox(page).fill("👍🏽".repeat(1000));
  await press(page, "Post");
  const share = page.getByRole("button", { name: "Share" });
  await expect(share).toBeInViewport();
  await press(page, "Show more");
  await expect(share).not.toBeInViewport();
});

test("an owner posts a free hour of their venue", async ({ server, openAs }) => {
  const { owner } = await openVenue(server);
  const page = await openAs(owner, "/posts/new");
  await postBox(page).fill("A team just cancelled");
  await press(page, /Venue or free hour/);
  await press(page, /Himal Arena/);
  await press(page, "Add a free hour");
  await press(page, /^7 pm, Court A, free, NPR/);
  await press(page, "Post");

  await expect(cardWith(page, "A team just cancelled")).toHaveText(/Today, 7 pm.*NPR 2000.*Free/);
});

test("a host posts their match, and a reader joins from the post", async ({ server, openAs }) => {
  const { host, match } = await openMatch(server);
  const hostsPage = await openAs(host, `/posts/new?match_id=${match.id}`);
  await postBox(hostsPage).fill("Come and play");
  await press(hostsPage, "Post");
  await expect(hostsPage.getByRole("button", { name: "Share" })).toBeVisible();

  const page = await openAs(await server.signUp("player"), "/feed");
  await expect(cardWith(page, "Come and play")).toContainText("9 spots left");
  await press(page, "Join");
  await press(page, "Confirm");
  await expect(cardWith(hostsPage, "Come and play")).toContainText("8 spots left");
});

test("likes and comments show at once offline, and reach the author later", async ({
  server,
  openAs,
}) => {
  const author = await server.signUp("player");
  const wanted = await post(author, "Keeper wanted");
  const authorsPage = await openAs(author, `/posts/${wanted.id}`);
  const page = await openAs(await server.signUp("player"), "/feed");
  await press(page, "0 comments");
  await expect(page.getByText("No comments yet")).toBeVisible();

  await page.context().setOffline(true);
  await press(page, "Like, 0 likes");
  await page.getByRole("textbox", { name: "Your comment" }).fill("म आउँछु");
  await press(page, "Send comment");
  await expect(page.getByRole("button", { name: "Unlike, 1 like" })).toBeVisible();
  await expect(page.getByText("Waiting for a connection")).toBeVisible();

  await page.context().setOffline(false);
  await expect(authorsPage.getByRole("button", { name: "Options for this comment" })).toBeVisible();
  await expect
    .poll(() => author.call(postsApi.get, { params: wanted }))
    .toMatchObject({ like_count: 1, comment_count: 1 });
  expect(server.pushes).toMatchObject([{ kind: "new_comment" }]);
  await expectAccessible(page);

  await press(page, "Options for this comment");
  await press(page, "Delete comment");
  await press(page, "Delete");
  await expect(authorsPage.getByText("No comments yet")).toBeVisible();
});
