import { matchesApi } from "@futsal/core";
import type { BookingsContext } from "../bookings";
import { route } from "../platform";
import { listMatches, listOwnMatches, readMatch } from "./reading";
import { hostMatch, joinMatch, leaveMatch } from "./service";

export function matchRoutes(context: BookingsContext) {
  const { db, clock } = context;
  return [
    route(matchesApi.list, ({ viewer, query }) => listMatches(db, viewer?.id, query, clock.now())),
    route(matchesApi.mine, ({ viewer, query }) => listOwnMatches(db, viewer.id, query)),
    route(matchesApi.get, ({ viewer, params }) => readMatch(db, viewer?.id, params.id)),

    route(matchesApi.create, ({ viewer, body, key }) => hostMatch(context, viewer.id, body, key)),
    route(matchesApi.join, ({ viewer, params, key }) =>
      joinMatch(context, viewer.id, params.id, key),
    ),
    route(matchesApi.leave, ({ viewer, params, key }) =>
      leaveMatch(context, viewer.id, params.id, key),
    ),
  ];
}
