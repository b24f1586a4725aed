import { expect, openVenue, test } from "../support";
import { bookingsOf, cell, checkoutOf, gridOf, payAndConfirm, ticket } from "../support/booking";

test("Expiry", async ({ server, openAs }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  server.gateway.answer = "later";
  const page = await openAs(player, checkoutOf(court));
  await payAndConfirm(page);
  await expect(page.getByText("Waiting for your payment")).toBeVisible();

  await server.passMinutes(14);
  const onlooker = await openAs("guest", gridOf(court));
  await expect(cell(onlooker)).toBeDisabled();

  await server.passMinutes(1);
  await expect(ticket(page)).toContainText("Cancelled");
  await expect(page.getByText("It wasn't paid within 15 minutes")).toBeVisible();
  await expect(cell(onlooker)).toBeEnabled();
  expect(await bookingsOf(player)).toMatchObject([{ status: "cancelled", paid_npr: 0 }]);
});
