import { readFile } from "node:fs/promises";
import { bookingsApi, links } from "@futsal/core";
import { at, book, expect, expectAccessible, openVenue, test } from "./support";
import {
  bookingsOf,
  button,
  cell,
  expectConfirmed,
  GAME,
  payAndConfirm,
  sheet,
  ticket,
} from "./support/booking";

test("Home shows the next game, and books the usual slot again", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  await book(player, court);
  const page = await openAs(player, "/");
  await expect(button(page, /^Next game/)).toContainText("Wed 3 Feb, 7 pm – 8 pm");

  await button(page, /^Book again/).click();
  await payAndConfirm(page);

  await expectConfirmed(page);
  await expect(ticket(page)).toContainText("Wed 10 Feb");
});

test("a move to cheaper hours refunds the difference", async ({ server, openAs }) => {
  const { court } = await openVenue(server, {
    court: { price_npr: 1500, peak_price_npr: 2000, peak_start: "19:00", peak_end: "21:00" },
  });
  const player = await server.signUp("player");
  const { id } = await book(player, court, { pay: "full", hours: 2 });
  const page = await openAs(player, links.booking(id));

  await button(page, /^Move booking/).click();
  await expect(cell(page, "7 pm")).toContainText("Yours");
  await expect(cell(page, "9 pm")).toBeDisabled();
  await cell(page, "6 pm").click();
  await expect(sheet(page, "Move to this time?")).toContainText("Refunded to youNPR 500");
  await expectAccessible(page);
  await button(page, "Move here").click();

  await expect(ticket(page)).toContainText("6 pm – 8 pm");
  await expect(page.getByRole("list", { name: "Timeline" })).toContainText("Moved");
  expect(server.gateway.refunded()).toEqual([500]);
});

test("a move that loses its new hour keeps the old one", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const { id } = await book(player, court);
  const page = await openAs(player, `${links.booking(id)}/move`);
  await cell(page, "8 pm").click();
  await book(await server.signUp("player"), court, { starts_at: at(20, 2) });

  await button(page, "Move here").click();

  await expect(page.getByText("Slot just taken")).toBeVisible();
  await expect(cell(page, "8 pm")).toContainText("Booked");
  expect(await bookingsOf(player)).toMatchObject([{ starts_at: GAME, status: "confirmed" }]);
});

test("Repeat weekly books the ticked weeks and names the one that was lost", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  const rival = await server.signUp("player");
  const { id } = await book(player, court);
  await book(rival, court, { starts_at: at(19, 9), pay: "counter" });
  const page = await openAs(player, links.booking(id));

  await button(page, /^Repeat weekly/).click();
  await expect(page.getByText("Already taken")).toBeVisible();
  await page.getByRole("checkbox", { name: "Wed 24 Feb" }).click();
  await expectAccessible(page);
  await button(page, "Book 2 weeks").click();
  await expect(sheet(page, "Payment")).toContainText("NPR 1200");
  await book(rival, court, { starts_at: at(19, 16), pay: "counter" });
  await button(page, "Confirm").click();

  await expect(page.getByText("Booked 1 of 2 weeks.")).toBeVisible();
  await expect(page.getByText("Wed 17 FebSlot just takenNot booked")).toBeVisible();
  await expect(button(page, /^Wed 3 Mar/)).toContainText("Confirmed");
  expect(await bookingsOf(player)).toMatchObject([{ starts_at: at(19, 30) }, { starts_at: GAME }]);
  expect(server.gateway.charged()).toEqual([600, 600]);
});

test("the ticket goes to the team and into a calendar", async ({ server, openAs }) => {
  const { venue, court } = await openVenue(server);
  const player = await server.signUp("player");
  const { id, code } = await book(player, court);
  const page = await openAs(player, links.booking(id), {
    permissions: ["clipboard-read", "clipboard-write"],
  });

  await button(page, "Share with the team").click();
  await expect(page.getByText("Copied")).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain("Wed 3 Feb, 7 pm – 8 pm");
  expect(shared).toContain(server.url + links.venue(venue.id));

  const downloading = page.waitForEvent("download");
  await button(page, "Add to calendar").click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe(`futsal-${code}.ics`);
  expect(await readFile(await file.path(), "utf8")).toContain("DTSTART:20270203T131500Z");
});

test("history pages to its end, with totals over all of it", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  for (let day = 1; day <= 25; day++) await book(player, court, { starts_at: at(19, day) });
  await server.moveClockTo(at(8, 400));
  const page = await openAs(player, "/bookings");
  const scrollTo = (text: string) =>
    expect(async () => {
      await page.mouse.move(180, 450);
      await page.mouse.wheel(0, 3000);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 1000 });
    }).toPass();

  await page.getByRole("tab", { name: "Past" }).click();
  await scrollTo("Tue 2 Feb 2027");
  await expectAccessible(page);

  await page.getByRole("tab", { name: "Payments" }).click();
  await expect(page.getByRole("group", { name: "Totals" })).toContainText("PaidNPR 15,000");
  await scrollTo("Tue 2 Feb at Himal Arena");
});

test("refunds under way and owed by the venue are shown as such", async ({ server, openAs }) => {
  const { owner, court } = await openVenue(server);
  const player = await server.signUp("player");
  const params = { id: (await book(player, court)).id };
  await owner.call(bookingsApi.pay, { params, body: { method: "cash", amount_npr: 1400 } });
  server.gateway.refundsFail = true;
  await owner.call(bookingsApi.cancel, { params, body: {} });
  const page = await openAs(player, "/bookings");

  await page.getByRole("tab", { name: "Payments" }).click();

  const totals = page.getByRole("group", { name: "Totals" });
  await expect(totals).toContainText("Refunds under wayNPR 600Owed by venuesNPR 1400");
  await expect(button(page, /NPR 600 Under way/)).toBeVisible();
  await expect(button(page, /NPR 1400 Owed by the venue/)).toBeVisible();
  await expectAccessible(page);

  await owner.call(bookingsApi.markCashReturned, { params });
  await expect(button(page, /NPR 1400 Returned/)).toBeVisible();
  await expect(totals).not.toContainText("Owed");
});
