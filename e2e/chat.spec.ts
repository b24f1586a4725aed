import { randomUUID } from "node:crypto";
import { chatApi, links, peopleApi } from "@futsal/core";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, openVenue, test, type TestServer } from "./support";

async function write(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send" }).click();
}

async function twoPlayers(server: TestServer) {
  const asha = await server.signUp("player", { name: "Asha" });
  const bikash = await server.signUp("player", { name: "Bikash" });
  const { id } = await asha.call(chatApi.open, { body: { user_id: bikash.id } });
  return { asha, bikash, id, link: links.conversation(id) };
}

test("an owner is told of a player's question, reads it and answers", async ({
  server,
  openAs,
}) => {
  const { owner, venue } = await openVenue(server);
  const player = await server.signUp("player", { name: "सुजन बहादुर तामाङ" });
  const owners = await openAs(owner, "/inbox");
  await expect(owners.getByText("No conversations yet")).toBeVisible();
  const players = await openAs(player, `/chat/new?venue_id=${venue.id}`);
  await write(players, "Do you have bibs?");

  await expect(owners.getByRole("alert")).toContainText("Do you have bibs?");
  await expect(owners.getByRole("tab", { name: "Inbox" })).toContainText("1");
  await expect(players.getByText("Sent", { exact: true })).toBeVisible();
  await expect(players.getByText("Today, 8:00 am")).toBeVisible();
  await expectAccessible(owners);

  await owners.getByRole("button", { name: /1 unread/ }).click();
  await expect(players.getByText("Read", { exact: true })).toBeVisible();
  await write(owners, "छ, निःशुल्क।");
  await expect(players.getByText("छ, निःशुल्क।")).toHaveCount(1);
  await expectAccessible(players);
  await owners.getByRole("button", { name: "Back" }).click();
  await expect(owners.getByText("You: छ, निःशुल्क।")).toBeVisible();
  await expect(owners.getByRole("tab", { name: "Inbox" })).not.toContainText("1");
});

test("unacknowledged messages survive a restart, and arrive once and in order", async ({
  server,
  openAs,
}) => {
  const { asha, bikash, id, link } = await twoPlayers(server);
  const stored = async () => (await bikash.call(chatApi.messages, { params: { id } })).data;
  const page = await openAs(asha, link);
  let repliesAreLost = true;
  await page.routeWebSocket(/socket/, (app) =>
    app.connectToServer().onMessage((frame) => repliesAreLost || app.send(frame)),
  );
  await page.reload();
  for (const text of ["One", "Two", "Three"]) await write(page, text);
  await expect.poll(stored).toHaveLength(1);

  repliesAreLost = false;
  await page.reload();
  await expect(page.getByText("Sent", { exact: true })).toHaveCount(3);
  expect((await stored()).map(({ body }) => body)).toEqual(["Three", "Two", "One"]);
});

test("a thread catches up after a gap, and pages back to its start", async ({ server, openAs }) => {
  const { asha, bikash, id, link } = await twoPlayers(server);
  const page = await openAs(asha, link);
  await expect(page.getByText("No messages yet")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^No connection/)).toBeVisible();
  const socket = await bikash.connect();
  for (let count = 1; count <= 70; count++)
    socket.send("message.send", { id: randomUUID(), conversation_id: id, body: `Line ${count}.` });
  await socket.settled();

  await page.context().setOffline(false);
  await page.getByText("Line 70.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(page.getByText("Line 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await expect.poll(() => asha.call(chatApi.unread)).toEqual({ unread_count: 0 });
});

test("after a block, a message is refused and the thread shows a former user", async ({
  server,
  openAs,
}) => {
  const { asha, bikash, link } = await twoPlayers(server);
  const page = await openAs(asha, link);
  await write(page, "Hello");
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await bikash.call(peopleApi.block, { params: { id: asha.id } });

  await write(page, "Still there?");
  await expect(page.getByRole("heading", { name: "Former user" })).toBeVisible();
  await page.getByText(/^Not sent/).click();
  await page.getByRole("button", { name: "Delete message" }).click();
  await expect(page.getByText("Still there?")).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Message" })).toBeHidden();
});
