import { instantAt, links, venuesApi } from "@futsal/core";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { syncClock } from "@/lib/clock";
import { memorySocket, renderInApp, server } from "@/testing";
import { at, court, DATE, gridOf, NOW, venue } from "@/testing/examples";
import { SlotsTab } from "../components/slots/slots-tab";
import { dateToShow } from "../days";

const cell = (name) => screen.findByRole("button", { name });

describe("the Slots tab", () => {
  beforeEach(() => {
    syncClock(NOW);
    server.answer(venuesApi.slots, gridOf(".x#"));
    server.answer(venuesApi.days, [
      { date: DATE, free_slots: 1, total_slots: 3 },
      { date: "2027-02-07", free_slots: 0, total_slots: 3 },
      { date: "2027-02-08", free_slots: 0, total_slots: 0 },
    ]);
    renderInApp(<SlotsTab venue={venue} date={DATE} />);
  });

  test("reads out each cell, and only a free one opens checkout", async () => {
    expect(await cell("6 pm, Court A, Booked")).toBeDisabled();
    expect(await cell("7 pm, Court A, Blocked")).toBeDisabled();
    await userEvent.press(await cell("5 pm, Court A, free, NPR 2000"));
    expect(router.navigate).toHaveBeenCalledWith(
      links.checkout({ venue_id: venue.id, court_id: court.id, starts_at: at(17) }),
    );
  });

  test("tells how full each day is", async () => {
    expect(await screen.findByRole("tab", { name: "Sat 6 Feb, 1 free" })).toBeSelected();
    expect(screen.getByRole("tab", { name: "Sun 7 Feb, Full" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Mon 8 Feb, Closed" })).toBeOnTheScreen();
  });

  test("follows the socket", async () => {
    await cell("6 pm, Court A, Booked");
    server.answer(venuesApi.slots, gridOf("..#"));
    await memorySocket.emit("slots.changed", { venue_id: venue.id });
    expect(await cell("6 pm, Court A, free, NPR 2000")).toBeEnabled();
  });

  test("fetches the days on either side ahead of a tap", () =>
    waitFor(() => {
      const asked = server.callsTo(venuesApi.slots).map(({ query }) => query.date);
      expect(new Set(asked)).toEqual(new Set(["2027-02-05", DATE, "2027-02-07"]));
    }));
});

test("the grid opens on last night while it lasts, and skips a day that is over or closed", () => {
  const nights = { sat: ["18:00", "02:00"], mon: ["18:00", "02:00"] };
  expect(dateToShow(nights, instantAt(DATE, 24.5))).toBe(DATE);
  expect(dateToShow(nights, instantAt(DATE, 25))).toBe("2027-02-08");
  expect(dateToShow(nights, instantAt(DATE, 12), "2027-06-01")).toBe(DATE);
});
