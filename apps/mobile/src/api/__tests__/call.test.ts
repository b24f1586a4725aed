import { authApi, bookingsApi, SERVER_TIME_HEADER, serverApi } from "@futsal/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";
import { serverNow } from "@/lib/clock";
import { connectionNow } from "@/lib/connection";
import { noAnswer, refusal, server, signInAs } from "@/testing";
import { answerInMemory } from "@/testing/server";
import { bearer, call, callOnce } from "..";
import { http } from "../call";

const failWith = (endpoint, error) => server.answer(endpoint, () => Promise.reject(error));

afterEach(() => {
  http.defaults.adapter = answerInMemory;
});

test("a refusal carries the server's code and fields", async () => {
  failWith(authApi.me, refusal(422, "too_long", "Too long", { name: "Shorten it" }));
  await expect(call(authApi.me)).rejects.toMatchObject({
    refused: true,
    code: "too_long",
    fields: { name: "Shorten it" },
  });
  expect(connectionNow()).toBe("online");
});

test.each([
  ["a timeout", () => Promise.reject(new AxiosError("", AxiosError.ETIMEDOUT))],
  ["a proxy's error page", async () => ({ status: 502, data: "<h1>Bad Gateway</h1>" })],
  ["a Wi-Fi portal", async () => ({ status: 200, data: "<form>" })],
  ["a Wi-Fi portal's 401", async () => ({ status: 401, data: "<form>" })],
])("%s leaves the outcome unknown, and the user signed in", async (_, adapter) => {
  const user = signInAs();
  http.defaults.adapter = adapter;
  await expect(call(authApi.me)).rejects.toMatchObject({ refused: false });
  expect(connectionNow()).toBe("unreachable");
  expect(bearer.getState().token).toBe(user.id);
});

test("only a 401 to the current token signs out", async () => {
  signInAs({ id: "earlier" });
  failWith(authApi.me, refusal(401, "not_signed_in", "Sign in"));
  failWith(bookingsApi.list, refusal(403, "wrong_role", "Not for you"));
  const late = call(authApi.me);
  signInAs({ id: "current" });
  await Promise.allSettled([late, call(bookingsApi.list)]);
  expect(bearer.getState().token).toBe("current");

  await expect(call(authApi.me)).rejects.toThrow();
  expect(bearer.getState().token).toBeNull();
});

test("the app takes its time from the server's replies", async () => {
  const headers = { [SERVER_TIME_HEADER]: "2021-05-05T10:00:00.000Z" };
  http.defaults.adapter = async () => ({ status: 200, data: { data: null }, headers });
  await call(serverApi.health);
  expect(serverNow()).toMatch(/^2021-05-05T10/);
});

describe("a request that must happen once", () => {
  const cancel = (id = "1") => callOnce(bookingsApi.cancel, { params: { id } });
  const keysSent = () => server.callsTo(bookingsApi.cancel).map(({ key }) => key);

  test("has its key on the device before it is sent", async () => {
    server.answer(bookingsApi.cancel, () => AsyncStorage.getItem("futsal.private.request-keys"));
    expect(await cancel()).toContain(keysSent()[0]);
  });

  test("keeps its key until the server has answered, and shares it with no other", async () => {
    for (const error of [noAnswer(), refusal(500, "internal", "Oops")]) {
      failWith(bookingsApi.cancel, error);
      await expect(cancel()).rejects.toThrow();
    }
    server.answer(bookingsApi.cancel, {});
    for (const id of ["2", "1", "1"]) await cancel(id);
    const keys = keysSent();
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 0, 4]);
  });

  test("is sent once for a double tap", async () => {
    server.answer(bookingsApi.cancel, { id: "1" });
    expect(await Promise.all([cancel(), cancel()])).toEqual([{ id: "1" }, { id: "1" }]);
    expect(keysSent()).toHaveLength(1);
  });
});
