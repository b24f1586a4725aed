import { authApi } from "@futsal/core";
import { expect, expectAccessible, test } from "./support";
import { createAccount, enterCode } from "./support/signing-in";

test("a new owner gets past a wrong code and lands on the Dashboard", async ({ page, server }) => {
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Browse venues" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByLabel("Phone or e-mail").fill(" Sabina@Example.com ");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Send code" }).click();

  await expect(page.getByText(/Your code is \d{6}/)).toBeVisible();
  const code = server.codes.get("sabina@example.com") ?? "";
  await page.getByLabel("One-time code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText(/^Wrong code/)).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.type(code);
  await createAccount(page, "Sabina Maharjan", "Venue owner");

  const dashboard = page.getByRole("tab", { name: "Dashboard", selected: true });
  await expect(dashboard).toBeVisible();
  await page.goto("/");
  await expect(dashboard).toBeVisible();
  await page.getByRole("tab", { name: "Venues" }).click();
  await expect(page.getByRole("button", { name: "Search venues" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Bookings" })).toHaveCount(0);
});

test("a guest sees Welcome once, and is asked to sign in on private tabs", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Browse venues" }).click();
  await expect(page.getByRole("button", { name: "Search venues" })).toBeVisible();
  await page.reload();
  await page.getByRole("tab", { name: "Inbox" }).click();
  await expect(page.getByText("Sign in to read your messages")).toBeVisible();
});

test("a link opens on first launch, and an action resumes after sign-in", async ({
  page,
  server,
}) => {
  const { id } = await server.signUp("player");
  await page.goto(`/people/${id}`);
  await page.getByRole("button", { name: "Message" }).click();
  await expect(page.getByText("to send a message")).toBeVisible();
  await enterCode(page, server, "+9779841234567");
  await createAccount(page, "Asha Gurung", "Player");
  await expect(page.getByText("No messages yet")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL(`/people/${id}`);
});

test("a link that leads nowhere offers a way on", async ({ openAs }) => {
  const page = await openAs("guest", "/no/such/page");
  await page.getByRole("button", { name: "Go back" }).click();
  await expect(page.getByRole("button", { name: "Search venues" })).toBeVisible();
});

test("a token that the server has ended signs the app out", async ({ server, openAs }) => {
  const player = await server.signUp("player");
  const page = await openAs(player, "/inbox");
  await expect(page.getByText("No conversations yet")).toBeVisible();
  await player.call(authApi.signOut);
  await expect(page.getByRole("button", { name: "Browse venues" })).toBeVisible();
});
