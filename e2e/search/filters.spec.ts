import { at, book, expect, expectAccessible, openVenue, test } from "../support";
import { enterCode } from "../support/signing-in";
import { button, card, expectCards, filterBy, openTown } from "./town";

test("two taps find who is free at 7 tonight, and a third opens checkout", async ({
  server,
  openAs,
}) => {
  const { bypass } = await openTown(server);
  await book(await server.signUp("player"), bypass.court, { starts_at: at(19) });
  const page = await openAs(await server.signUp("player"));
  await expect(button(page, "Book Today 9 am, NPR 1700")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Book Today 9 am, NPR 1500")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, "Tonight").click();
  await button(page, "7 pm").click();
  await expectCards(page, ["Himal Arena", "Summit Turf"]);

  await button(page, "Book Today 7 pm, NPR 2000").click();
  await expect(page.getByRole("dialog")).toContainText("Himal Arena");
  await expect(page.getByRole("dialog")).toContainText("7 pm – 8 pm");
});

test("a price ceiling holds for the hour that was asked for", async ({ server, openAs }) => {
  await openTown(server);
  const page = await openAs("guest");
  await filterBy(page, "Evening", "7 pm", "NPR 1800");
  await expectCards(page, ["Bypass Ground"]);

  await button(page, "Remove At 7 pm").click();
  await expectCards(page, ["Bypass Ground", "Himal Arena"]);
});

test("venues are sorted by price, and counted and narrowed by length, amenity and court", async ({
  server,
  openAs,
}) => {
  await openTown(server);
  const page = await openAs("guest");
  await button(page, "Sort: By name").click();
  await page.getByRole("radio", { name: "Cheapest first" }).click();
  await expectCards(page, ["Himal Arena", "Bypass Ground", "Summit Turf"]);

  await filterBy(page, "Evening", "5 pm", "2 hours", "Showers");
  await expectCards(page, ["Himal Arena"]);
  await expect(button(page, "Book Today 5 pm, NPR 3500")).toBeVisible();

  await button(page, "Filters").click();
  await expectAccessible(page);
  await button(page, "Reset").click();
  await expect(button(page, "Show 3 venues")).toBeVisible();
  await page.getByRole("radio", { name: "7-a-side" }).click();
  await button(page, "Show 1 venue").click();
  await expectCards(page, ["Summit Turf"]);
});

test("filters are remembered, except a date that has passed", async ({ server, openAs }) => {
  await openTown(server);
  const page = await openAs("guest");
  await filterBy(page, "Tomorrow", "7-a-side");
  await page.reload();
  await expect(button(page, "Book Tomorrow 6 am, NPR 2500")).toBeVisible();

  await server.moveClockTo(at(8, 2));
  await page.reload();
  await expect(page.getByText("Any day")).toBeVisible();
  await expect(button(page, "Book Today 9 am, NPR 2500")).toBeVisible();
  await expectCards(page, ["Summit Turf"]);
});

test("a search with no venues offers the nearest ones that have some", async ({
  server,
  openAs,
}) => {
  const { bypass } = await openTown(server);
  await book(await server.signUp("player"), bypass.court, { starts_at: at(19) });
  const page = await openAs("guest");
  await filterBy(page, "Today", "Evening", "7 pm", "NPR 1800");

  await expect(page.getByText("No venues match")).toBeVisible();
  await expect(button(page, /^Up to NPR 2000/)).toContainText("1 venue");
  await expectAccessible(page);
  await button(page, /^An hour later/).click();
  await expect(button(page, "Remove At 8 pm")).toBeVisible();
  await expect(button(page, "Book Today 8 pm, NPR 1700")).toBeVisible();
});

test("a favourite goes to the top, on the player's other phone too", async ({ server, openAs }) => {
  await openTown(server);
  const player = await server.signUp("player");
  const page = await openAs(player);
  await card(page, "Himal Arena").getByLabel("Add to favourites").click();
  await expectCards(page, ["Himal Arena", "Bypass Ground", "Summit Turf"]);

  const otherPhone = await openAs(player);
  await card(otherPhone, "Himal Arena").getByLabel("Remove from favourites").click();
  await expectCards(otherPhone, ["Bypass Ground", "Himal Arena", "Summit Turf"]);
});

test("a guest's heart is kept once they have signed in", async ({ server, openAs }) => {
  await openTown(server);
  const page = await openAs("guest");
  await card(page, "Himal Arena").getByLabel("Add to favourites").click();
  await server.signUp("player", { contact: "asha@example.com" });
  await server.passMinutes(5);
  await enterCode(page, server, "asha@example.com");
  await expectCards(page, ["Himal Arena", "Bypass Ground", "Summit Turf"]);
});

test("the list goes on past its first page", async ({ server, openAs }) => {
  for (let number = 10; number < 35; number++) {
    await openVenue(server, { venue: { name: `Ground ${number}` } });
  }
  const page = await openAs("guest");
  await card(page, "Ground 10").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(page, "Ground 34")).toBeInViewport({ timeout: 500 });
  }).toPass();
});
