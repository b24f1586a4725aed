import type { Logger } from "pino";
import type { Clock } from "./clock";
import type { Db } from "./database/database";
import type { Route } from "./http/route";
import type { FrameHandlers } from "./socket/connection";
import type { FrameLoaders } from "./socket/hub";
import type { Chore } from "./sweep";

/** What every feature is given. */
export type Platform = { db: Db; clock: Clock; log: Logger; rateLimits: boolean };

/** What a feature gives the server. */
export type Feature = {
  routes: Route[];
  chores?: Chore[];
  frameHandlers?: FrameHandlers;
  frameLoaders?: FrameLoaders;
};
