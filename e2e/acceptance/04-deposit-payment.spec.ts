import { expect, expectAccessible, openVenue, test } from "../support";
import {
  bookingsOf,
  button,
  cell,
  expectConfirmed,
  gridOf,
  payments,
  sheet,
} from "../support/booking";

test("Deposit payment", async ({ server, openAs }) => {
  const { court } = await openVenue(server, {
    venue: { deposit_pct: 30 },
    court: { price_npr: 2000 },
  });
  const player = await server.signUp("player");
  const page = await openAs(player, gridOf(court));

  await cell(page).click();
  await expect(page.getByRole("radio", { checked: true })).toContainText(
    "NPR 600 now, NPR 1400 at the venue",
  );
  await expect(sheet(page, "Checkout")).toContainText(
    "Full refund before Tue 7:00 pm; NPR 300 before Wed 1:00 pm",
  );
  await expectAccessible(page);

  await button(page, "Pay NPR 600").click();
  await expect(sheet(page, "Payment")).toContainText("Test payment");
  await expectAccessible(page);
  await button(page, "Confirm").click();

  await expect(page.getByText("Booking confirmed")).toBeInViewport();
  await expectConfirmed(page);
  await expect(payments(page)).toHaveText([/Deposit.*NPR 600Paid/]);
  expect(server.gateway.charged()).toEqual([600]);
  expect(await bookingsOf(player)).toMatchObject([{ status: "confirmed", paid_npr: 600 }]);
  expect(server.pushes).toContainEqual(
    expect.objectContaining({ userId: player.id, kind: "booking_confirmed" }),
  );
  await expectAccessible(page);
});
