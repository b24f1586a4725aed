import { type Booking, hourLabel, isStanding, links, type Page, plusHours } from "@futsal/core";
import type { InfiniteData } from "@tanstack/react-query";
import { useEffect } from "react";
import { itemsOf } from "@/api";
import { privateStore, restored } from "@/lib/device-store";
import { cancelReminder, scheduleReminder, useNotificationPermission } from "@/notifications";

const HOURS_AHEAD = 2;

const scheduled = privateStore("game-reminders", { ids: [] as string[] });

const reminderOf = (game: Booking) => ({
  id: `game-${game.id}`,
  at: plusHours(game.starts_at, -HOURS_AHEAD),
  title: `Futsal at ${hourLabel(game.starts_at)}`,
  body: `${game.venue_name}, ${game.court_name}. Your code is ${game.code}.`,
  link: links.booking(game.id),
});

async function remindOf(upcoming: Booking[]) {
  const reminders = upcoming.filter((game) => isStanding(game) && !game.expires_at).map(reminderOf);
  const ids = reminders.map(({ id }) => id);
  await restored(scheduled);
  const dropped = scheduled.getState().ids.filter((id) => !ids.includes(id));
  scheduled.setState({ ids });
  await Promise.all([...dropped.map(cancelReminder), ...reminders.map(scheduleReminder)]);
}

/** The phone's reminders mirror the upcoming games, so they follow any move or cancellation. */
export function useReminders(upcoming: InfiniteData<Page<Booking>> | undefined) {
  const isAllowed = useNotificationPermission() === "granted";
  useEffect(() => {
    if (upcoming && isAllowed) void remindOf(itemsOf(upcoming));
  }, [upcoming, isAllowed]);
}
