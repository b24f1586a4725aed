import { bookingsApi, links, searchApi, venuesApi } from "@futsal/core";
import { inRepo } from "../scripts/commands";
import { addCourt, at, book, expect, expectAccessible, openVenue, test, VENUE } from "./support";
import { box, button, createVenue } from "./support/owner";

const MAP_CENTRE = { lat: 27.7, lng: 85.324 };

const takings = (page) => page.getByRole("group", { name: "Takings" });

test("a new owner's venue is found, booked for the counter, confirmed and paid", async ({
  server,
  page,
  openAs,
}) => {
  await page.goto("/");
  await button(page, "Sign in").click();
  await box(page, "Phone or e-mail").fill("ramesh@example.com");
  await button(page, "Send code").click();
  await expect(box(page, "One-time code")).toBeAttached();
  await box(page, "One-time code").fill(server.codes.get("ramesh@example.com"));
  await box(page, "Your name").fill("Ramesh");
  await page.getByRole("radio", { name: "Venue owner" }).click();
  await button(page, "Create account").click();
  await createVenue(page, ["Main"]);

  const [found] = (await server.guest.call(searchApi.venues, { query: { q: "balaju" } })).data;
  expect(found.lat).toBeLessThan(MAP_CENTRE.lat);
  expect(found.lng).toBeGreaterThan(MAP_CENTRE.lng);

  const sita = await server.signUp("player", { name: "Sita Rai" });
  const phone = await openAs(sita);
  await phone
    .getByRole("group", { name: "Gorkha Goal" })
    .getByRole("button", { name: "Today 9 am" })
    .click();
  await phone.getByRole("radio", { name: "Pay at counter" }).click();
  await button(phone, "Request booking").click();

  await expect(page.getByText("New booking to confirm")).toBeVisible();
  await page.getByRole("tab", { name: "Pending (1)" }).click();
  await expectAccessible(page);
  await button(page, "Confirm").click();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  await expect(
    phone.getByText("Confirmed", { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();

  await page.getByRole("tab", { name: "Schedule" }).click();
  await button(page, "9 am, Main, Sita Rai, 1500 due").click();
  const [ticket] = (await sita.call(bookingsApi.list)).data;
  await expect(page.getByText(ticket.code)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Record cash").click();
  await box(page, "Cash collected").fill("2000");
  await button(page, "Save payment").click();
  await expect(page.getByText("That is more than the NPR 1500 still due")).toBeVisible();
  await box(page, "Cash collected").fill("1,500");
  await button(page, "Save payment").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await button(page, "Back").click();

  await expect(button(page, "9 am, Main, Sita Rai, Paid")).toBeVisible();
  await expect(takings(page)).toContainText("CashNPR 1500");
});

test("a walk-in that a player beats to the hour is refused, and keeps what was typed", async ({
  server,
  openAs,
}) => {
  const { owner, court } = await openVenue(server);
  const page = await openAs(owner);
  await button(page, /^10 am, Court A, Free/).click();
  await box(page, "Player's name").fill("Bikash");

  await book(await server.signUp("player", { name: "Sita" }), court, { starts_at: at(10) });
  await button(page, "Save booking").click();

  await expect(page.getByText("Slot just taken")).toBeVisible();
  await expect(box(page, "Player's name")).toHaveValue("Bikash");
  await button(page, "Close").click();
  await expect(button(page, "10 am, Court A, Sita, 1400 due")).toBeVisible();
  await expect(takings(page)).toContainText("OnlineNPR 600");
});

test("a no-show keeps the deposit, and the rest of the cash is handed back", async ({
  server,
  openAs,
}) => {
  const { owner, court } = await openVenue(server);
  const booking = await owner.call(bookingsApi.enterWalkIn, {
    body: { court_id: court.id, starts_at: at(9), walk_in_name: "Bikash", paid_npr: 2000 },
  });
  await server.moveClockTo(at(11));
  const page = await openAs(owner, links.booking(booking.id));

  await button(page, "Mark as no-show").click();
  await expect(page.getByText("NPR 1400 goes back")).toBeVisible();
  await button(page, "Yes, a no-show").click();
  await button(page, "Mark NPR 1400 as returned").click();
  await expect(page.getByText("Cash marked as returned")).toBeVisible();

  await page.goto("/dashboard");
  await expect(takings(page)).toContainText("CashNPR 600");
});

test("blocks take hours and dates off the schedule until they are removed", async ({
  server,
  openAs,
}) => {
  const { owner } = await openVenue(server);
  const page = await openAs(owner);
  await button(page, "Manage venue").click();
  await button(page, /^Court A/).click();

  await button(page, "Block hours or dates").click();
  await page.getByRole("radio", { name: "10 am" }).click();
  await button(page, "Increase Length").click();
  await box(page, "Reason (optional)").fill("School");
  await expectAccessible(page);
  await button(page, "Block").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await button(page, "Block hours or dates").click();
  await page.getByRole("tab", { name: "Whole dates" }).click();
  await page.getByLabel("First date").fill("2027-02-02");
  await page.getByLabel("Last date").fill("2027-02-04");
  await button(page, "Block").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectAccessible(page);

  await page.goto("/dashboard");
  await expect(button(page, /Blocked, School$/)).toHaveCount(2);
  await button(page, "Next day").click();
  await expect(button(page, /Blocked$/)).toHaveCount(16);
  await button(page, "7 am, Court A, Blocked").click();
  await button(page, "Unblock Tue 2 Feb – Thu 4 Feb").click();
  await button(page, "Back").click();
  await expect(button(page, /Free, NPR 2000$/)).toHaveCount(16);
});

test("unlisting a venue lists the bookings in the way and refunds them in full", async ({
  server,
  openAs,
}) => {
  const { owner, venue, court } = await openVenue(server);
  await book(await server.signUp("player", { name: "Sita Rai" }), court, {
    starts_at: at(10),
    pay: "full",
  });
  const page = await openAs(owner, `/manage/${venue.id}`);
  await button(page, /^Edit venue/).click();

  await page.getByRole("switch", { name: "Listed" }).click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Sita Rai");
  await button(page, "Cancel 1 booking and save").click();

  await expect(page.getByText("This venue is not listed")).toBeVisible();
  expect(server.gateway.refunded()).toEqual([2000]);
});

test("the venue editor asks before losing changes, and saves a photo and an amenity", async ({
  server,
  openAs,
}) => {
  const { owner, venue } = await openVenue(server);
  const page = await openAs(owner, `/manage/${venue.id}`);
  await button(page, /^Edit venue/).click();
  await box(page, "Venue name").fill("A slip of the thumb");
  await button(page, "Back").click();
  await button(page, "Discard").click();

  await button(page, /^Edit venue/).click();
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Add photo").click();
  await (await choosing).setFiles(inRepo("apps/mobile/assets/icon.png"));
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await page.getByRole("checkbox", { name: "Parking" }).click();
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();

  await expect(button(page, /^Edit venue/)).toBeVisible();
  expect(await server.guest.call(venuesApi.get, { params: venue })).toMatchObject({
    name: VENUE.name,
    amenities: ["parking"],
    photos: [expect.any(String)],
  });
});

test("offline, the schedule stays readable and tells its age by the server's clock", async ({
  server,
  openAs,
}) => {
  const { owner, court } = await openVenue(server);
  await book(await server.signUp("player", { name: "Sita" }), court, {
    starts_at: at(10),
    hours: 2,
  });
  const page = await openAs(owner);
  await expect(button(page, "10 am, Court A, Sita, 2800 due")).toBeVisible();

  await page.context().setOffline(true);

  await expect(
    page.getByText(/needs a connection\. Updated .*(seconds|minutes?) ago/),
  ).toBeVisible();
  await expect(button(page, "11 am, Court A, Sita, to 12 pm")).toBeVisible();
});

test("an owner switches venues, and the dashboard remembers which", async ({ server, openAs }) => {
  const { owner } = await openVenue(server);
  const second = await owner.call(venuesApi.create, { body: { ...VENUE, name: "Patan Pitch" } });
  await addCourt(owner, second.id, { name: "Rooftop" });
  const page = await openAs(owner);

  await button(page, "Himal Arena, switch venue").click();
  await page.getByRole("radio", { name: "Patan Pitch" }).click();
  await page.reload();

  await expect(button(page, /^9 am, Rooftop, Free/)).toBeVisible();
});

test("a walk-in whose reply was lost can be entered anew once it is cancelled", async ({
  server,
  openAs,
}) => {
  const { owner } = await openVenue(server);
  const page = await openAs(owner);
  const bookings = async () => (await owner.call(bookingsApi.list)).data;
  async function enterWalkIn() {
    await button(page, "6 pm, Court A, Free, NPR 2000").click();
    await box(page, "Player's name").fill("Bikash");
    await button(page, "Save booking").click();
  }

  await page.route("**/bookings/offline", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await enterWalkIn();
  await expect(
    page
      .getByRole("dialog")
      .getByText(/Can't reach the server/)
      .first(),
  ).toBeVisible();
  await owner.call(bookingsApi.cancel, { params: (await bookings())[0] });
  await page.reload();
  await enterWalkIn();

  await expect(button(page, "6 pm, Court A, Bikash, 2000 due")).toBeVisible();
  expect(await bookings()).toMatchObject([{ status: "confirmed" }, { status: "cancelled" }]);
});
