import { notificationsApi } from "@futsal/core";
import { type Feature, route } from "../platform";
import { findNotification, listNotifications } from "./queries";
import { type NotificationsContext, sendInterruptedPushes } from "./service";

export { createLocalPushSender, type PushSender } from "./push";
export { withdrawNotifications } from "./queries";
export { type NotificationsContext, notify } from "./service";

export const notificationsFeature = (context: NotificationsContext): Feature => ({
  routes: [
    route(notificationsApi.list, ({ viewer, query }) =>
      listNotifications(context.db, viewer.id, query),
    ),
  ],
  chores: [() => sendInterruptedPushes(context)],
  frameLoaders: { "notification.new": (id) => findNotification(context.db, id) },
});
