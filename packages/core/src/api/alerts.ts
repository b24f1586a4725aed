import { z } from "zod";
import { endpoint } from "./endpoint";
import * as field from "./fields";

const slotAlert = z.object({ id: z.uuid(), venue_id: z.uuid(), starts_at: z.iso.datetime() });
export type SlotAlert = z.output<typeof slotAlert>;

export const alertsApi = {
  create: endpoint({
    method: "POST",
    path: "/venues/:id/alerts",
    summary: "Ask to be told, once, if any court of a venue frees up at this hour",
    access: "player",
    body: z.object({ starts_at: field.hourStart }),
    data: slotAlert,
    idempotent: true,
  }),
  list: endpoint({
    method: "GET",
    path: "/venues/:id/alerts",
    summary: "List the hours that you are waiting for at a venue",
    access: "player",
    data: z.array(slotAlert),
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/alerts/:id",
    summary: "Stop waiting for an hour",
    access: "player",
  }),
};
