import { z } from "zod";
import { CHANNELS } from "../text/contact";
import { ROLES } from "./auth";
import { endpoint } from "./endpoint";

/** On every reply, so that deadlines follow the server's clock and not the phone's. */
export const SERVER_TIME_HEADER = "x-server-time";

const serverInfo = z.object({
  mode: z.enum(["demo", "live"]),
  sign_in_channels: z.array(z.enum(CHANNELS)),
  in_app_payment: z.enum(["real", "test", "none"]),
  sample_accounts: z.array(
    z.object({ role: z.enum(ROLES), display_name: z.string(), contact: z.string() }),
  ),
});
export type ServerInfo = z.output<typeof serverInfo>;

export const serverApi = {
  health: endpoint({
    method: "GET",
    path: "/health",
    summary: "Answer once the database does",
    access: "guest",
    data: z.object({ mode: serverInfo.shape.mode }),
  }),
  info: endpoint({
    method: "GET",
    path: "/server",
    summary: "Tell which ways of signing in and paying this server has",
    access: "guest",
    data: serverInfo,
  }),
};
