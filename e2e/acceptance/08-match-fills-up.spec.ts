import { links } from "@futsal/core";
import { expect, joinAsNewPlayer, openMatch, test } from "../support";

test("Match fills up", async ({ server, openAs }) => {
  const { host, match } = await openMatch(server, { slots_total: 10 });
  for (let players = 1; players < 9; players++) await joinAsNewPlayer(server, match);
  const hostsPage = await openAs(host, links.match(match.id));
  await expect(hostsPage.getByText("9 of 10 players")).toBeVisible();

  const page = await openAs(await server.signUp("player", { name: "Nisha Rai" }), "/matches");
  await expect(page.getByText("1 spot left")).toBeVisible();
  await page.getByRole("button", { name: "Join" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();

  await expect(hostsPage.getByText("Nisha Rai joined your match")).toBeVisible();
  await expect(hostsPage.getByText("Full", { exact: true })).toBeVisible();
  await expect(page.getByText("10 of 10 players")).toBeVisible();
  expect(server.pushes.at(-1)).toMatchObject({ userId: host.id, kind: "match_joined" });
});
