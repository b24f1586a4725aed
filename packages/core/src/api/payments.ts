import { z } from "zod";
import { endpoint } from "./endpoint";

export const payment = z.object({
  id: z.uuid(),
  booking_id: z.uuid(),
  match_id: z.uuid().nullable(),
  user_id: z.uuid().nullable(),
  amount_npr: z.int(),
  kind: z.enum(["deposit", "balance", "full", "share", "refund"]),
  method: z.enum(["online", "cash"]),
  status: z
    .enum(["initiated", "succeeded", "failed", "refunded"])
    .describe("An `initiated` refund is under way if online, and owed by the venue if cash"),
  provider_ref: z.string().nullable(),
  checkout_url: z.string().nullable().describe("The gateway's page to open, while `initiated`"),
  created_at: z.iso.datetime(),
});
export type Payment = z.output<typeof payment>;

const ledgerEntry = payment.extend({ venue_name: z.string(), starts_at: z.iso.datetime() });
export type LedgerEntry = z.output<typeof ledgerEntry>;

const ledgerTotals = z.object({
  paid_npr: z.int(),
  refunded_npr: z.int().describe("Includes what is under way or owed"),
  net_npr: z.int(),
  refunds_under_way_npr: z.int(),
  owed_by_venues_npr: z.int(),
});
export type LedgerTotals = z.output<typeof ledgerTotals>;

export const paymentsApi = {
  ledger: endpoint({
    method: "GET",
    path: "/me/payments",
    summary: "List your payments and refunds, newest first",
    access: "user",
    pageOf: ledgerEntry,
  }),
  totals: endpoint({
    method: "GET",
    path: "/me/payments/totals",
    summary: "Add up all of your payments and refunds",
    access: "user",
    data: ledgerTotals,
  }),
};
