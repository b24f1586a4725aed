import { z } from "zod";
import { WEEKDAYS } from "../rules/time";
import { court } from "./courts";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { picture, uploadedImageUrl } from "./images";

export const AMENITIES = [
  "parking",
  "changing_room",
  "showers",
  "drinking_water",
  "cafe",
  "floodlights",
  "covered",
  "seating",
  "wifi",
  "first_aid",
  "equipment_rental",
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const MAX_VENUE_PHOTOS = 10;
const MAX_REFUND_HOURS = 31 * 24;

const refundPolicy = z.object({
  full_refund_hours: z.int(),
  partial_refund_hours: z.int(),
  partial_pct: z.int(),
});

export const refundPolicyInput = z
  .object({
    full_refund_hours: field.wholeNumber(0, MAX_REFUND_HOURS),
    partial_refund_hours: field.wholeNumber(0, MAX_REFUND_HOURS),
    partial_pct: field.percent,
  })
  .refine((policy) => policy.full_refund_hours >= policy.partial_refund_hours, {
    ...field.AS_RULE,
    path: ["full_refund_hours"],
    error: "A full refund needs at least as many hours' notice as a partial one",
  });

/** All that checkout needs to know of a venue. */
export const venueTerms = z.object({
  id: z.uuid(),
  name: z.string(),
  area: z.string(),
  deposit_pct: z.int(),
  allow_counter_payment: z.boolean(),
  refund_policy: refundPolicy,
});
export type VenueTerms = z.output<typeof venueTerms>;

/** Hours that were free when last seen. With the venue's terms, checkout opens from this alone. */
export const freeSlot = z.object({
  court_id: z.uuid(),
  court_name: z.string(),
  starts_at: z.iso.datetime(),
  hours: z.int(),
  price_npr: z.int().describe("For all of its hours"),
});
export type FreeSlot = z.output<typeof freeSlot>;

const openHours = <Time extends z.ZodType>(time: Time) =>
  z.partialRecord(z.enum(WEEKDAYS), z.tuple([time, time]));

export const venue = venueTerms.extend({
  owner_id: z.uuid(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  open_hours: openHours(z.string()),
  amenities: z.array(z.enum(AMENITIES)),
  photos: z.array(z.string()),
  pictures: z.array(picture).describe("The photos, with their sizes and placeholders"),
  active: z.boolean(),
  courts: z.array(court).describe("Inactive courts are shown to the owner only"),
});
export type Venue = z.output<typeof venue>;

const venueFields = z.object({
  name: field.line(80, "Enter the venue's name"),
  address: field.line(200, "Enter the address"),
  area: field.line(60, "Enter the area"),
  lat: field.latitude,
  lng: field.longitude,
  open_hours: openHours(field.clockTime),
  deposit_pct: field.percent,
  allow_counter_payment: z.boolean(),
  refund_policy: refundPolicyInput,
  amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).optional(),
  photos: z
    .array(uploadedImageUrl)
    .max(MAX_VENUE_PHOTOS, `Use at most ${MAX_VENUE_PHOTOS} photos`)
    .optional(),
  active: z.boolean().optional(),
});

export const newVenue = venueFields.refine(
  (terms) => terms.deposit_pct > 0 || terms.allow_counter_payment,
  {
    ...field.AS_RULE,
    path: ["deposit_pct"],
    error: "A deposit of 0% needs counter payment to be allowed",
  },
);
export type NewVenue = z.output<typeof newVenue>;

export const SLOT_STATES = ["free", "booked", "blocked"] as const;
export type SlotState = (typeof SLOT_STATES)[number];

export const slot = z.object({
  starts_at: z.iso.datetime(),
  state: z.enum(SLOT_STATES),
  price_npr: z.int(),
  peak: z.boolean(),
});
export type Slot = z.output<typeof slot>;

const dayGrid = z.object({
  date: z.iso.date(),
  courts: z.array(
    court.pick({ id: true, name: true, format: true }).extend({ slots: z.array(slot) }),
  ),
});
export type DayGrid = z.output<typeof dayGrid>;

const dayLoad = z.object({ date: z.iso.date(), free_slots: z.int(), total_slots: z.int() });
export type DayLoad = z.output<typeof dayLoad>;

export const venuesApi = {
  create: endpoint({
    method: "POST",
    path: "/venues",
    summary: "Register a venue",
    access: "owner",
    body: newVenue,
    data: venue,
    idempotent: true,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/venues/:id",
    summary: "Change your venue. Unlisting it gets `has_bookings` while it has future bookings",
    access: "owner",
    body: venueFields.partial(),
    data: venue,
  }),
  mine: endpoint({
    method: "GET",
    path: "/me/venues",
    summary: "List your venues, listed or not",
    access: "owner",
    pageOf: venue,
  }),
  get: endpoint({
    method: "GET",
    path: "/venues/:id",
    summary: "Read a venue with its courts",
    access: "guest",
    data: venue,
  }),
  slots: endpoint({
    method: "GET",
    path: "/venues/:id/slots",
    summary: "Read a day's grid of courts and hours, without those that have begun",
    access: "guest",
    query: z.object({ date: field.date }),
    data: dayGrid,
  }),
  days: endpoint({
    method: "GET",
    path: "/venues/:id/days",
    summary: "Tell how full each bookable day is, from last night while it still has hours",
    access: "guest",
    data: z.array(dayLoad),
  }),
};
