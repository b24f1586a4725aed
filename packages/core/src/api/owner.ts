import { z } from "zod";
import { booking } from "./bookings";
import { court, courtBlock } from "./courts";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { slot } from "./venues";

export const MAX_DASHBOARD_TASKS = 50;

const scheduledBooking = booking
  .pick({ id: true, court_name: true, starts_at: true, ends_at: true, status: true })
  .extend({
    name: z.string().nullable().describe("The player's or the walk-in's; null for a former user"),
    due_npr: z.int(),
  });
export type ScheduledBooking = z.output<typeof scheduledBooking>;

const scheduleSlot = slot.pick({ starts_at: true, price_npr: true }).extend({
  booking: scheduledBooking.nullable(),
  block: courtBlock.pick({ reason: true }).nullable(),
});
export type ScheduleSlot = z.output<typeof scheduleSlot>;

const courtSchedule = court.pick({ id: true, name: true, format: true }).extend({
  slots: z.array(scheduleSlot).describe("Every open hour, and any other that is booked"),
});
export type CourtSchedule = z.output<typeof courtSchedule>;

const takings = z.object({
  date: z.iso.date().describe("The date asked for, or today if that is still ahead"),
  online_npr: z.int(),
  cash_npr: z.int(),
});
export type Takings = z.output<typeof takings>;

const dashboard = z.object({
  date: z.iso.date(),
  courts: z.array(courtSchedule),
  takings: takings.describe("What came in on a Nepal date, less what went back on it"),
  pending: z
    .array(scheduledBooking)
    .describe(`The next ${MAX_DASHBOARD_TASKS} counter bookings to confirm, on any date`),
  cash_owed: z
    .array(scheduledBooking.extend({ owed_npr: z.int() }))
    .describe(`The first ${MAX_DASHBOARD_TASKS} bookings with cash to hand back, on any date`),
});
export type Dashboard = z.output<typeof dashboard>;

export const ownerApi = {
  dashboard: endpoint({
    method: "GET",
    path: "/venues/:id/dashboard",
    summary:
      "Read a day at your venue: who booked, what is due, the takings and what waits for you",
    access: "owner",
    query: z.object({ date: field.date }),
    data: dashboard,
  }),
};
