import { z } from "zod";
import { MATCH_STATUSES, MAX_MATCH_SPOTS, MIN_MATCH_SPOTS, SKILLS } from "../rules/matches";
import { person } from "./auth";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { payment } from "./payments";

export const publicMatch = z.object({
  id: z.uuid(),
  booking_id: z.uuid(),
  host_id: z.uuid().nullable(),
  venue_id: z.uuid(),
  venue_name: z.string(),
  area: z.string(),
  starts_at: z.iso.datetime(),
  ends_at: z.iso.datetime(),
  slots_total: z.int(),
  host_spots: z.int().describe("Filled by the host and their own group"),
  spots_left: z.int().describe("Leaves out spots that are held while a share is paid"),
  share_npr: z.int(),
  skill: z.enum(SKILLS),
  status: z.enum(MATCH_STATUSES),
  my_spot: z.enum(["host", "joined", "held"]).nullable(),
});
export type PublicMatch = z.output<typeof publicMatch>;
export type MatchChange = Pick<PublicMatch, "id" | "status" | "spots_left">;

const matchWithPlayers = publicMatch.extend({
  venue_address: z.string(),
  court_name: z.string(),
  host: person.nullable().describe("Null for a former user"),
  players: z.array(person.nullable()).describe("Those who have paid a share, earliest first"),
  my_hold: z
    .object({ expires_at: z.iso.datetime(), payment: payment.describe("The latest attempt") })
    .nullable(),
});
export type MatchWithPlayers = z.output<typeof matchWithPlayers>;

export const newMatch = z
  .object({
    booking_id: field.id,
    slots_total: field.wholeNumber(MIN_MATCH_SPOTS, MAX_MATCH_SPOTS),
    host_spots: field.wholeNumber(1, MAX_MATCH_SPOTS - 1).default(1),
    skill: z.enum(SKILLS, "Choose casual or competitive"),
  })
  .refine((match) => match.host_spots < match.slots_total, {
    ...field.AS_RULE,
    path: ["host_spots"],
    error: "Leave at least one spot for others",
  });
export type NewMatch = z.output<typeof newMatch>;

const change = {
  method: "POST",
  access: "player",
  data: matchWithPlayers,
  idempotent: true,
} as const;

export const matchesApi = {
  create: endpoint({
    ...change,
    path: "/matches",
    summary: "Open your confirmed booking to other players",
    body: newMatch,
  }),
  list: endpoint({
    method: "GET",
    path: "/matches",
    summary: "List the open and full matches that have not begun, soonest first",
    access: "guest",
    pageOf: publicMatch,
  }),
  mine: endpoint({
    method: "GET",
    path: "/me/matches",
    summary: "List the matches that you host or have a spot in, latest first",
    access: "player",
    pageOf: publicMatch,
  }),
  get: endpoint({
    method: "GET",
    path: "/matches/:id",
    summary: "Read a match with its players",
    access: "guest",
    data: matchWithPlayers,
  }),
  join: endpoint({
    ...change,
    path: "/matches/:id/join",
    summary: "Hold a spot and pay its share. After a failed payment, call it again",
  }),
  leave: endpoint({
    ...change,
    path: "/matches/:id/leave",
    summary: "Give up your spot and get the share back, until 2 hours before the start",
  }),
};
