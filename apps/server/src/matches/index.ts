import type { BookingsContext } from "../bookings";
import type { Feature } from "../platform";
import { matchRoutes } from "./routes";
import { sweepLapsedHolds, sweepPlayedMatches } from "./service";

export { endMatchOf } from "./hosting";
export { applyShare, giveUpSpot } from "./joining";
export { comingSpotsOf, matchesSeenBy } from "./reading";
export { hostMatch, joinMatch } from "./service";

export const matchesFeature = (context: BookingsContext): Feature => ({
  routes: matchRoutes(context),
  chores: [() => sweepLapsedHolds(context), () => sweepPlayedMatches(context)],
});
