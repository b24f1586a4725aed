import { afterEach, beforeEach, jest } from "@jest/globals";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { Animated } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { bearer, queryClient, socket } from "@/api";
import { http } from "@/api/call";
import { setServerAnswers } from "@/lib/connection";
import { wipePrivateData } from "@/lib/device-store";
import { memorySocket, MemoryWebSocket } from "./memory-socket";
import { setConnected } from "./network";
import { answerInMemory, server } from "./server";

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
http.defaults.adapter = answerInMemory;
Object.assign(globalThis, { WebSocket: MemoryWebSocket });

queryClient.setQueryDefaults([], { retry: false });
notifyManager.setNotifyFunction((notify) => void act(notify));
// The cache's timers run for weeks, and would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => (delay < 60_000 ? Number(setTimeout(run, delay)) : 0),
  clearTimeout: (id) => clearTimeout(id),
  setInterval: (run, delay) => Number(setInterval(run, delay)),
  clearInterval: (id) => clearInterval(id),
});

// A toast would go on sliding, and updating React, after the step that showed it.
jest.spyOn(Animated, "spring").mockReturnValue({ start() {}, stop() {}, reset() {} });

let stopSocket: () => void;

beforeEach(() => {
  jest.clearAllMocks();
  server.reset();
  memorySocket.reset();
  stopSocket = socket.start();
});

afterEach(async () => {
  cleanup();
  stopSocket();
  jest.useRealTimers();
  await wipePrivateData();
  bearer.setState({ token: null });
  queryClient.clear();
  setConnected(true);
  setServerAnswers(true);
});
