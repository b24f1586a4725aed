import { authApi, serverApi } from "@futsal/core";
import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getItemAsync } from "expo-secure-store";
import { aUser, noAnswer, refusal, renderInApp, server, signInAs } from "@/testing";
import { currentUser, SignInScreen, withSignIn } from "..";

const LIVE = { mode: "live", sign_in_channels: ["sms", "email"], sample_accounts: [] };
const session = { token: "secret", user: aUser() };

const press = async (name) => fireEventAsync.press(await screen.findByRole("button", { name }));
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const signedIn = () => waitFor(() => expect(currentUser()).toEqual(session.user));
const lastAnswer = () => server.callsTo(authApi.verify).at(-1).body;

async function askForCode(contact = "984-1234567") {
  renderInApp(<SignInScreen />);
  await type("Phone or e-mail", contact);
  await press("Send code");
}

function refuseCodes(status, code, message) {
  server.answer(authApi.verify, () => Promise.reject(refusal(status, code, message)));
}

beforeEach(() => {
  server.answer(serverApi.info, LIVE);
  server.answer(authApi.requestCode, ({ body }) => ({ ...body, resend_after_seconds: 30 }));
  server.answer(authApi.verify, session);
});

test("a number and a code typed in Devanagari sign in, and the token is stored securely", async () => {
  await askForCode("९८४१२३४५६७");
  await type("One-time code", "१२३ ४५६");
  await signedIn();
  expect(lastAnswer()).toEqual({ contact: "+9779841234567", code: "123456" });
  expect(await getItemAsync("futsal.token")).toBe("secret");
});

test("a contact that is no number or address is explained, and not sent", async () => {
  await askForCode("98412");
  expect(await screen.findByText(/Enter a Nepali mobile number/)).toBeOnTheScreen();
  expect(server.callsTo(authApi.requestCode)).toEqual([]);
});

test.each([
  [422, "wrong_code", "Wrong code. Check it and try again"],
  [422, "code_expired", "This code has expired. Ask for a new one"],
  [429, "sign_in_locked", "Too many wrong codes. Try again in 15 minutes"],
])("%i %s is shown inline and empties the boxes", async (status, code, message) => {
  refuseCodes(status, code, message);
  await askForCode();
  await type("One-time code", "000000");
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("One-time code")).toHaveDisplayValue("");
  expect(currentUser()).toBeNull();
});

test("a code that got no answer can be sent again without retyping", async () => {
  server.answer(authApi.verify, () => Promise.reject(noAnswer()));
  await askForCode();
  await type("One-time code", "123456");
  await screen.findByRole("button", { name: "Retry" });
  server.answer(authApi.verify, session);
  await press("Retry");
  await signedIn();
});

test("a newcomer's name and role survive a code that runs out", async () => {
  refuseCodes(422, "profile_required", "Tell us your name");
  await askForCode();
  await type("One-time code", "123456");
  await press("Create account");
  expect(await screen.findByText("Enter your name")).toBeOnTheScreen();

  refuseCodes(422, "code_expired", "This code has expired");
  await type("Your name", "आशा गुरुङ");
  fireEvent.press(screen.getByRole("radio", { name: /Venue owner/ }));
  await press("Create account");
  await screen.findByText("This code has expired");

  server.answer(authApi.verify, session);
  await type("One-time code", "654321");
  await signedIn();
  expect(lastAnswer()).toMatchObject({ code: "654321", display_name: "आशा गुरुङ", role: "owner" });
});

test("a new code can be asked for only after the wait, which then starts again", async () => {
  jest.useFakeTimers();
  await askForCode();
  expect(await screen.findByRole("button", { name: /Send a new code in/ })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await press("Send a new code");
  expect(await screen.findByRole("button", { name: /Send a new code in/ })).toBeDisabled();
  expect(server.callsTo(authApi.requestCode)).toHaveLength(2);
});

test("a server that sends only e-mail asks for nothing else", async () => {
  server.answer(serverApi.info, { ...LIVE, sign_in_channels: ["email"] });
  renderInApp(<SignInScreen />);
  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
  expect(screen.queryByText(/demo/)).toBeNull();
});

test("the demo says what it is, and signs in to a sample account with one tap", async () => {
  const sample = { role: "player", display_name: "Asha Gurung", contact: "+9779800000001" };
  server.answer(serverApi.info, { ...LIVE, mode: "demo", sample_accounts: [sample] });
  server.answer(authApi.requestCode, { demo_code: "246810" });
  renderInApp(<SignInScreen />);
  await screen.findByText(/This is a demo/);
  await press(/Sample player/);
  await signedIn();
  expect(lastAnswer()).toEqual({ contact: sample.contact, code: "246810" });
});

describe("an action that needs an account", () => {
  test("runs at once for someone signed in", () => {
    const [user, action] = [signInAs(), jest.fn()];
    withSignIn("book this court", action);
    expect(action).toHaveBeenCalledWith(user);
    expect(router.navigate).not.toHaveBeenCalled();
  });

  test("resumes after a guest signs in, unlike one that they backed out of", async () => {
    const [abandoned, action] = [jest.fn(), jest.fn()];
    withSignIn("post", abandoned);
    renderInApp(<SignInScreen />).unmount();

    withSignIn("book this court", action);
    expect(router.navigate).toHaveBeenCalledWith("/sign-in");
    await askForCode();
    expect(screen.getByText("to book this court")).toBeOnTheScreen();
    await type("One-time code", "123456");
    await signedIn();
    screen.unmount();
    await waitFor(() => expect(action).toHaveBeenCalledWith(session.user));
    expect(abandoned).not.toHaveBeenCalled();
  });
});
