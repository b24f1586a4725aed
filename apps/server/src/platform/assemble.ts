import type { Database } from "./database/database";
import { forgetOldKeys } from "./database/once";
import { forgetLapsedCounters } from "./database/quota";
import type { Feature, Platform } from "./feature";
import { createHttpServer, type HttpOptions } from "./http/server";
import { ANNOUNCEMENTS_CHANNEL } from "./socket/announcements";
import { createHub } from "./socket/hub";
import { socketRoute } from "./socket/route";
import { type Chore, runChores } from "./sweep";

const merged = <Part extends object>(parts: (Part | undefined)[]): Part =>
  Object.assign({}, ...parts);

/** Puts features together as one HTTP server with its socket, and one sweep. */
export async function assemble(
  platform: Platform,
  database: Database,
  features: Feature[],
  http: Omit<HttpOptions, "routes">,
) {
  const hub = createHub(merged(features.map((each) => each.frameLoaders)), platform.log);
  await database.listen(ANNOUNCEMENTS_CHANNEL, hub.listener);

  const routes = [
    ...features.flatMap((each) => each.routes),
    socketRoute(hub, merged(features.map((each) => each.frameHandlers))),
  ];
  const chores: Chore[] = [
    ...features.flatMap((each) => each.chores ?? []),
    () => forgetOldKeys(platform),
    () => forgetLapsedCounters(platform),
    async () => database.maintain?.(platform.clock.now()),
  ];

  return {
    http: await createHttpServer(platform, { ...http, routes }),
    sweep: () => runChores(chores, platform.log),
  };
}
