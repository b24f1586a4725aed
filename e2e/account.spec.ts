import { authApi, bookingsApi } from "@futsal/core";
import sharp from "sharp";
import { at, book, expect, expectAccessible, openVenue, test } from "./support";

test("a player changes their name, photo and notifications", async ({ server, openAs }) => {
  const player = await server.signUp("player");
  const page = await openAs(player);
  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Change name" }).click();
  await page.getByLabel("Your name").fill("  आशा   गुरुङ ");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("आशा गुरुङ")).toBeVisible();

  await page.getByRole("button", { name: "Change photo" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).click();
  const create = { width: 400, height: 400, channels: 3, background: "teal" } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await (await chooser).setFiles({ name: "me.png", mimeType: "image/png", buffer });

  await page.getByRole("switch", { name: "New message" }).click();
  await page.getByRole("switch", { name: "Booking cancelled" }).click();
  await expect
    .poll(() => player.call(authApi.me))
    .toMatchObject({
      display_name: "आशा गुरुङ",
      avatar_url: expect.stringContaining("/images/"),
      muted_notifications: expect.arrayContaining(["new_message", "booking_cancelled"]),
    });
  await expectAccessible(page);
});

test("signing out ends the token and leaves nothing private behind", async ({ server, openAs }) => {
  const { venue, court } = await openVenue(server);
  const player = await server.signUp("player");
  const booking = await book(player, court);
  const page = await openAs(player, "/bookings");
  const onDevice = async () => JSON.stringify(await page.context().storageState());
  await expect(page.getByText(venue.name).first()).toBeVisible();
  await expect.poll(onDevice).toContain(booking.id);

  await page.getByRole("button", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Browse venues" }).click();
  await page.getByRole("tab", { name: "Bookings" }).click();
  await expect(page.getByText(/^Sign in to/)).toBeVisible();
  await expect.poll(onDevice).not.toMatch(new RegExp(`${booking.id}|${player.id}|${player.token}`));
  await expect.poll(() => player.attempt(authApi.me)).toMatchObject({ status: 401 });
});

test("deletion shows its refund, and asks again if that has changed", async ({
  server,
  openAs,
}) => {
  const { owner, court } = await openVenue(server);
  const player = await server.signUp("player");
  const { id } = await book(player, court, { pay: "full" });
  const page = await openAs(player, "/profile");
  await page.getByRole("button", { name: "Request data deletion" }).click();
  await expect(page.getByText("You get back NPR 2000")).toBeVisible();
  await expectAccessible(page);

  await server.moveClockTo(at(9, 2));
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByText("You get back NPR 1700")).toBeVisible();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByRole("button", { name: "Browse venues" })).toBeVisible();
  expect(await owner.call(bookingsApi.get, { params: { id } })).toMatchObject({
    status: "cancelled",
    refund_npr: 1700,
  });
});
