import { links, paymentsApi } from "@futsal/core";
import sharp from "sharp";
import {
  book,
  expect,
  expectAccessible,
  joinAsNewPlayer,
  openMatch,
  openVenue,
  test,
} from "./support";
import { createAccount, enterCode } from "./support/signing-in";

test("a host makes a match, and it appears in a list that is already open", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const host = await server.signUp("player");
  const booking = await book(host, court);
  const guest = await openAs("guest", "/matches");
  await expect(guest.getByText("No matches coming up")).toBeVisible();

  const page = await openAs(host, links.booking(booking.id));
  await page.getByRole("button", { name: "Make public match" }).click();
  await page.getByRole("button", { name: "Increase Players in all" }).click();
  await page.getByRole("button", { name: "Increase Your group" }).click();
  await page.getByText("Competitive").click();
  await expect(page.getByText("NPR 182")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Publish match" }).click();

  await expect(page.getByText("2 of 11 players")).toBeVisible();
  const card = guest.getByRole("group", { name: "Match at Himal Arena" });
  await expect(card).toContainText(/7 pm.*Wed 3 Feb.*Competitive.*9 spots left.*NPR 182 each/);
  await expectAccessible(guest);
});

test("a player joins from the list, then leaves and has the share back", async ({
  server,
  openAs,
}) => {
  await openMatch(server);
  const player = await server.signUp("player");
  const page = await openAs(player, "/matches");

  await page.getByRole("button", { name: "Join" }).click();
  await expect(page.getByRole("dialog")).toContainText("leave until Wed 3 Feb, 5:00 pm");
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByText("You're in.")).toBeVisible();
  await expect(page.getByText("2 of 10 players")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Leave" }).click();
  await page.getByRole("button", { name: "Yes, leave" }).click();
  await expect(page.getByText("1 of 10 players")).toBeVisible();
  expect(await player.call(paymentsApi.totals)).toMatchObject({ paid_npr: 200, net_npr: 0 });
});

test("a guest signs up on the way to joining, and can then message the host", async ({
  server,
  openAs,
}) => {
  await openMatch(server);
  const page = await openAs("guest", "/matches");

  await page.getByRole("button", { name: "Join" }).click();
  await enterCode(page, server, "nisha@example.com");
  await createAccount(page, "Nisha Rai", "Player");
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByText("You're in.")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  const card = page.getByRole("group", { name: "Match at Himal Arena" });
  await expect(card).toContainText(/8 spots left.*Joined/);
  await card.getByRole("link").click();
  await page.getByRole("button", { name: "Message Hari Host" }).click();
  await expect(page.getByRole("heading", { name: "Hari Host" })).toBeVisible();
});

test("a failed share keeps the spot, and can be paid again", async ({ server, openAs }) => {
  const { match } = await openMatch(server);
  const page = await openAs(await server.signUp("player"), links.match(match.id));

  server.gateway.answer = "later";
  await page.getByRole("button", { name: "Join for NPR 200" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(
    page.getByText("Waiting for your payment. Your spot is held until 8:15 am."),
  ).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await server.gateway.callBack([...server.gateway.charges.keys()].at(-1)!, "failed");

  server.gateway.answer = "succeeded";
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByText("You're in.")).toBeVisible();
  expect(server.gateway.charged()).toEqual([600, 200]);
});

test("whoever loses the last spot is told so, and is not charged", async ({ server, openAs }) => {
  const { match } = await openMatch(server, { host_spots: 9 });
  const page = await openAs(await server.signUp("player"), links.match(match.id));
  await page.getByRole("button", { name: "Join for NPR 200" }).click();

  await joinAsNewPlayer(server, match);
  await page.getByRole("button", { name: "Confirm" }).click();

  await expect(page.getByText("This match is full")).toBeVisible();
  expect(server.gateway.charged()).toEqual([600, 200]);
});

test("a match is shared as a link or as a picture", async ({ server, openAs }) => {
  const { match } = await openMatch(server);
  const page = await openAs("guest", links.match(match.id), {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await page.getByRole("button", { name: "Share match" }).click();

  await page.getByRole("button", { name: "Send the link" }).click();
  await expect
    .poll(() => page.evaluate("navigator.clipboard.readText()"))
    .toContain(server.url + links.match(match.id));

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Send the QR code" }).click();
  const { channels } = await sharp(await (await download).path()).stats();
  expect(channels[0]).toMatchObject({ min: 0, max: 255 });
});
