import { z } from "zod";
import { endpoint } from "./endpoint";

export const NOTIFICATION_KINDS = [
  "booking_confirmed",
  "booking_cancelled",
  "new_message",
  "match_joined",
  "new_pending_booking",
  "booking_moved",
  "slot_freed",
  "new_comment",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const notificationPayload = z.object({
  title: z.string(),
  body: z.string(),
  link: z.string().describe("The path in the app that a tap opens"),
  booking_id: z.uuid().optional(),
  conversation_id: z.uuid().optional(),
  match_id: z.uuid().optional(),
  post_id: z.uuid().optional(),
});
export type NotificationPayload = z.output<typeof notificationPayload>;

const userNotification = z.object({
  id: z.uuid(),
  kind: z.enum(NOTIFICATION_KINDS),
  payload: notificationPayload,
  created_at: z.iso.datetime(),
});
export type UserNotification = z.output<typeof userNotification>;

export const notificationsApi = {
  list: endpoint({
    method: "GET",
    path: "/me/notifications",
    summary: "List your notifications, newest first",
    access: "user",
    pageOf: userNotification,
  }),
};
