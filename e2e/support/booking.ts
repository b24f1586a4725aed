import { API_PREFIX, bookingsApi, links, nepalDateOf } from "@futsal/core";
import { expect, type Page } from "@playwright/test";
import { at, type TestUser } from "../../apps/server/src/testing";

type Court = { id: string; venue_id: string };

/** Wednesday at 7 pm, which is the hour that `book` takes. */
export const GAME = at(19, 2);

export const BOOKINGS_URL = `**${API_PREFIX}${bookingsApi.create.path}`;

export const gridOf = (court: Court, startsAt = GAME) =>
  `${links.venue(court.venue_id)}?date=${nepalDateOf(startsAt)}`;

export const checkoutOf = (court: Court, starts_at = GAME) =>
  links.checkout({ venue_id: court.venue_id, court_id: court.id, starts_at });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const cell = (page: Page, hour = "7 pm", court = "Court A") =>
  button(page, new RegExp(`^${hour}, ${court},`));

export const sheet = (page: Page, name: string) => page.getByRole("dialog", { name, exact: true });

export const ticket = (page: Page) => page.getByRole("group", { name: "Ticket" });

export const payments = (page: Page) =>
  page.getByRole("list", { name: "Payments" }).getByRole("listitem");

export async function payAndConfirm(page: Page) {
  await button(page, /^Pay NPR/).click();
  await button(page, "Confirm").click();
}

export const expectConfirmed = (page: Page) => expect(ticket(page)).toContainText("Confirmed");

export const bookingsOf = async (player: TestUser) => (await player.call(bookingsApi.list)).data;
