import { alertsApi, bookingsApi, links } from "@futsal/core";
import { expect } from "vitest";
import { at, book, openVenue } from "../../testing";
import { test } from "../../testing/vitest";

async function waitForBookedHours(server, hours) {
  const { venue, court } = await openVenue(server);
  const holder = await server.signUp("player");
  const waiter = await server.signUp("player");
  const booking = await book(holder, court, { starts_at: at(hours[0], 2), hours: hours.length });
  const alerts = [];
  for (const hour of hours) {
    alerts.push(
      await waiter.call(alertsApi.create, { params: venue, body: { starts_at: at(hour, 2) } }),
    );
  }
  const linksSent = () =>
    server.pushes.filter(({ userId }) => userId === waiter.id).map(({ payload }) => payload.link);
  const checkoutAt = (hour) =>
    links.checkout({ venue_id: venue.id, court_id: court.id, starts_at: at(hour, 2) });
  return { venue, court, holder, waiter, booking, alerts, linksSent, checkoutAt };
}

test("a freed hour tells those waiting, once, with a link to checkout", async ({ server }) => {
  const { venue, court, holder, waiter, booking, linksSent, checkoutAt } = await waitForBookedHours(
    server,
    [19],
  );
  await holder.call(bookingsApi.cancel, { params: booking });
  await holder.call(bookingsApi.cancel, { params: await book(holder, court) });
  expect(linksSent()).toEqual([checkoutAt(19)]);
  expect(await waiter.call(alertsApi.list, { params: venue })).toEqual([]);
});

test("a move tells only of the hours that it leaves", async ({ server }) => {
  const { court, holder, booking, linksSent, checkoutAt } = await waitForBookedHours(
    server,
    [18, 19],
  );
  await holder.call(bookingsApi.move, {
    params: booking,
    body: { court_id: court.id, starts_at: at(19, 2) },
  });
  expect(linksSent()).toEqual([checkoutAt(18)]);
});

test("a withdrawn alert stays silent", async ({ server }) => {
  const { holder, waiter, booking, alerts, linksSent, checkoutAt } = await waitForBookedHours(
    server,
    [18, 19],
  );
  await waiter.call(alertsApi.remove, { params: alerts[0] });
  await holder.call(alertsApi.remove, { params: alerts[1] });
  await holder.call(bookingsApi.cancel, { params: booking });
  expect(linksSent()).toEqual([checkoutAt(19)]);
});

test("an hour has one alert however often it is asked for, and a key serves one hour", async ({
  server,
}) => {
  const { venue, waiter } = await waitForBookedHours(server, [19]);
  const ask = (hour) =>
    waiter.attempt(alertsApi.create, {
      params: venue,
      body: { starts_at: at(hour, 2) },
      key: "tap",
    });
  const { data: alert } = await ask(19);
  expect((await ask(19)).data).toEqual(alert);
  expect((await ask(20)).error.code).toBe("key_reused");
  expect(await waiter.call(alertsApi.list, { params: venue })).toEqual([alert]);
});
