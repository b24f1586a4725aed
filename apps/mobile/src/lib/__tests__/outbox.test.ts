import AsyncStorage from "@react-native-async-storage/async-storage";
import { unanswered } from "@/api";
import { refusal, setOnline, signInAs } from "@/testing";
import { privateKey, wipePrivateData } from "../device-store";
import { createOutbox } from "../outbox";

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** `errors` are thrown by the first sends, one each. */
async function outboxHolding(name, ids, errors = []) {
  const tried = [];
  const outbox = createOutbox(name, async ({ id }) => {
    tried.push(id);
    if (errors.length > 0) throw errors.shift();
  });
  await Promise.all(ids.map((id) => outbox.add({ id })));
  return { ...outbox, tried, entries: () => outbox.store.getState().entries };
}

beforeEach(async () => {
  jest.useFakeTimers();
  signInAs();
  await pass(0);
});

test("items written offline are kept on the device, and go in order after a restart", async () => {
  setOnline(false);
  const before = await outboxHolding("before", ["a", "b"]);
  const saved = await AsyncStorage.getItem(privateKey("outbox.before"));
  await AsyncStorage.setItem(privateKey("outbox.after"), saved);
  const after = await outboxHolding("after", ["c"]);
  await pass(60);
  expect([...before.tried, ...after.tried]).toEqual([]);

  setOnline(true);
  await pass(0);
  expect(after.tried).toEqual(["a", "b", "c"]);
  expect(after.entries()).toEqual([]);
});

test("an unanswered or hurried item is tried again, and nothing overtakes it", async () => {
  const errors = [unanswered("timeout"), refusal(429, "too_fast", "Wait")];
  const outbox = await outboxHolding("patient", ["a", "b"], errors);
  await pass(3);
  expect(outbox.tried).toEqual(["a", "a", "a", "b"]);
});

test("a refused item waits for the user to retry or discard it, and the rest go on", async () => {
  const no = refusal(422, "no", "Not allowed");
  const outbox = await outboxHolding("refused", ["a", "b", "c"], [no, no]);
  await pass(60);
  expect(outbox.entries().map(({ failure }) => failure)).toEqual(["Not allowed", "Not allowed"]);

  await outbox.discard("a");
  await outbox.retry("b");
  await pass(0);
  expect(outbox.tried).toEqual(["a", "b", "c", "b"]);
  expect(outbox.entries()).toEqual([]);
});

test("what one user left unsent is never sent as the next", async () => {
  setOnline(false);
  const outbox = await outboxHolding("private", ["a"]);
  await wipePrivateData();
  signInAs({ id: "next" });
  setOnline(true);
  await pass(60);
  expect(outbox.tried).toEqual([]);
});
