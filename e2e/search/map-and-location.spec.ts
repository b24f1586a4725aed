import { expect, expectAccessible, openVenue, test } from "../support";
import { button, card, expectCards, filterBy, IN_BHAISEPATI, openTown } from "./town";

test("with location allowed, the nearest come first with their distances", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest", "/", IN_BHAISEPATI);
  await expectCards(page, ["Summit Turf", "Himal Arena", "Bypass Ground"]);
  await expect(card(page, "Summit Turf")).toContainText("550 m");
});

test("with location denied, the list is by name and asks for an area", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  // Granting one permission denies all the others.
  const page = await openAs("guest", "/", { permissions: ["notifications"] });
  await expect(page.getByText("Which area do you play in?")).toBeVisible();
  await expectCards(page, ["Bypass Ground", "Himal Arena", "Summit Turf"]);

  await page.getByRole("radio", { name: "Bhaisepati" }).click();
  await expectCards(page, ["Summit Turf"]);
  await expect(page.getByText("Which area do you play in?")).toBeHidden();
});

test("the map shows the price of the hour asked for, and a pin's card", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(button(page, "Summit Turf, NPR 2500")).toBeVisible();
  await expect(card(page, "Map of venues")).toContainText("Balaju");

  await filterBy(page, "Evening", "7 pm", "5-a-side");
  await button(page, "Himal Arena, NPR 2000").click();
  await expect(button(page, "Summit Turf, NPR 2500")).toBeHidden();
  await expect(button(page, "Book Today 7 pm, NPR 2000")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Himal Arena, NPR 2000")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test("crowded pins part when tapped, and venues on one spot take turns", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  await openVenue(server, { venue: { name: "Next Door", lat: 27.69, lng: 85.338 } });
  await openVenue(server, { venue: { name: "Upstairs" } });
  const page = await openAs("guest");
  await page.getByRole("tab", { name: "Map" }).click();

  await button(page, "Himal Arena, NPR 1500, and 2 more venues").click();
  await expect(button(page, "Next Door, NPR 2000")).toBeVisible();
  for (const name of ["Upstairs", "Himal Arena"]) {
    await expect(async () => {
      await button(page, /and 1 more venue$/).click();
      await expect(card(page, name)).toBeVisible({ timeout: 1000 });
    }).toPass();
  }
});

test("Search this area keeps the venues that the map was dragged to", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(button(page, "Bypass Ground, NPR 1700")).toBeVisible();
  await expect(button(page, "Search this area")).toBeHidden();

  await page.mouse.move(20, 270);
  await page.mouse.down();
  await page.mouse.move(20, 570, { steps: 10 });
  await page.mouse.up();
  await button(page, "Search this area").click();
  await expect(button(page, "Search this area")).toBeHidden();

  await page.getByRole("tab", { name: "List" }).click();
  await expectCards(page, ["Bypass Ground"]);
  await button(page, "Remove Map area").click();
  await expectCards(page, ["Bypass Ground", "Himal Arena", "Summit Turf"]);
});
