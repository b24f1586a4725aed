import { chatApi } from "@futsal/core";
import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { aUser, memorySocket, page, renderInApp, server, setOnline, signInAs } from "@/testing";
import { InboxScreen, ThreadScreen, useLiveChat } from "..";

const conversation = {
  id: "talk",
  other_member: { id: "bikash", display_name: "Bikash", avatar_url: null },
  last_message_at: "2027-02-01T12:15:00.000Z",
  preview: "See you",
  unread_count: 0,
};

const message = (body, sender_id, minute = 15) => ({
  id: body,
  conversation_id: "talk",
  sender_id,
  body,
  sent_at: `2027-02-01T12:${minute}:00.000Z`,
  read_at: null,
});

const framesOf = (wanted) => memorySocket.sent.filter(({ type }) => type === wanted);
const box = () => screen.getByLabelText("Message");
const sendButton = () => screen.getByRole("button", { name: "Send" });

function Live({ children }) {
  useLiveChat();
  return children;
}

async function openThread(messages = []) {
  server.answer(chatApi.messages, page(messages));
  renderInApp(
    <Live>
      <ThreadScreen id="talk" />
    </Live>,
  );
  await screen.findByText(messages[0]?.body ?? "No messages yet");
}

async function write(text) {
  fireEvent.changeText(box(), text);
  await fireEventAsync.press(sendButton());
}

beforeEach(() => {
  signInAs();
  server.answer(chatApi.get, conversation);
});

test("messages written offline wait, then go once and in order", async () => {
  await openThread();
  setOnline(false);
  await write("One");
  await write("Two");
  expect(screen.getAllByText("Waiting")).toHaveLength(2);
  expect(framesOf("message.send")).toEqual([]);

  server.answer(chatApi.messages, () => new Promise(() => undefined));
  setOnline(true);
  await waitFor(() => expect(screen.getAllByText("Sent")).toHaveLength(2));
  expect(framesOf("message.send").map(({ data }) => data.body)).toEqual(["One", "Two"]);
});

test("a thread is in Nepal time, and marks go both ways", async () => {
  const me = aUser().id;
  const [later, seen, theirs] = [
    message("C", me, 17),
    message("B", me, 16),
    message("A", "bikash"),
  ];
  await openThread([later, seen, theirs]);
  expect(screen.getByText(/, 6:00 pm$/)).toBeOnTheScreen();
  expect(framesOf("message.read")).toMatchObject([{ data: { up_to: theirs.sent_at } }]);

  const mark = { reader_id: "bikash", up_to: seen.sent_at, read_at: later.sent_at };
  memorySocket.emit("message.read", { conversation_id: "talk", ...mark });
  expect(await screen.findAllByText("Read")).toHaveLength(1);
  expect(screen.getAllByText("Sent")).toHaveLength(1);
});

test("a slow reply does not undo a message that arrived meanwhile", async () => {
  const [old, arrived] = [message("Old", "bikash"), message("Arrived", "bikash", 16)];
  await openThread([old]);
  let answerLate;
  server.answer(chatApi.messages, () => new Promise((resolve) => (answerLate = resolve)));
  setOnline(false);
  setOnline(true);
  await waitFor(() => expect(answerLate).toBeDefined());

  server.answer(chatApi.messages, page([message("Fresh", "bikash", 17), arrived, old]));
  memorySocket.emit("message.new", arrived);
  await act(async () => answerLate(page([old])));
  await screen.findByText("Fresh");
  expect(screen.getAllByText("Arrived")).toHaveLength(1);
});

test("a message that is too long says so and stays in the box", async () => {
  await openThread();
  await write("😀".repeat(2001));
  expect(screen.getByText("Use at most 2000 characters")).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue("😀".repeat(2001));
  fireEvent.changeText(box(), "😀".repeat(2000));
  expect(sendButton()).toBeEnabled();
});

test("a former user's thread can be read but not written in", async () => {
  const other_member = { id: null, display_name: "Former user", avatar_url: null };
  server.answer(chatApi.get, { ...conversation, other_member });
  await openThread([message("Goodbye", null)]);
  expect(await screen.findByText("Former user")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("the inbox follows unread counts, and opens a thread", async () => {
  server.answer(chatApi.inbox, page([conversation]));
  renderInApp(
    <Live>
      <InboxScreen />
    </Live>,
  );
  await screen.findByText("See you");
  server.answer(chatApi.inbox, page([{ ...conversation, unread_count: 2 }]));
  memorySocket.emit("conversation.unread", { conversation_id: "talk", unread_count: 2 });
  fireEvent.press(await screen.findByRole("button", { name: "Bikash, 2 unread, See you" }));
  expect(router.navigate).toHaveBeenCalledWith("/chat/talk");
});
