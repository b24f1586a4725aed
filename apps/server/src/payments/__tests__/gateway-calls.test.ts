import { bookingsApi } from "@futsal/core";
import { expect } from "vitest";
import { book, openVenue } from "../../testing";
import { test } from "../../testing/vitest";

test("money taken just before a day-long outage of the gateway is found and returned", async ({
  server,
}) => {
  const { court } = await openVenue(server);
  server.gateway.answer = "lost";
  await book(await server.signUp("player"), court);
  for (let hour = 0; hour < 24; hour++) await server.passMinutes(60);

  server.gateway.answer = "succeeded";
  await server.passMinutes(60);
  expect(server.gateway.charged()).toEqual([600]);
  expect(server.gateway.refunded()).toEqual([600]);
});

test("a refund is done once the gateway's call resolves, even with nothing", async ({ server }) => {
  const { court } = await openVenue(server);
  const player = await server.signUp("player");
  server.gateway.refund = async () => undefined;
  const { payments } = await player.call(bookingsApi.cancel, { params: await book(player, court) });
  expect(payments.map(({ status }) => status)).toEqual(["refunded", "succeeded"]);
});

test("the gateway's page is shown to the payer, and not to the venue's owner", async ({
  server,
}) => {
  const { owner, court } = await openVenue(server);
  server.gateway.start = async () => ({ checkout_url: "https://pay.example/1" });
  const booking = await book(await server.signUp("player"), court);
  const forOwner = await owner.call(bookingsApi.get, { params: booking });
  expect(booking.payments[0].checkout_url).toBe("https://pay.example/1");
  expect(forOwner.payments[0].checkout_url).toBeNull();
});
