import { bookingsApi, links } from "@futsal/core";
import { at, expect, expectAccessible, openVenue, test } from "../support";
import { box, button } from "../support/owner";

test("Offline booking blocks players", async ({ server, openAs }) => {
  const { owner, venue } = await openVenue(server);
  const counter = await openAs(owner);
  await button(counter, "6 pm, Court A, Free, NPR 2000").click();
  await expect(box(counter, "Player's name")).toBeFocused();
  await box(counter, "Player's name").fill("Bikash");
  await box(counter, "Cash collected").fill("१५००");
  await expectAccessible(counter);
  await button(counter, "Save booking").click();
  await expect(button(counter, "6 pm, Court A, Bikash, 500 due")).toBeVisible();
  expect((await owner.call(bookingsApi.list)).data).toMatchObject([
    { starts_at: at(18), status: "confirmed", source: "offline", paid_npr: 1500 },
  ]);

  const page = await openAs(await server.signUp("player"), links.venue(venue.id));

  await expect(button(page, "6 pm, Court A, Booked")).toBeDisabled();
  await expect(button(page, /^7 pm, Court A, free/)).toBeEnabled();
});
