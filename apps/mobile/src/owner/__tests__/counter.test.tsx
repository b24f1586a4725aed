import { bookingsApi } from "@futsal/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { refresh } from "@/api";
import { noAnswer, renderInApp, server, signInAs } from "@/testing";
import { aBooking } from "@/testing/examples";
import { CounterScreen } from "..";

const booking = aBooking();

async function press(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  signInAs({ role: "owner" });
  server.answer(bookingsApi.get, booking);
  renderInApp(<CounterScreen id={booking.id} />);
});

test("cash whose reply was lost is retried as itself, and an equal later sum is new", async () => {
  server.answer(bookingsApi.pay, () => Promise.reject(noAnswer()));
  const keys = () => server.callsTo(bookingsApi.pay).map(({ key }) => key);
  async function save() {
    const before = keys().length;
    fireEvent.changeText(screen.getByLabelText("Cash collected"), "700");
    await press("Save payment");
    await waitFor(() => expect(keys()).toHaveLength(before + 1));
    await screen.findByText(/^Can't reach the server\. Check/);
  }

  await press("Record cash");
  await save();
  server.answer(bookingsApi.get, aBooking({ paid_npr: 1300 }));
  void refresh(bookingsApi.get);
  await screen.findByText("NPR 700 is due");
  await save();
  await press("Close");
  await press("Record cash");
  await save();
  expect(keys().map((key) => keys().indexOf(key))).toEqual([0, 0, 2]);
});

test("the owner can message whoever booked, about this venue", async () => {
  await press("Message player");
  expect(router.push).toHaveBeenCalledWith(
    `/chat/new?user_id=${booking.player_id}&venue_id=${booking.venue_id}`,
  );
});
