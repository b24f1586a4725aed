import { imagesApi, links, venuesApi } from "@futsal/core";
import sharp from "sharp";
import { at, book, expect, expectAccessible, openVenue, test, type TestClient } from "../support";
import { cell, expectConfirmed, gridOf } from "../support/booking";
import { button, card, filterBy, openTown } from "./town";

async function uploadPhoto(owner: TestClient, background: string) {
  const photo = sharp({ create: { width: 900, height: 600, channels: 3, background } });
  const body = new FormData();
  body.set("file", new Blob([new Uint8Array(await photo.jpeg().toBuffer())]), "pitch.jpg");
  return (await owner.call(imagesApi.upload, { body })).url;
}

test("a venue opens on the day and hour searched for, and tells all about itself", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  await filterBy(page, "Sat 6 Feb", "Evening", "7 pm");
  await card(page, "Himal Arena").getByRole("link").click();
  const wantedHour = page.getByRole("button", { name: /Court A.*7(:00)? pm|7(:00)? pm.*Court A/ });
  await expect(wantedHour).toBeInViewport();

  await page.getByRole("tab", { name: "About" }).click();
  await expect(card(page, "Map").getByRole("img", { name: "Himal Arena" })).toBeVisible();
  for (const fact of ["Shankhamul Road", "Artificial turf", "Peak, 6 pm – 9 pm", "Showers"]) {
    await expect(page.getByText(fact)).toBeVisible();
  }
  await expect(page.getByText("6 am – 10 pm")).toHaveCount(7);
  await expectAccessible(page);

  await page.getByRole("tab", { name: "Refunds" }).click();
  await expect(page.getByText(/more than 6 hours.*50% of the deposit/)).toBeVisible();

  await page.getByRole("tab", { name: "Slots" }).click();
  await expect(wantedHour).toBeInViewport();
  await wantedHour.click();
  await expect(page.getByRole("dialog")).toContainText("Sat 6 Feb");
});

test("a player's own hours are marked in the grid, and lead to the ticket", async ({
  server,
  openAs,
}) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  await book(player, court, { hours: 2 });
  await book(await server.signUp("player"), court, { starts_at: at(18, 2) });
  const page = await openAs(player, gridOf(court));

  await expect(cell(page, "7 pm")).toContainText("Yours");
  await expect(cell(page, "6 pm")).toContainText("Booked");
  await cell(page, "8 pm").click();
  await expectConfirmed(page);
});

test("a venue's own heart and the one on its card agree", async ({ server, openAs }) => {
  const { venue } = (await openTown(server)).himal;
  const page = await openAs(await server.signUp("player"), links.venue(venue.id));

  await button(page, "Add to favourites").click();
  await expect(page.getByText("Pinned to the top of your list")).toBeVisible();
  await page.reload();
  await expect(button(page, "Remove from favourites")).toBeVisible();
  await button(page, "Back").click();
  await expect(card(page, "Himal Arena").getByLabel("Remove from favourites")).toBeVisible();
});

test("a photo opens full screen, with the others beside it", async ({ server, openAs }) => {
  const { owner, venue } = (await openTown(server)).himal;
  const photos = [await uploadPhoto(owner, "green"), await uploadPhoto(owner, "white")];
  await owner.call(venuesApi.update, { params: { id: venue.id }, body: { photos } });
  const page = await openAs("guest", links.venue(venue.id));

  await button(page, "Open photo 2 of 2").click();
  await button(page, "Previous photo").click();
  await expect(page.getByText("1 of 2")).toBeVisible();
  await button(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a link to a venue that is gone, or a broken one, leads back to search", async ({
  server,
  openAs,
}) => {
  const { owner, venue } = (await openTown(server)).himal;
  await owner.call(venuesApi.update, { params: { id: venue.id }, body: { active: false } });
  for (const id of [venue.id, "cut-short"]) {
    const page = await openAs("guest", links.venue(id));
    await button(page, "Find a court").click();
    await expect(card(page, "Bypass Ground")).toBeVisible();
  }
});
