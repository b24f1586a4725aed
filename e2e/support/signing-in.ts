import { expect, type Page } from "@playwright/test";
import type { TestServer } from "../../apps/server/src/testing";

/** On the sign-in screen, asks for a code and enters it. */
export async function enterCode(page: Page, server: TestServer, contact: string) {
  await page.getByLabel("Phone or e-mail").fill(contact);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("One-time code")).toBeAttached();
  await page.getByLabel("One-time code").fill(server.codes.get(contact) ?? "");
}

export async function createAccount(page: Page, name: string, role: "Player" | "Venue owner") {
  await page.getByLabel("Your name").fill(name);
  await page.getByRole("radio", { name: role }).click();
  await page.getByRole("button", { name: "Create account" }).click();
}
