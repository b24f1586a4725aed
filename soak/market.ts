import { chatApi } from "@futsal/core";
import { signUpsAt } from "../apps/server/src/testing/accounts";
import { openVenue } from "../apps/server/src/testing/fixtures";
import type { Cluster } from "./cluster";
import { createPhone, type Phone, type Traffic } from "./phone";
import { pick } from "./random";

// Few enough courts that many attempts to book meet a taken hour.
const WRITES_PER_COURT = 600;
// Enough players that none uses up a daily quota.
const WRITES_PER_PLAYER = 60;

export type Market = Awaited<ReturnType<typeof openMarket>>;

/** The people and courts of a run, and all that the servers have promised them. */
export async function openMarket({ origins, codes }: Cluster, writes: number) {
  const traffic: Traffic = { refusals: 0, retries: 0 };
  const signUp = signUpsAt(pick(origins), codes);

  const courts = [];
  while (courts.length <= writes / WRITES_PER_COURT) {
    const { owner, court } = await openVenue({ signUp });
    courts.push({ ...court, owner: createPhone(origins, owner, traffic) });
  }
  const players = [];
  while (players.length < 50 + writes / WRITES_PER_PLAYER) {
    const player = await signUp("player");
    const chat = await player.call(chatApi.open, { body: { venue_id: pick(courts).venue_id } });
    players.push({ ...createPhone(origins, player, traffic), conversation_id: chat.id });
  }

  return {
    courts,
    players,
    traffic,
    counts: new Map<string, number>(),
    standing: [] as { id: string; player: Phone; owner: Phone }[],
    openMatches: [] as string[],
    acknowledged: {
      bookings: new Set<string>(),
      cancellations: new Set<string>(),
      payments: new Set<string>(),
      joins: new Set<string>(),
      messages: new Set<string>(),
    },
  };
}
