import { bookingsApi, plusHours } from "@futsal/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent } from "@testing-library/react-native";
import { syncClock } from "@/lib/clock";
import { privateKey, wipePrivateData } from "@/lib/device-store";
import { noAnswer, page, refusal, renderInApp, server, signInAs } from "@/testing";
import { aBooking, at, court, NOW, venue } from "@/testing/examples";
import { PurchaseNotices } from "../components/list/purchase-notices";
import { offerAt, purchaseOf } from "../orders";
import { buy, resumePurchases, usePurchases } from "../purchases";

const purchase = purchaseOf(
  offerAt(venue, { court_id: court.id, starts_at: at(19), hours: 1 }),
  "deposit",
);
const keysSent = () => server.callsTo(bookingsApi.create).map(({ key }) => key);

function failThenAnswer(...failures) {
  server.answer(bookingsApi.create, () => {
    if (failures.length > 0) throw failures.shift();
    return aBooking();
  });
}

async function restartWithUnanswered(sent_at) {
  usePurchases.setState({ unanswered: [{ ...purchase, key: "first", sent_at, inDoubt: false }] });
  renderInApp(<PurchaseNotices />);
  await act(resumePurchases);
}

beforeEach(() => {
  syncClock(NOW);
  signInAs();
});

test("a purchase's key is on the device before the request leaves", async () => {
  let stored;
  server.answer(bookingsApi.create, async () => {
    stored = await AsyncStorage.getItem(privateKey("purchases"));
    return aBooking();
  });
  await buy(purchase);
  expect(stored).toContain(keysSent()[0]);
  expect(usePurchases.getState().unanswered).toEqual([]);
});

test("a double tap sends one request", async () => {
  failThenAnswer();
  await Promise.all([buy(purchase), buy(purchase)]);
  expect(keysSent()).toHaveLength(1);
});

test("silence, a server fault and a rate limit are asked again under the same key", async () => {
  failThenAnswer(noAnswer(), refusal(500, "fault", "Sorry"), refusal(429, "too_fast", "Wait"));
  await expect(buy(purchase)).resolves.toMatchObject({ status: "confirmed" });
  expect(keysSent()).toEqual(Array(4).fill(keysSent()[0]));
});

test("a refusal is final, and the next try is a new request", async () => {
  failThenAnswer(refusal(409, "slot_taken", "Slot just taken"));
  await expect(buy(purchase)).rejects.toMatchObject({ code: "slot_taken" });
  await buy(purchase);
  expect(new Set(keysSent()).size).toBe(2);
});

test("signing out stops the asking", async () => {
  server.answer(bookingsApi.create, async () => {
    await wipePrivateData();
    throw noAnswer();
  });
  await expect(buy(purchase)).rejects.toMatchObject({ code: "unreachable" });
  expect(keysSent()).toHaveLength(1);
});

describe("after the app was killed in mid-payment", () => {
  test("a recent purchase is finished under its own key", async () => {
    failThenAnswer();
    await restartWithUnanswered(NOW);
    expect(await screen.findByText("Your booking: confirmed")).toBeOnTheScreen();
    expect(keysSent()).toEqual(["first"]);
  });

  test("an old purchase that had arrived is found without sending it", async () => {
    failThenAnswer();
    const sentAt = plusHours(NOW, -5);
    server.answer(bookingsApi.list, page([aBooking({ created_at: sentAt })]));
    server.answer(bookingsApi.get, aBooking());
    await restartWithUnanswered(sentAt);
    expect(await screen.findByText("Your booking: confirmed")).toBeOnTheScreen();
    expect(keysSent()).toEqual([]);
  });

  test("an old purchase that never arrived is dropped, with a notice until dismissed", async () => {
    failThenAnswer();
    const earlierOne = aBooking({ status: "cancelled", created_at: plusHours(NOW, -9) });
    server.answer(bookingsApi.list, page([earlierOne]));
    await restartWithUnanswered(plusHours(NOW, -5));
    expect(
      await screen.findAllByText(/never reached the server. You were not charged/),
    ).not.toEqual([]);
    expect(keysSent()).toEqual([]);

    await userEvent.press(screen.getByRole("button", { name: "Dismiss" }));
    expect(usePurchases.getState()).toEqual({ unanswered: [], refusals: [] });
  });
});
