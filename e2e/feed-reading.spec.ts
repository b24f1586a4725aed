import { links, postsApi } from "@futsal/core";
import { at, book, expect, expectAccessible, openVenue, test } from "./support";
import { cardWith, post, press } from "./support/feed";

test("nothing moves what is being read, and new posts wait behind a pill", async ({
  server,
  openAs,
}) => {
  const author = await server.signUp("player");
  for (let n = 1; n < 45; n++) await post(author, `Game ${n}.`);
  const above = await post(author, "Game 45.");
  const page = await openAs("guest", "/feed");
  await cardWith(page, "Game 45.").hover();
  const reading = cardWith(page, "Game 12.");
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(reading).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await reading.hover();
  const place = await reading.boundingBox();

  await author.call(postsApi.remove, { params: above });
  await post(author, "Just in");
  await expect(page.getByRole("button", { name: "New posts" })).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);

  await press(reading, "0 comments");
  await press(page, "Back");
  await expect.poll(() => reading.boundingBox()).toEqual(place);

  await press(page, "New posts");
  await expect(cardWith(page, "Just in")).toBeInViewport();

  await page.mouse.wheel(0, 1500);
  await expect(cardWith(page, "Just in")).not.toBeInViewport();
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(cardWith(page, "Just in")).toBeInViewport();
});

test("a cached feed opens without the server, and loses a deleted post on reconnecting", async ({
  server,
  openAs,
}) => {
  const author = await server.signUp("player");
  await post(author, "Staying");
  const doomed = await post(author, "Going");
  const page = await openAs("guest", "/feed");
  await expect.poll(() => page.evaluate("JSON.stringify(localStorage)")).toContain("Going");

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(cardWith(page, "Going")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("No connection")).toBeVisible();
  await author.call(postsApi.remove, { params: doomed });
  await page.unrouteAll();
  await expect(cardWith(page, "Going")).toBeVisible();

  await page.context().setOffline(false);
  await expect(cardWith(page, "Going")).toBeHidden();
  await expect(cardWith(page, "Staying")).toBeVisible();
});

test("markup and javascript: stay text, and only web addresses are links", async ({
  server,
  openAs,
}) => {
  const text = `<script>document.title="hit"</script> <img src=x> javascript:alert(1) (${server.url}/feed)`;
  await post(await server.signUp("player", { name: "<b>Bold</b>" }), text);
  const page = await openAs("guest", "/feed");
  const card = cardWith(page, text);

  await expect(card.getByRole("link")).toHaveText([/<b>Bold<\/b>/, `${server.url}/feed`]);
  await expect(card.locator("script, img, b")).toHaveCount(0);
  const opening = page.context().waitForEvent("page");
  await card.getByRole("link", { name: server.url }).click();
  await expect(await opening).toHaveURL(`${server.url}/feed`);
  await expect(page).toHaveURL("/feed");
});

test("filters by kind, by area in either script, and to one's own posts", async ({
  server,
  openAs,
}) => {
  await openVenue(server);
  const [me, other] = [await server.signUp("player"), await server.signUp("player")];
  await post(me, "Mine, in Balaju", { kind: "players_wanted", area: "Balaju" });
  await post(other, "Keeper in Baneshwor", { kind: "players_wanted", area: "New Baneshwor" });
  await post(other, "A friendly", { kind: "opponent_wanted" });
  const page = await openAs(me, "/feed");
  const cards = page.getByRole("article");

  await page.getByRole("tab", { name: "Players" }).click();
  await expect(cards).toHaveText([/Keeper/, /Mine/]);
  await press(page, "All areas");
  await page.getByRole("textbox", { name: "Search areas" }).fill("बानेश्वर");
  await page.getByRole("radio", { name: "New Baneshwor" }).click();
  await expect(cards).toHaveText([/Keeper/]);
  await page.getByRole("checkbox", { name: "My posts" }).click();
  await expect(page.getByText("No posts of yours in New Baneshwor")).toBeVisible();
  await press(page, "Show all posts");
  await expect(cards).toHaveCount(3);
});

test("Book opens checkout from a post, until someone takes the hour", async ({
  server,
  openAs,
}) => {
  const { owner, court } = await openVenue(server);
  await post(owner, "Wednesday is free", { slot: { court_id: court.id, starts_at: at(19, 2) } });
  const page = await openAs(await server.signUp("player"), "/feed");
  const card = cardWith(page, "Wednesday is free");
  await expect(card).toContainText("Runs Himal Arena");
  await expect(card).toContainText("Wed 3 Feb, 7 pm");
  await expectAccessible(page);

  await press(card, "Book");
  await expect(page.getByRole("dialog")).toContainText("NPR 600");
  await press(page, "Close");

  await book(await server.signUp("player"), court);
  await expect(card).toContainText("Taken");
  await expect(card.getByRole("button", { name: "Book" })).toBeHidden();
});

test("a shared post says so when it is deleted", async ({ server, openAs }) => {
  const author = await server.signUp("player");
  const shared = await post(author, "Last night's game");
  const page = await openAs("guest", links.post(shared.id));
  await expect(page.getByText("No comments yet")).toBeVisible();

  await author.call(postsApi.remove, { params: shared });
  await press(page, "Back to the feed");
  await expect(page.getByText("No posts yet")).toBeVisible();
});

test("a report hides one post, and a block hides a person until it is lifted", async ({
  server,
  openAs,
}) => {
  const seller = await server.signUp("player", { name: "Boot Seller" });
  await post(seller, "Cheap gloves");
  const spam = await post(seller, "Cheap boots");
  const page = await openAs(await server.signUp("player"), "/feed");

  await press(cardWith(page, "Cheap boots"), "Options for this post");
  await press(page, "Report post");
  await page.getByRole("radio", { name: "Spam or a scam" }).click();
  await expectAccessible(page);
  await press(page, "Send report");
  await expect(page.getByRole("article")).toHaveText([/Cheap gloves/]);
  expect((await seller.call(postsApi.get, { params: spam })).reported_count).toBe(1);

  await page.getByRole("link", { name: "Boot Seller" }).click();
  await press(page, "Block");
  await press(page.getByRole("dialog"), "Block");
  await expect(page.getByText("You blocked this user")).toBeVisible();
  await page.goBack();
  await expect(page.getByText("No posts yet")).toBeVisible();

  await page.goto("/blocked");
  await press(page, "Unblock Boot Seller");
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await page.goto("/feed");
  await expect(page.getByRole("article")).toHaveText([/Cheap gloves/]);
});
