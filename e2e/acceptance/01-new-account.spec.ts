import { expect, test } from "../support";
import { createAccount, enterCode } from "../support/signing-in";

test("New account", async ({ page, server }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Sign in" }).click();
  await enterCode(page, server, "+9779841234567");
  await createAccount(page, "Asha Gurung", "Player");

  await expect(page.getByRole("button", { name: "Search venues" })).toBeVisible();
  await page.getByRole("tab", { name: "Bookings" }).click();
  await expect(page.getByText("No bookings yet")).toBeVisible();
});
