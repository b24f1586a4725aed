import { accountApi, authApi } from "@futsal/core";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { getPermissionsAsync } from "expo-notifications";
import { router } from "expo-router";
import { Linking } from "react-native";
import { currentUser } from "@/auth";
import { aUser, noAnswer, renderInApp, server, signInAs } from "@/testing";
import { AccountScreen } from "..";

const pressLast = async (name) =>
  fireEventAsync.press((await screen.findAllByRole("button", { name })).at(-1));

const unreachable = (endpoint) => server.answer(endpoint, () => Promise.reject(noAnswer()));

function openProfile(role = "player") {
  signInAs({ role });
  renderInApp(<AccountScreen />);
}

test("denied notifications get a reminder that opens the phone's settings", async () => {
  const denied = { status: "denied", canAskAgain: false };
  getPermissionsAsync.mockResolvedValueOnce(denied).mockResolvedValueOnce(denied);
  openProfile();
  await pressLast(/Notifications are off/);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a toggle is saved, and goes back if it could not be", async () => {
  const toggle = () => screen.getByLabelText("New pending booking");
  server.answer(accountApi.update, ({ body }) => aUser({ role: "owner", ...body }));
  openProfile("owner");
  await fireEventAsync(toggle(), "valueChange", false);
  await waitFor(() => expect(currentUser().muted_notifications).toEqual(["new_pending_booking"]));

  unreachable(accountApi.update);
  await fireEventAsync(toggle(), "valueChange", true);
  await screen.findByText("The setting was not saved");
  await waitFor(() => expect(toggle().props.value ?? toggle().props.on).toBe(false));
});

test("a name that could not be saved stays in its box", async () => {
  unreachable(accountApi.update);
  openProfile();
  await pressLast("Change name");
  await fireEventAsync.changeText(screen.getByLabelText("Your name"), "आशा");
  await pressLast("Save");
  await screen.findByText(/Check your connection/);
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("आशा");
});

test("signing out works without the server, which is still told to end the token", async () => {
  unreachable(authApi.signOut);
  openProfile();
  await pressLast("Sign out");
  await pressLast("Sign out");
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith("/welcome"));
  expect(currentUser()).toBeNull();
  expect(server.callsTo(authApi.signOut)).toMatchObject([{ token: aUser().id }]);
});

test("an account cannot be deleted before the consequences are shown", async () => {
  unreachable(accountApi.previewDeletion);
  openProfile();
  await pressLast("Request data deletion");
  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});
