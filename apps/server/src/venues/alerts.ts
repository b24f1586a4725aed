import { gameTimeLabel, links, type Period, periodOf, type SlotAlert } from "@futsal/core";
import { type NotificationsContext, notify } from "../notifications";
import {
  type Platform,
  type Quota,
  type RequestKey,
  spendQuota,
  transactOnce,
  type Tx,
  type Viewer,
} from "../platform";
import { announceSlotsChanged, isClaimed } from "./claims";
import { checkHours } from "./on-sale";
import { getVenue } from "./venues";

const NEW_ALERTS: Quota = {
  name: "alerts",
  most: 100,
  minutes: 24 * 60,
  message: "You have asked for many alerts today. Ask for more tomorrow",
};

/** Asking again for the same hour replaces the earlier alert. */
export async function addAlert(
  platform: Platform,
  player: Viewer,
  alert: Omit<SlotAlert, "id">,
  key?: RequestKey,
): Promise<SlotAlert> {
  const alertId = await transactOnce(platform, key, async (tx, id) => {
    const venue = await getVenue(tx.db, player, alert.venue_id);
    checkHours(venue.open_hours, periodOf(alert.starts_at, 1), tx.now, "player");
    await spendQuota(platform, tx, NEW_ALERTS, player.id);
    await tx.db
      .insertInto("slot_alerts")
      .values({ ...alert, id, user_id: player.id })
      .onConflict((same) => same.columns(["user_id", "venue_id", "starts_at"]).doUpdateSet({ id }))
      .execute();
  });
  return { ...alert, id: alertId };
}

export const listAlerts = ({ db }: Platform, player: Viewer, venueId: string) =>
  db
    .selectFrom("slot_alerts")
    .selectAll()
    .where("user_id", "=", player.id)
    .where("venue_id", "=", venueId)
    .orderBy("starts_at")
    .execute();

export const removeAlert = ({ db }: Platform, player: Viewer, id: string) =>
  db.deleteFrom("slot_alerts").where("id", "=", id).where("user_id", "=", player.id).execute();

export const forgetPastAlerts = ({ db, clock }: Platform) =>
  db.deleteFrom("slot_alerts").where("starts_at", "<=", clock.now()).execute();

type Freed = Period & { venue_id: string; court_id: string };

/** A booking moved by an hour keeps some of its old hours, so the claims have the last word. */
const takeAlertsFor = (tx: Tx, freed: Freed) =>
  tx.db
    .deleteFrom("slot_alerts")
    .using("venues")
    .whereRef("venues.id", "=", "slot_alerts.venue_id")
    .where("venue_id", "=", freed.venue_id)
    .where("venues.active", "=", true)
    .where("starts_at", ">", tx.now)
    .where("starts_at", ">=", freed.starts_at)
    .where("starts_at", "<", freed.ends_at)
    .where(({ not, ref, val }) => not(isClaimed(val(freed.court_id), ref("starts_at"))))
    .returning(["user_id", "starts_at", "venues.name"])
    .execute();

/** Call once hours have been released: open grids refresh, and those who were waiting are told. */
export async function tellOfFreedHours(context: NotificationsContext, tx: Tx, freed: Freed) {
  announceSlotsChanged(tx, freed.venue_id);
  const notices = (await takeAlertsFor(tx, freed)).map(({ user_id, starts_at, name }) => ({
    to: user_id,
    kind: "slot_freed" as const,
    payload: {
      title: "An hour just freed up",
      body: `${name} · ${gameTimeLabel(periodOf(starts_at, 1))}`,
      link: links.checkout({ ...freed, starts_at }),
    },
  }));
  await notify(context, tx, ...notices);
}
