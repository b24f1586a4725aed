import { z } from "zod";
import { lengthInHours, MAX_BLOCK_DAYS } from "../rules/slots";
import { endpoint } from "./endpoint";
import * as field from "./fields";

export const COURT_FORMATS = [5, 7] as const;
export type CourtFormat = (typeof COURT_FORMATS)[number];

export const SURFACES = ["artificial_turf", "wood", "rubber", "concrete"] as const;
export type Surface = (typeof SURFACES)[number];

export const court = z.object({
  id: z.uuid(),
  venue_id: z.uuid(),
  name: z.string(),
  format: z.literal(COURT_FORMATS),
  surface: z.enum(SURFACES),
  price_npr: z.int(),
  peak_price_npr: z.int().nullable(),
  peak_start: z.string().nullable(),
  peak_end: z.string().nullable(),
  active: z.boolean(),
});
export type Court = z.output<typeof court>;

const courtFields = z.object({
  name: field.line(40, "Enter the court's name"),
  format: z.literal(COURT_FORMATS, "Choose 5- or 7-a-side"),
  surface: z.enum(SURFACES).optional(),
  price_npr: field.rupees(),
  peak_price_npr: field.blankable(field.rupees()),
  peak_start: field.blankable(field.clockTime),
  peak_end: field.blankable(field.clockTime),
  active: z.boolean().optional(),
});

const PEAK_FIELDS = ["peak_price_npr", "peak_start", "peak_end"] as const;

export const newCourt = courtFields.superRefine((fields, context) => {
  const refuse = (name: string, message: string) =>
    context.addIssue({ ...field.AS_RULE, code: "custom", path: [name], message });
  const missing = PEAK_FIELDS.filter((name) => !fields[name]);
  if (missing.length === PEAK_FIELDS.length) return;
  for (const name of missing) refuse(name, "A peak needs its price, its start and its end");
  const { peak_start: start, peak_end: end } = fields;
  if (start && (start === end || (start === "24:00" && end === "00:00"))) {
    refuse("peak_end", "The peak cannot end when it starts");
  }
});
export type NewCourt = z.output<typeof newCourt>;

export const courtBlock = z.object({
  id: z.uuid(),
  court_id: z.uuid(),
  starts_at: z.iso.datetime(),
  ends_at: z.iso.datetime(),
  reason: z.string().nullable(),
});
export type CourtBlock = z.output<typeof courtBlock>;

export const newBlock = z
  .object({
    starts_at: field.hourStart,
    ends_at: field.hourStart,
    reason: field.blankable(field.line(200)),
  })
  .refine((block) => block.ends_at > block.starts_at, {
    ...field.AS_RULE,
    path: ["ends_at"],
    error: "The end must come after the start",
  })
  .refine((block) => !(lengthInHours(block) > MAX_BLOCK_DAYS * 24), {
    ...field.AS_RULE,
    path: ["ends_at"],
    error: "A block lasts a year at most",
  });
export type NewBlock = z.output<typeof newBlock>;

export const courtsApi = {
  create: endpoint({
    method: "POST",
    path: "/venues/:id/courts",
    summary: "Add a court to your venue",
    access: "owner",
    body: newCourt,
    data: court,
    idempotent: true,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/courts/:id",
    summary: "Change your court. Deactivating it gets `has_bookings` while it has future bookings",
    access: "owner",
    body: courtFields.partial(),
    data: court,
  }),
  block: endpoint({
    method: "POST",
    path: "/courts/:id/blocks",
    summary: "Take hours off sale",
    access: "owner",
    body: newBlock,
    data: courtBlock,
    idempotent: true,
  }),
  blocks: endpoint({
    method: "GET",
    path: "/courts/:id/blocks",
    summary: "List a court's blocks that have not ended, earliest first",
    access: "owner",
    pageOf: courtBlock,
  }),
  unblock: endpoint({
    method: "DELETE",
    path: "/blocks/:id",
    summary: "Put a block's hours back on sale",
    access: "owner",
  }),
};
