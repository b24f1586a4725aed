import { notificationsApi, type UserNotification } from "@futsal/core";
import { type Href, router } from "expo-router";
import { call } from "@/api";
import { privateStore, restored } from "@/lib/device-store";
import { toast } from "@/lib/toast";
import { showInTray } from "./tray";

const MAX_MISSED = 20;
const MAX_REMEMBERED = 100;

/** A device that has never looked has missed nothing: what it finds first is history. */
const seen = privateStore("seen-notifications", { ids: [] as string[], hasLooked: false });

export const openLink = (link: string) => router.navigate(link as Href);

async function takeUnseen(newestFirst: UserNotification[]) {
  await restored(seen);
  const { ids } = seen.getState();
  const unseen = newestFirst.filter(({ id }) => !ids.includes(id));
  seen.setState({ ids: [...unseen.map(({ id }) => id), ...ids].slice(0, MAX_REMEMBERED) });
  return unseen;
}

/** Shows each notification once, except a message in the thread that is open at `openPath`. */
export async function deliver(newestFirst: UserNotification[], openPath: string) {
  const news = (await takeUnseen(newestFirst)).filter(
    ({ kind, payload }) => kind !== "new_message" || payload.link !== openPath,
  );
  if (!news[0]) return;
  const { title, body, link } = news[0].payload;
  toast.info(title, body, { onPress: () => openLink(link) });
  for (const { id, payload } of news.reverse()) await showInTray({ id, ...payload });
}

export async function deliverMissed(openPath: string) {
  // If this fails, the next connection tries again.
  const latest = await call(notificationsApi.list, { query: { limit: MAX_MISSED } }).catch(
    () => undefined,
  );
  if (!latest) return;
  await restored(seen);
  await (seen.getState().hasLooked ? deliver(latest.data, openPath) : takeUnseen(latest.data));
  seen.setState({ hasLooked: true });
}
