import type { NewMatch } from "@futsal/core";
import type { BookingsContext } from "../bookings";
import { forEachDue, type RequestKey, transactOnce, type Tx } from "../platform";
import { openMatch, returnSurplus } from "./hosting";
import { giveUpSpot, holdSpot } from "./joining";
import { matchesToSettle, matchesWithLapsedHolds } from "./queries";
import { readMatch } from "./reading";
import { lockMatch } from "./roster";

export async function hostMatch(
  context: BookingsContext,
  hostId: string,
  request: NewMatch,
  key?: RequestKey,
) {
  const open = (tx: Tx, id: string) => openMatch(context, tx, id, hostId, request);
  return readMatch(context.db, hostId, await transactOnce(context, key, open));
}

/** Acts on a player's spot once, and answers with how the match then stands. */
const onSpot =
  (act: typeof holdSpot) =>
  async (context: BookingsContext, playerId: string, matchId: string, key?: RequestKey) => {
    await transactOnce(context, key, (tx) => act(context, tx, matchId, playerId));
    return readMatch(context.db, playerId, matchId);
  };

export const joinMatch = onSpot(holdSpot);
export const leaveMatch = onSpot(giveUpSpot);

export const sweepLapsedHolds = (context: BookingsContext) =>
  forEachDue(context, matchesWithLapsedHolds, (tx, { id }) => lockMatch(context, tx, id));

export const sweepPlayedMatches = (context: BookingsContext) =>
  forEachDue(context, matchesToSettle, (tx, { id }) => returnSurplus(context, tx, id));
