import { expect, expectAccessible, openVenue, test } from "../support";
import { cell, gridOf } from "../support/booking";

test("Peak pricing", async ({ server, openAs }) => {
  const { court } = await openVenue(server, {
    court: { price_npr: 1500, peak_price_npr: 2000, peak_start: "18:00", peak_end: "21:00" },
  });
  const page = await openAs(await server.signUp("player"), gridOf(court));

  await expect(cell(page, "7 pm")).toBeInViewport();
  await expect(cell(page, "7 pm")).toContainText("NPR 2000");
  await expect(cell(page, "7 pm")).toHaveAccessibleName("7 pm, Court A, free, NPR 2000, Peak");
  await expect(cell(page, "5 pm")).toHaveText("NPR 1500");
  await expect(cell(page, "9 pm")).toHaveText("NPR 1500");
  await expectAccessible(page);
});
