import { bookingsApi, courtsApi, instantAt, searchApi, venuesApi, WEEKDAYS } from "@futsal/core";
import { usePreventRemove } from "@react-navigation/native";
import { fireEventAsync, screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { syncClock } from "@/lib/clock";
import { noAnswer, page, refusal, renderInApp, server, signInAs } from "@/testing";
import { CourtEditorScreen, EditVenueScreen, NewVenueScreen } from "..";

jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useNavigation: jest.fn(),
  usePreventRemove: jest.fn(),
}));

const COURT = {
  id: "court-a",
  venue_id: "himal",
  name: "Court A",
  format: 5,
  surface: "wood",
  price_npr: 2000,
  peak_price_npr: null,
  peak_start: null,
  peak_end: null,
  active: true,
};

const VENUE = {
  id: "himal",
  owner_id: "ramesh",
  name: "Himal Arena",
  address: "Shankhamul Road",
  area: "Baneshwor",
  lat: 27.69,
  lng: 85.33,
  open_hours: Object.fromEntries(WEEKDAYS.map((day) => [day, ["18:00", "02:00"]])),
  deposit_pct: 30,
  allow_counter_payment: true,
  refund_policy: { full_refund_hours: 24, partial_refund_hours: 6, partial_pct: 50 },
  amenities: ["parking"],
  photos: [],
  pictures: [],
  active: true,
  courts: [COURT],
};

const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const turnOff = async (label) =>
  fireEventAsync(await screen.findByLabelText(label), "valueChange", false);
const bodiesSentTo = (endpoint) => server.callsTo(endpoint).map(({ body }) => body);
const hasLeft = () => waitFor(() => expect(router.back).toHaveBeenCalled());

beforeEach(() => {
  syncClock(instantAt("2027-02-01", 19.5));
  signInAs({ id: "ramesh", role: "owner" });
  server.answer(venuesApi.get, VENUE);
  server.answer(courtsApi.blocks, page([]));
});

describe("the venue editor", () => {
  test("names what is missing, then saves with the pin of a suggested area", async () => {
    server.answer(searchApi.suggestions, {
      areas: [{ name: "Balaju", lat: 27.73, lng: 85.3 }],
      venues: [],
    });
    server.answer(venuesApi.create, VENUE);
    renderInApp(<NewVenueScreen />);

    await fill("Venue name", " ढुकु  फुटसल ");
    await press("Save");
    expect(await screen.findByText("Enter the address")).toBeOnTheScreen();
    expect(screen.getByText("Place the pin on the map")).toBeOnTheScreen();

    await fill("Address", "Balaju Chowk");
    await press("Balaju");
    await press("Save");

    await waitFor(() => expect(router.replace).toHaveBeenCalledWith("/manage/himal"));
    expect(bodiesSentTo(venuesApi.create)).toMatchObject([
      { name: "ढुकु फुटसल", address: "Balaju Chowk", area: "Balaju", lat: 27.73, lng: 85.3 },
    ]);
  });

  test("closes one weekday and gives another its own hours", async () => {
    server.answer(venuesApi.update, VENUE);
    renderInApp(<EditVenueScreen venueId="himal" />);

    await turnOff("Same hours every day");
    await turnOff("Tuesday");
    await fill("Opens on Saturday", "6");
    await press("Save");
    expect(await screen.findByText("Enter a time, such as 18:00 or 6 pm")).toBeOnTheScreen();
    await fill("Opens on Saturday", "6 am");
    await press("Save");

    await hasLeft();
    const { tue, ...otherDays } = VENUE.open_hours;
    expect(bodiesSentTo(venuesApi.update)[0].open_hours).toEqual({
      ...otherDays,
      sat: ["06:00", "02:00"],
    });
  });

  test("previews the refund text, and refuses no deposit without counter payment", async () => {
    renderInApp(<EditVenueScreen venueId="himal" />);

    await fill("Hours' notice for a full refund", "४८");
    expect(screen.getByText(/^Cancel more than 48 hours before the start/)).toBeOnTheScreen();

    await fill("Deposit (% of the price)", "0%");
    await turnOff("Allow paying at the counter");
    await press("Save");
    expect(await screen.findByText(/needs counter payment/)).toBeOnTheScreen();
  });

  test("is closed to another owner", async () => {
    signInAs({ id: "rival", role: "owner" });
    renderInApp(<EditVenueScreen venueId="himal" />);
    expect(await screen.findByText("Only its owner can change a venue.")).toBeOnTheScreen();
  });
});

describe("the court editor", () => {
  test.each(["1,500", "Rs 1500", "१५००"])("reads a price of %s as 1500", async (typed) => {
    server.answer(courtsApi.create, COURT);
    renderInApp(<CourtEditorScreen venueId="himal" />);

    await fill("Court name", "Court B");
    await fill("Price per hour", typed);
    await press("7-a-side", "radio");
    await press("Save");

    await hasLeft();
    expect(bodiesSentTo(courtsApi.create)).toMatchObject([
      { format: 7, price_npr: 1500, peak_price_npr: null },
    ]);
  });

  test("keeps and guards what was typed when a save gets no answer, and retries under one key", async () => {
    server.answer(courtsApi.create, () => Promise.reject(noAnswer()));
    renderInApp(<CourtEditorScreen venueId="himal" />);
    await fill("Court name", "Court B");
    await fill("Price per hour", "1500");
    await press("Save");
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(usePreventRemove.mock.lastCall[0]).toBe(true);

    server.answer(courtsApi.create, COURT);
    await press("Save");

    await hasLeft();
    const [first, second] = server.callsTo(courtsApi.create);
    expect(second).toEqual(first);
    expect(usePreventRemove.mock.lastCall[0]).toBe(false);
  });

  test("blocks today from the running hour to closing, past midnight", async () => {
    server.answer(courtsApi.block, ({ body }) => {
      server.answer(courtsApi.blocks, page([{ ...body, id: "block" }]));
    });
    renderInApp(<CourtEditorScreen venueId="himal" courtId="court-a" />);

    await press("Block hours or dates");
    await press("Whole dates", "tab");
    await fill("Reason (optional)", "Flooded");
    await press("Block");

    expect(await screen.findByText("Mon 1 Feb, 7 pm – 2 am")).toBeOnTheScreen();
    expect(bodiesSentTo(courtsApi.block)).toEqual([
      {
        starts_at: instantAt("2027-02-01", 19),
        ends_at: instantAt("2027-02-02", 2),
        reason: "Flooded",
      },
    ]);
  });

  test("deactivates a court only after the owner agrees to refund what is in the way", async () => {
    const period = { starts_at: instantAt("2027-02-03", 19), ends_at: instantAt("2027-02-03", 20) };
    server.answer(
      bookingsApi.list,
      page([
        {
          id: "game",
          ...period,
          player_name: "Sita Rai",
          paid_npr: 600,
          refund_npr: null,
          shares_npr: 0,
        },
      ]),
    );
    server.answer(courtsApi.update, () =>
      Promise.reject(refusal(422, "has_bookings", "Cancel 1 future booking first")),
    );
    server.answer(bookingsApi.cancel, () => server.answer(courtsApi.update, COURT));
    renderInApp(<CourtEditorScreen venueId="himal" courtId="court-a" />);

    await turnOff("Active");
    await press("Save");
    expect(await screen.findByText("Sita Rai")).toBeOnTheScreen();
    expect(bodiesSentTo(bookingsApi.cancel)).toEqual([]);
    await press("Cancel 1 booking and save");

    await hasLeft();
    expect(bodiesSentTo(bookingsApi.cancel)).toEqual([{ expected_refund_npr: 600 }]);
    expect(bodiesSentTo(courtsApi.update).map(({ active }) => active)).toEqual([false, false]);
  });
});
