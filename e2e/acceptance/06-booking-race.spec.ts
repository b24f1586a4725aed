import { expect, expectAccessible, openVenue, test } from "../support";
import { bookingsOf, button, cell, expectConfirmed, gridOf, sheet } from "../support/booking";

test("Booking race", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const loser = await server.signUp("player");
  const first = await openAs(await server.signUp("player"), gridOf(court));
  const second = await openAs(loser, gridOf(court));
  for (const page of [first, second]) {
    await cell(page).click();
    await button(page, "Pay NPR 600").click();
  }

  await button(first, "Confirm").click();
  await expectConfirmed(first);
  const refusal = second.waitForResponse((response) => response.status() === 409);
  await button(second, "Confirm").click();
  await refusal;

  await expect(sheet(second, "Slot just taken")).toContainText("You were not charged");
  expect(server.gateway.charged()).toEqual([600]);
  expect(await bookingsOf(loser)).toEqual([]);
  await expectAccessible(second);

  await button(second, "Close").click();
  await expect(cell(second)).toContainText("Booked");
});
