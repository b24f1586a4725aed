import { links, plusHours } from "@futsal/core";
import { book, expect, openVenue, test } from "../support";
import { button, payments, ticket } from "../support/booking";

test("Late cancellation", async ({ server, openAs }) => {
  const refund_policy = { full_refund_hours: 24, partial_refund_hours: 6, partial_pct: 50 };
  const { court } = await openVenue(server, { venue: { refund_policy } });
  const player = await server.signUp("player");
  const booking = await book(player, court, { pay: "full" });
  await server.moveClockTo(plusHours(booking.starts_at, -10));
  const page = await openAs(player, links.booking(booking.id));

  await button(page, "Cancel booking · refund NPR 1700").click();
  await button(page, "Yes, cancel it").click();

  await expect(ticket(page)).toContainText("Cancelled");
  await expect(payments(page)).toHaveText([/Full payment.*NPR 2000/, /Refund.*NPR 1700Returned/]);
  expect(server.gateway.refunded()).toEqual([1700]);

  await page.goto("/bookings");
  await page.getByRole("tab", { name: "Payments" }).click();
  await expect(page.getByRole("group", { name: "Totals" })).toHaveText(
    "Net spentNPR 300PaidNPR 2000RefundedNPR 1700",
  );
});
