import { postsApi, type SentBody } from "@futsal/core";
import type { Locator, Page } from "@playwright/test";
import type { TestClient } from ".";

export const post = (
  author: TestClient,
  body: string,
  more: Partial<SentBody<typeof postsApi.create>> = {},
) => author.call(postsApi.create, { body: { body, ...more } });

export const cardWith = (page: Page, text: string) =>
  page.getByRole("article").filter({ hasText: text });

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true }).click();
