import { z } from "zod";
import { BOOKING_STATUSES, CANCEL_REASONS } from "../rules/booking-states";
import { PAY_CHOICES } from "../rules/price";
import { MAX_BOOKING_HOURS } from "../rules/slots";
import { ROLES } from "./auth";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { payment } from "./payments";
import { freeSlot, refundPolicyInput, venueTerms } from "./venues";

export const booking = z.object({
  id: z.uuid(),
  code: z.string().describe("The ticket's code, to read out at the counter"),
  venue_id: z.uuid(),
  venue_name: z.string(),
  venue_address: z.string(),
  court_id: z.uuid(),
  court_name: z.string(),
  player_id: z.uuid().nullable(),
  player_name: z.string().nullable(),
  walk_in_name: z.string().nullable(),
  walk_in_phone: z.string().nullable(),
  match_id: z.uuid().nullable(),
  starts_at: z.iso.datetime(),
  ends_at: z.iso.datetime(),
  price_npr: z.int(),
  deposit_pct: z.int(),
  deposit_npr: z.int(),
  paid_npr: z.int(),
  refund_npr: z.int().nullable(),
  shares_npr: z.int().describe("Paid by the players who joined its match"),
  refund_policy: venueTerms.shape.refund_policy,
  source: z.enum(["online", "offline"]),
  status: z.enum(BOOKING_STATUSES),
  expires_at: z.iso.datetime().nullable().describe("When an unpaid hold lapses"),
  cancelled_by: z.enum(ROLES).nullable(),
  cancel_reason: z.enum(CANCEL_REASONS).nullable(),
  created_at: z.iso.datetime(),
});
export type Booking = z.output<typeof booking>;

const timelineEntry = z.object({
  event: z.enum([...BOOKING_STATUSES, "moved"]),
  at: z.iso.datetime(),
});
export type TimelineEntry = z.output<typeof timelineEntry>;

const bookingDetail = booking.extend({
  payments: z.array(payment).describe("Oldest first, without the shares of its match"),
  timeline: z.array(timelineEntry),
  refund_if_cancelled_npr: z.int().nullable().describe("Null once you cannot cancel it"),
});
export type BookingDetail = z.output<typeof bookingDetail>;

const courtAndStart = z.object({ court_id: field.id, starts_at: field.hourStart });
const courtHours = courtAndStart.extend({
  hours: field.wholeNumber(1, MAX_BOOKING_HOURS).default(1),
});
const shownAmount = z.int().min(0).optional();

const newBooking = courtHours.extend({
  pay: z.enum(PAY_CHOICES),
  expected_price_npr: shownAmount,
  expected_deposit_npr: shownAmount,
  expected_refund_policy: refundPolicyInput.optional(),
});
export type NewBooking = z.output<typeof newBooking>;

export const newWalkIn = courtHours.extend({
  walk_in_name: field.line(60, "Enter the player's name"),
  walk_in_phone: field.blankable(field.phone),
  paid_npr: field.rupees(0),
});
export type NewWalkIn = z.output<typeof newWalkIn>;

const bookingMove = courtAndStart.extend({ expected_price_npr: shownAmount });
export type BookingMove = z.output<typeof bookingMove>;

const onlinePayment = z.object({
  method: z.literal("online").optional(),
  kind: z.enum(["deposit", "balance", "full"]),
  expected_amount_npr: shownAmount,
});
export type OnlinePayment = z.output<typeof onlinePayment>;

export const cashPayment = z.object({ method: z.literal("cash"), amount_npr: field.rupees() });

const change = { method: "POST", data: bookingDetail, idempotent: true } as const;

export const bookingsApi = {
  create: endpoint({
    ...change,
    path: "/bookings",
    summary: "Book hours and pay. Gets `slot_taken`, or `terms_changed` if an expected term is off",
    access: "player",
    body: newBooking,
  }),
  enterWalkIn: endpoint({
    ...change,
    path: "/bookings/offline",
    summary: "Record a booking taken at the counter or by phone",
    access: "owner",
    body: newWalkIn,
  }),
  list: endpoint({
    method: "GET",
    path: "/bookings",
    summary: "List your bookings, or those of your venues: upcoming soonest first, others latest",
    access: "user",
    query: z.object({
      when: z.enum(["upcoming", "past"]).optional(),
      status: z.enum(BOOKING_STATUSES).optional(),
      venue_id: field.id.optional(),
      court_id: field.id.optional(),
    }),
    pageOf: booking,
  }),
  usual: endpoint({
    method: "GET",
    path: "/me/usual-slot",
    summary: "Find the next free turn of the weekly hour that you book most, if there is one",
    access: "player",
    data: z.object({ venue: venueTerms, slot: freeSlot }).nullable(),
  }),
  get: endpoint({
    method: "GET",
    path: "/bookings/:id",
    summary: "Read a booking as its player or its venue's owner",
    access: "user",
    data: bookingDetail,
  }),
  pay: endpoint({
    ...change,
    path: "/bookings/:id/payments",
    summary: "Pay in the app as the player, or record cash as the owner",
    access: "user",
    body: z.discriminatedUnion("method", [onlinePayment, cashPayment]),
  }),
  cancel: endpoint({
    ...change,
    path: "/bookings/:id/cancel",
    summary: "Cancel and refund. Gets `terms_changed` if the expected refund is off",
    access: "user",
    body: z.object({ expected_refund_npr: shownAmount }),
  }),
  move: endpoint({
    ...change,
    path: "/bookings/:id/move",
    summary: "Move a confirmed booking to other hours at the same venue",
    access: "player",
    body: bookingMove,
  }),
  confirm: endpoint({
    ...change,
    path: "/bookings/:id/confirm",
    summary: "Confirm a counter booking",
    access: "owner",
  }),
  markNoShow: endpoint({
    ...change,
    path: "/bookings/:id/no-show",
    summary: "Mark a no-show, within 24 hours of the end",
    access: "owner",
  }),
  markCashReturned: endpoint({
    ...change,
    path: "/bookings/:id/cash-returned",
    summary: "Record that the cash owed to the player was handed back",
    access: "owner",
  }),
};
