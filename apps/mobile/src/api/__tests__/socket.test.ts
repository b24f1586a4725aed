import { SIGNED_OUT_CLOSE_CODE } from "@futsal/core";
import { AppState } from "react-native";
import { memorySocket, setOnline, signInAs } from "@/testing";
import { bearer, socket } from "..";

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
let user;

function moveAppTo(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(async () => {
  jest.useFakeTimers();
  memorySocket.reset();
  user = signInAs();
  await pass(0);
});

test("the handshake offers the token as a subprotocol", () => {
  expect(memorySocket.handshakes).toEqual([["bearer", user.id]]);
});

test("a topic is watched while anyone wants it, and again after reconnecting", async () => {
  const [first, second] = [socket.watch("feed"), socket.watch("feed")];
  first();
  memorySocket.drop();
  await pass(1);
  second();
  expect(memorySocket.sent.map(({ type }) => type)).toEqual(["watch", "watch", "unwatch"]);
});

test("a link that answers pings is kept, and a silent one is replaced", async () => {
  await pass(125);
  expect(memorySocket.handshakes).toHaveLength(1);
  memorySocket.acknowledges = false;
  await pass(31);
  expect(memorySocket.handshakes).toHaveLength(2);
});

test("repeated failures wait longer, but a returning network is tried at once", async () => {
  for (const longestWait of [1, 2, 4, 8]) {
    memorySocket.drop();
    await pass(longestWait);
  }
  memorySocket.drop();
  await pass(7);
  expect(memorySocket.handshakes).toHaveLength(5);
  setOnline(false);
  setOnline(true);
  expect(memorySocket.handshakes).toHaveLength(6);
});

test("the socket is closed in the background", async () => {
  moveAppTo("background");
  await pass(60);
  expect(socket.send("ping", {})).toBe(false);
  moveAppTo("active");
  await pass(0);
  expect(socket.send("ping", {})).toBe(true);
});

test("the server can end the session over the socket", () => {
  memorySocket.drop(SIGNED_OUT_CLOSE_CODE);
  expect(bearer.getState().token).toBeNull();
});
