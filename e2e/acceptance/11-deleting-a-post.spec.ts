import { postsApi } from "@futsal/core";
import { expect, test } from "../support";

const TEXT = "Need a keeper at 7 tonight";

test("Deleting a post", async ({ server, openAs }) => {
  const author = await openAs(await server.signUp("player"), "/feed");
  await author.getByRole("button", { name: "New post", exact: true }).click();
  await author.getByRole("textbox", { name: "Your post" }).fill(TEXT);
  await author.getByRole("button", { name: "Post", exact: true }).click();
  await author.getByRole("button", { name: "Options for this post" }).click();

  const reader = await openAs(await server.signUp("player"), "/feed");
  await expect(reader.getByText(TEXT)).toBeVisible();

  await author.getByRole("button", { name: "Delete post" }).click();
  await author.getByRole("button", { name: "Delete", exact: true }).click();

  for (const page of [author, reader]) {
    await expect(page.getByText("No posts yet")).toBeVisible();
    await expect(page.getByText(TEXT)).toBeHidden();
  }
  expect((await server.guest.call(postsApi.list)).data).toEqual([]);
});
