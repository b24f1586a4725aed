import { accountApi, notificationsApi, plusHours } from "@futsal/core";
import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router, usePathname } from "expo-router";
import { Platform } from "react-native";
import { signOut } from "@/auth";
import { serverNow } from "@/lib/clock";
import { InApp, memorySocket, page, server, setOnline, signInAs } from "@/testing";
import { askToNotify, scheduleReminder, useNotifications } from "..";

const notification = (id, kind = "booking_confirmed", link = "/bookings/1") => ({
  id,
  kind,
  payload: { title: `Title ${id}`, body: "Body", link },
});

// Read before the first test clears the mock's calls.
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const requests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();
const inTray = () => requests().map(({ identifier }) => identifier);

async function openApp(path = "/") {
  usePathname.mockReturnValue(path);
  server.answer(notificationsApi.list, page([notification("old")]));
  signInAs();
  renderHook(useNotifications, { wrapper: InApp });
  await settle();
}

async function receive(...details) {
  memorySocket.emit("notification.new", notification(...details));
  await settle();
}

beforeEach(() => void jest.useFakeTimers());

test("a confirmation is shown by the phone, and as a toast that opens the booking", async () => {
  await openApp();
  await receive("new");
  const onAndroid = Platform.OS === "android";
  expect(requests()).toMatchObject([
    { content: { title: "Title new" }, trigger: onAndroid ? { channelId: "default" } : null },
  ]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
  fireEvent.press(screen.getByText("Title new"));
  expect(router.navigate).toHaveBeenCalledWith("/bookings/1");
});

test("reconnecting shows what was missed, and nothing twice", async () => {
  await openApp();
  await receive("live");
  setOnline(false);
  const newestFirst = ["missed 2", "missed 1", "live", "old"].map((id) => notification(id));
  server.answer(notificationsApi.list, page(newestFirst));
  setOnline(true);
  await settle();
  expect(inTray()).toEqual(["live", "missed 1", "missed 2"]);
});

test("a message is announced only outside its open thread", async () => {
  await openApp("/chat/open");
  await receive("here", "new_message", "/chat/open");
  await receive("elsewhere", "new_message", "/chat/other");
  expect(inTray()).toEqual(["elsewhere"]);
});

test("the tap that started the app opens its link", async () => {
  const request = { content: { data: { link: "/matches/7" } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await openApp();
  expect(router.navigate).toHaveBeenCalledWith("/matches/7");
});

test("the phone's push token is stored where it has one", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: "abc123" });
  server.answer(accountApi.update, {});
  await openApp();
  await waitFor(() =>
    expect(server.callsTo(accountApi.update)).toMatchObject([{ body: { push_token: "abc123" } }]),
  );
});

test("reminders count down, skip times that have passed, and end on sign-out", async () => {
  await openApp();
  const { payload } = notification("game");
  await scheduleReminder({ ...payload, id: "soon", at: plusHours(serverNow(), 2) });
  await scheduleReminder({ ...payload, id: "past", at: plusHours(serverNow(), -1) });
  expect(requests()).toMatchObject([{ identifier: "soon", trigger: { seconds: 7200 } }]);
  await act(signOut);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test("in the open app only a reminder drops down, since the rest are toasts", async () => {
  const behaviourOf = (data) => handleNotification({ request: { content: { data } } });
  expect(await behaviourOf({ isReminder: true })).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
  expect(await behaviourOf({ isReminder: false })).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: Platform.OS === "ios",
    shouldShowList: true,
  });
});

test.each([
  [{ status: "undetermined", canAskAgain: true }, 1],
  [{ status: "granted", canAskAgain: true }, 0],
  [{ status: "denied", canAskAgain: false }, 0],
])("with the permission %j, the phone is asked %i times", async (permission, times) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);
  await askToNotify();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(times);
});
