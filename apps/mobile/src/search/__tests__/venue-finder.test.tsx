import { instantAt, searchApi } from "@futsal/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { router } from "expo-router";
import { keyFor, queryClient } from "@/api";
import { syncClock } from "@/lib/clock";
import { noAnswer, page, refusal, renderInApp, server, signInAs } from "@/testing";
import { VenueFinder } from "..";
import { changeFilters } from "../filters";

const ASKED_AT_EIGHT = instantAt("2027-02-01", 8);
const HIMAL = {
  id: "himal",
  name: "Himal Arena",
  area: "New Baneshwor",
  distance_m: null,
  lowest_price_npr: 1500,
  picture: null,
  favourite: false,
  free_slots: [instantAt("2027-02-01", 21), instantAt("2027-02-02", 6)].map((starts_at) => ({
    court_id: "a",
    starts_at,
    hours: 1,
    price_npr: 1500,
  })),
};

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const searches = () => server.callsTo(searchApi.venues).map(({ query }) => query);

async function openHome() {
  renderInApp(<VenueFinder />);
  await screen.findByText("Himal Arena");
}

beforeEach(() => {
  syncClock(ASKED_AT_EIGHT);
  server.answer(searchApi.venues, page([HIMAL]));
  server.answer(searchApi.areas, page([{ name: "Balaju", venue_count: 2 }]));
});

test("a time on a later day than the card's names its day, and opens checkout", async () => {
  await openHome();
  expect(screen.getByText("9 pm")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Tue 6 am"));
  expect(router.navigate).toHaveBeenCalledWith(
    expect.stringContaining("/checkout?venue_id=himal&court_id=a&starts_at=2027-02-02T00:15"),
  );
});

test("location is asked for only on Near me, and is sent no finer than a street", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 27.688512, longitude: 85.335149 },
  });
  await openHome();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await press("Near me");
  await screen.findByText("Nearest first");
  expect(searches()).toContainEqual({ lat: 27.689, lng: 85.335, sort: "distance" });
});

test("the list does not wait for a position, and asks for an area if none comes", async () => {
  let giveUp;
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise((_, no) => (giveUp = no)));
  await openHome();
  expect(screen.queryByText("Which area do you play in?")).toBeNull();

  await act(async () => giveUp(new Error("Location services are off")));
  expect(await screen.findByText("Which area do you play in?")).toBeOnTheScreen();
});

test("refusing location keeps the list by name, and an area narrows it", async () => {
  await openHome();
  await press("Near me");
  fireEvent.press(await screen.findByRole("radio", { name: "Balaju" }));
  await waitFor(() => expect(searches()).toContainEqual({ area: "Balaju", sort: "name" }));
});

test("a heart fills at once, and empties again if it was not saved", async () => {
  let fail;
  server.answer(searchApi.addFavourite, () => new Promise((_, no) => (fail = no)));
  signInAs();
  await openHome();
  server.answer(searchApi.venues, () => Promise.reject(noAnswer()));
  await press("Add to favourites");
  await screen.findByLabelText("Remove from favourites");

  await act(async () => fail(noAnswer()));
  expect(await screen.findByText("Favourite not saved")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Add to favourites")).toBeOnTheScreen();
});

test("a search that fails can be tried again", async () => {
  server.answer(searchApi.venues, () => Promise.reject(refusal(429, "rate_limited", "Slow down")));
  renderInApp(<VenueFinder />);
  await screen.findByText("Slow down");

  server.answer(searchApi.venues, page([HIMAL]));
  await press("Retry");
  expect(await screen.findByText("Himal Arena")).toBeOnTheScreen();
});

test("old lists do not pile up, however many searches are made", async () => {
  await openHome();
  for (let max_price = 1; max_price <= 12; max_price++) {
    await act(async () => changeFilters({ max_price }));
    await waitFor(() => expect(searches().at(-1)).toMatchObject({ max_price, date: "2027-02-01" }));
  }
  const kept = queryClient.getQueriesData({ queryKey: keyFor(searchApi.venues) });
  expect(kept.length).toBeLessThan(12);
});
