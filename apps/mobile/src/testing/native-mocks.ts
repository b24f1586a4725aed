import { jest } from "@jest/globals";
import { maps as mockMaps } from "./street-map";

// Unlike Node's, a phone's FormData takes a file by its address.
globalThis.FormData = jest.requireActual<{ default: typeof FormData }>(
  "react-native/Libraries/Network/FormData",
).default;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () => jest.requireActual("./network"));

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// FlashList's own setup gives it sizes, but also swaps it for a component that it no longer exports.
jest.unmock("@shopify/flash-list");

jest.mock("expo", () => ({
  ...jest.requireActual<object>("expo"),
  isRunningInExpoGo: () => false,
}));

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("@expo/vector-icons/Ionicons", () => () => null);

jest.mock("react-native-maps", () => mockMaps);

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: "granted", canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted", canAskAgain: true })),
  getDevicePushTokenAsync: jest.fn(async () => Promise.reject(new Error("No push service"))),
  scheduleNotificationAsync: jest.fn(async () => "scheduled"),
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock("expo-router", () => {
  const { useEffect } = jest.requireActual<typeof import("react")>("react");
  const moves = ["push", "navigate", "replace", "back", "dismissTo", "setParams", "prefetch"];
  const router = {
    ...Object.fromEntries(moves.map((move) => [move, jest.fn()])),
    canGoBack: jest.fn(() => true),
  };
  return {
    router,
    useRouter: () => router,
    usePathname: jest.fn(() => "/"),
    useLocalSearchParams: jest.fn(() => ({})),
    useFocusEffect: (effect: () => void) => useEffect(effect, [effect]),
    Redirect: jest.fn(() => null),
  };
});
