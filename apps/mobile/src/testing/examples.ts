import {
  type BookingDetail,
  type DayGrid,
  instantAt,
  type Payment,
  periodOf,
  type Venue,
  WEEKDAYS,
} from "@futsal/core";

export const NOW = instantAt("2027-02-01", 8);
export const DATE = "2027-02-06";
export const at = (hour: number) => instantAt(DATE, hour);

const id = (n: number) => `00000000-0000-4000-8000-00000000000${n}`;
const refund_policy = { full_refund_hours: 24, partial_refund_hours: 6, partial_pct: 50 };

export const court: Venue["courts"][number] = {
  id: id(3),
  venue_id: id(2),
  name: "Court A",
  format: 5,
  surface: "artificial_turf",
  price_npr: 2000,
  peak_price_npr: null,
  peak_start: null,
  peak_end: null,
  active: true,
};

export const venue: Venue = {
  id: id(2),
  owner_id: id(9),
  name: "Himal Arena",
  area: "Baneshwor",
  address: "Shankhamul Road, Kathmandu",
  lat: 27.7,
  lng: 85.3,
  open_hours: Object.fromEntries(WEEKDAYS.map((day) => [day, ["06:00", "22:00"]])),
  deposit_pct: 30,
  allow_counter_payment: true,
  refund_policy,
  amenities: [],
  photos: [],
  pictures: [],
  active: true,
  courts: [court],
};

const STATES = { ".": "free", x: "booked", "#": "blocked" } as const;

/** A string for each court, with a sign for each hour from 17:00: `.` free, `x` booked, `#` blocked. */
export const gridOf = (...courts: string[]): DayGrid => ({
  date: DATE,
  courts: courts.map((signs, place) => ({
    id: id(3 + place),
    name: `Court ${"ABC"[place]}`,
    format: 5,
    slots: [...signs].map((sign, hour) => ({
      starts_at: at(17 + hour),
      state: STATES[sign as keyof typeof STATES],
      price_npr: 2000,
      peak: false,
    })),
  })),
});

export const aPayment = (differences: Partial<Payment> = {}): Payment => ({
  id: id(8),
  booking_id: id(7),
  match_id: null,
  user_id: id(1),
  amount_npr: 600,
  kind: "deposit",
  method: "online",
  status: "succeeded",
  provider_ref: null,
  checkout_url: null,
  created_at: NOW,
  ...differences,
});

export const aBooking = (differences: Partial<BookingDetail> = {}): BookingDetail => ({
  id: id(7),
  code: "UTR7HD",
  venue_id: venue.id,
  venue_name: venue.name,
  venue_address: venue.address,
  court_id: court.id,
  court_name: court.name,
  player_id: id(1),
  player_name: "Asha Gurung",
  walk_in_name: null,
  walk_in_phone: null,
  match_id: null,
  ...periodOf(at(19), 1),
  price_npr: 2000,
  deposit_pct: 30,
  deposit_npr: 600,
  paid_npr: 600,
  refund_npr: null,
  shares_npr: 0,
  refund_policy,
  source: "online",
  status: "confirmed",
  expires_at: null,
  cancelled_by: null,
  cancel_reason: null,
  created_at: NOW,
  payments: [aPayment()],
  timeline: [{ event: "confirmed", at: NOW }],
  refund_if_cancelled_npr: 600,
  ...differences,
});
