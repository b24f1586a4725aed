import { expect, expectAccessible, test } from "../support";
import { button, createVenue } from "../support/owner";

test("Venue setup", async ({ server, openAs }) => {
  const page = await openAs(await server.signUp("owner"));

  await createVenue(page, ["North", "South"]);

  await expect(button(page, /North, Free, NPR 1500$/)).toHaveCount(14);
  await expect(button(page, /South, Free, NPR 1500$/)).toHaveCount(14);
  await expectAccessible(page);
});
