import { searchApi, venuesApi } from "@futsal/core";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { page, renderInApp, server, signInAs } from "@/testing";
import { VenueScreen } from "..";

const HIMAL = {
  id: "himal",
  owner_id: "bikash",
  name: "Himal Arena",
  area: "New Baneshwor",
  address: "Shankhamul Road",
  lat: 27.69,
  lng: 85.33,
  open_hours: { fri: ["18:00", "02:00"], sat: ["05:30", "24:00"] },
  amenities: [],
  pictures: [],
  courts: [],
};

async function openHimal() {
  server.answer(venuesApi.get, HIMAL);
  server.answer(searchApi.areas, page([]));
  renderInApp(<VenueScreen id="himal" />);
  await screen.findByText("Himal Arena");
}

test("opening hours tell of late nights and closed days", async () => {
  await openHimal();
  fireEvent.press(screen.getByRole("tab", { name: "About" }));
  expect(screen.getByText("6 pm – 2 am")).toBeOnTheScreen();
  expect(screen.getByText("5:30 am – midnight")).toBeOnTheScreen();
  expect(screen.getAllByText("Closed")).toHaveLength(5);
});

test("Message owner opens a chat, and asks a guest to sign in first", async () => {
  await openHimal();
  fireEvent.press(screen.getByLabelText("Message owner"));
  expect(router.navigate).toHaveBeenLastCalledWith("/sign-in");

  signInAs();
  fireEvent.press(screen.getByLabelText("Message owner"));
  expect(router.navigate).toHaveBeenLastCalledWith("/chat/new?venue_id=himal");
});

test("an owner is not offered a chat with themselves", async () => {
  signInAs({ id: "bikash", role: "owner" });
  await openHimal();
  expect(screen.queryByLabelText("Message owner")).toBeNull();
});
