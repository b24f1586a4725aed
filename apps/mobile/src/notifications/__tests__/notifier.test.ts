import { Platform } from "react-native";

test("Expo Go on Android goes without the library, which would throw as it loads", () => {
  jest.spyOn(jest.requireMock("expo"), "isRunningInExpoGo").mockReturnValue(true);
  const { notifier } = jest.requireActual("../notifier");
  expect(notifier === undefined).toBe(Platform.OS === "android");
});
