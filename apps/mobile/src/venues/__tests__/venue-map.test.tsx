import { searchApi } from "@futsal/core";
import { fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform, Text } from "react-native";
import { page, renderInApp, server } from "@/testing";
import { animateToRegion } from "@/testing/street-map";
import { VenueMap } from "..";

const HIMAL = { id: "himal", title: "Himal Arena", lat: 27.69, lng: 85.33, price_npr: 1500 };
const ELSEWHERE = { latitude: 28, longitude: 84, latitudeDelta: 0.2, longitudeDelta: 0.2 };

function showMap({ hasMapsKey = true, ...props }) {
  jest.spyOn(Constants, "expoConfig", "get").mockReturnValue({ extra: { hasMapsKey } });
  server.answer(searchApi.areas, page([]));
  renderInApp(<VenueMap label="Map" pins={[HIMAL]} focus={[HIMAL]} {...props} />);
  fireEvent(screen.getByLabelText("Map"), "layout", {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });
}

const streetMap = () => screen.queryByTestId("street-map");
const pin = () => screen.findByLabelText("Himal Arena, NPR 1500");
const whenMoved = ({ south, north }) => <Text>{`${south.toFixed(1)} to ${north.toFixed(1)}`}</Text>;

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    get expoConfig() {
      return {};
    },
  },
}));

test("with a key the map is Google's", async () => {
  const onChoose = jest.fn();
  showMap({ onChoose });
  expect(streetMap()).toHaveProp("provider", "google");
  fireEvent.press(await pin());
  expect(onChoose.mock.calls).toEqual([["himal"]]);
});

test("without a key Android draws the plan, and an iPhone uses its own map", async () => {
  const onChoose = jest.fn();
  showMap({ hasMapsKey: false, onChoose });
  expect(streetMap() !== null).toBe(Platform.OS === "ios");
  fireEvent.press(await pin());
  expect(onChoose.mock.calls).toEqual([["himal"]]);
});

test("only a move by the user offers the new bounds", () => {
  // Apple Maps never reports a gesture.
  const isGoogle = Platform.OS === "android";
  showMap({ hasMapsKey: isGoogle, whenMoved });
  const settle = (region, isGesture) =>
    fireEvent(streetMap(), "regionChangeComplete", region, { isGesture });

  settle(streetMap().props.initialRegion, false);
  expect(screen.queryByText(/ to /)).toBeNull();
  settle(ELSEWHERE, isGoogle);
  expect(screen.getByText("27.9 to 28.1")).toBeOnTheScreen();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the zoom buttons move the street map", () => {
  showMap({});
  const { latitudeDelta } = streetMap().props.initialRegion;
  fireEvent.press(screen.getByLabelText("Zoom in"));
  expect(animateToRegion.mock.lastCall[0].latitudeDelta).toBeCloseTo(latitudeDelta / 2, 6);
});

test("a pin is placed by dragging it or by tapping the map", async () => {
  const onPinMove = jest.fn();
  const touch = (latitude) => ({ nativeEvent: { coordinate: { latitude, longitude: 85 } } });
  showMap({ onPinMove });
  expect(await pin()).toHaveProp("draggable", true);
  fireEvent(await pin(), "dragEnd", touch(27));
  fireEvent.press(streetMap(), touch(28));
  expect(onPinMove.mock.calls).toEqual([[{ lat: 27, lng: 85 }], [{ lat: 28, lng: 85 }]]);
});
