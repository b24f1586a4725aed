import { countLabel, gameTimeLabel, links, nprLabel } from "@futsal/core";
import type { BookingsContext } from "../bookings";
import { notify } from "../notifications";
import type { Tx } from "../platform";
import type { LockedMatch } from "./roster";

const payloadOf = (match: LockedMatch, title: string, news: string) => ({
  title,
  body: `${match.booking.venue_name} · ${gameTimeLabel(match)} · ${news}`,
  link: links.match(match.id),
  match_id: match.id,
});

export async function tellHostOfJoin(
  context: BookingsContext,
  tx: Tx,
  match: LockedMatch,
  playerId: string,
) {
  if (!match.host_id) return;
  const { display_name } = await tx.db
    .selectFrom("users")
    .select("display_name")
    .where("id", "=", playerId)
    .executeTakeFirstOrThrow();
  const news =
    match.status === "full" ? "Now full" : `${countLabel(match.spots_left, "spot")} left`;
  const payload = payloadOf(match, `${display_name} joined your match`, news);
  await notify(context, tx, { to: match.host_id, about: playerId, kind: "match_joined", payload });
}

export function tellOfCalledOff(context: BookingsContext, tx: Tx, match: LockedMatch, to: string) {
  const news = `Your share of ${nprLabel(match.share_npr)} is refunded`;
  const payload = payloadOf(match, "Match cancelled", news);
  return notify(context, tx, { to, kind: "booking_cancelled", payload });
}
