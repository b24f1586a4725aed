import { bookingsApi, matchesApi, plusHours, plusMinutes, serverApi } from "@futsal/core";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { serverNow } from "@/lib/clock";
import {
  memorySocket,
  noAnswer,
  page,
  refusal,
  renderInApp,
  server,
  setOnline,
  signInAs,
} from "@/testing";
import { MatchListScreen, NewMatchScreen, PublicMatchScreen } from "..";

const ID = "00000000-0000-4000-8000-0000000000a1";
const BOOKING_ID = "00000000-0000-4000-8000-0000000000b1";
const HOST = { id: "host", display_name: "Hari Host", avatar_url: null };

const aMatch = (differences = {}) => ({
  id: ID,
  booking_id: BOOKING_ID,
  venue_name: "Himal Arena",
  venue_address: "Shankhamul Road",
  area: "New Baneshwor",
  court_name: "Court A",
  starts_at: plusHours(serverNow(), 30),
  ends_at: plusHours(serverNow(), 31),
  slots_total: 10,
  host_spots: 7,
  spots_left: 3,
  share_npr: 200,
  skill: "casual",
  status: "open",
  my_spot: null,
  my_hold: null,
  host: HOST,
  players: [],
  ...differences,
});

async function press(name) {
  const found = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(found));
}

const button = (name) => screen.queryByRole("button", { name });

async function showMatch(match, props = {}) {
  server.answer(matchesApi.get, match);
  renderInApp(<PublicMatchScreen id={ID} {...props} />);
  await screen.findByText("Share per player");
}

describe("the list", () => {
  beforeEach(() => server.answer(matchesApi.list, page([aMatch()])));

  test("follows a match as it fills, without asking the server again", async () => {
    renderInApp(<MatchListScreen />);
    await screen.findByText("3 spots left");
    expect(button("Join")).toBeOnTheScreen();
    const asked = server.callsTo(matchesApi.list).length;

    await act(async () =>
      memorySocket.emit("match.changed", { id: ID, status: "full", spots_left: 0 }),
    );

    await screen.findByText("Full");
    expect(button("Join")).toBeNull();
    expect(server.callsTo(matchesApi.list)).toHaveLength(asked);
  });

  test("sends a guest who taps Join to sign in", async () => {
    renderInApp(<MatchListScreen />);
    await press("Join");
    expect(router.navigate).toHaveBeenCalledWith("/sign-in");
  });
});

describe("a match", () => {
  beforeEach(() => void signInAs());

  test("is joined under the same key when the first reply is lost", async () => {
    server.answer(matchesApi.join, () => Promise.reject(noAnswer()));
    await showMatch(aMatch(), { wantsToJoin: true });
    await press("Confirm");
    await screen.findByText(/may have gone through/);

    const joined = aMatch({ my_spot: "joined" });
    server.answer(matchesApi.join, () => {
      server.answer(matchesApi.get, joined);
      return joined;
    });
    await press("Confirm");

    await screen.findByText(/You're in/);
    const [first, second] = server.callsTo(matchesApi.join);
    expect(first.key).toEqual(expect.any(String));
    expect(second.key).toBe(first.key);
  });

  test("cannot be paid for offline", async () => {
    await showMatch(aMatch(), { wantsToJoin: true });
    await setOnline(false);
    expect(button("Confirm")).toBeDisabled();
  });

  test("offers no Join on a server with no in-app payment", async () => {
    server.answer(serverApi.info, { in_app_payment: "none" });
    await showMatch(aMatch());
    await screen.findByText(/needs in-app payment/);
    expect(button(/^Join/)).toBeNull();
  });

  test("offers no Join to an owner", async () => {
    signInAs({ role: "owner" });
    await showMatch(aMatch(), { wantsToJoin: true });
    expect(button(/^Join|Confirm/)).toBeNull();
  });

  test.each([
    [1, "Open the payment page", "Try again"],
    [4, "Try again", "Open the payment page"],
  ])("with a share unanswered for %i min offers %s", async (minutes, offered, withheld) => {
    const created_at = plusMinutes(serverNow(), -minutes);
    const payment = { status: "initiated", checkout_url: "https://pay.example/1", created_at };
    await showMatch(
      aMatch({ my_spot: "held", my_hold: { expires_at: plusMinutes(created_at, 15), payment } }),
    );
    expect(button(offered)).toBeOnTheScreen();
    expect(button(withheld)).toBeNull();
  });

  test("says why it can no longer be left in its last two hours", async () => {
    await showMatch(aMatch({ my_spot: "joined", starts_at: plusMinutes(serverNow(), 119) }));
    expect(screen.getByText(/too late to leave/)).toBeOnTheScreen();
    expect(button("Leave")).toBeNull();
  });

  test("lets one message its players, but not a former user", async () => {
    await showMatch(aMatch({ players: [null] }));
    expect(screen.getByText("Former user")).toBeOnTheScreen();
    await press(/^Message/);
    expect(router.push).toHaveBeenCalledWith("/chat/new?user_id=host");
  });
});

test("the form keeps a spot for others, and keeps the choices when it is refused", async () => {
  signInAs();
  server.answer(bookingsApi.get, aMatch({ id: BOOKING_ID, price_npr: 2000 }));
  server.answer(matchesApi.create, () =>
    Promise.reject(refusal(422, "has_match", "This booking already has a match")),
  );
  renderInApp(<NewMatchScreen bookingId={BOOKING_ID} />);

  for (let group = 1; group < 9; group++) await press(/^Increase Your group/);
  await press(/^Decrease Players/);
  await press("Publish match");

  await screen.findByText("This booking already has a match");
  expect(screen.getByText("NPR 223")).toBeOnTheScreen();
  expect(server.callsTo(matchesApi.create)[0].body).toEqual({
    booking_id: BOOKING_ID,
    slots_total: 9,
    host_spots: 8,
    skill: "casual",
  });
});
