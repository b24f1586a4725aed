import { chatApi, links } from "@futsal/core";
import { expect, test } from "../support";

test("Offline chat", async ({ server, openAs }) => {
  const [sender, recipient] = [await server.signUp("player"), await server.signUp("player")];
  const { id } = await sender.call(chatApi.open, { body: { user_id: recipient.id } });
  const delivered = async () => (await recipient.call(chatApi.messages, { params: { id } })).data;
  const page = await openAs(sender, links.conversation(id));
  await expect(page.getByText("No messages yet")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await page.getByRole("textbox", { name: "Message" }).fill("Kick-off at 7?");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Waiting", { exact: true })).toBeVisible();
  expect(await delivered()).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await expect(page.getByText("Kick-off at 7?")).toHaveCount(1);
  expect(await delivered()).toMatchObject([{ body: "Kick-off at 7?" }]);
});
