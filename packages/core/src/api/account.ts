import { z } from "zod";
import { displayName, user } from "./auth";
import { endpoint } from "./endpoint";
import { uploadedImageUrl } from "./images";
import { NOTIFICATION_KINDS } from "./notifications";

export const DELETION_DAYS = 30;
export const MAX_CANCELLATIONS_LISTED = 20;

export const profileChange = z
  .object({
    display_name: displayName,
    avatar_url: uploadedImageUrl.nullable(),
    muted_notifications: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
    push_token: z
      .string()
      .regex(/^[!-~]{1,4096}$/, "This is not a push token")
      .nullable(),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

const cancellation = z.object({
  kind: z.enum(["booking", "match_spot"]),
  id: z.uuid().describe("Of the booking or the match"),
  venue_name: z.string(),
  starts_at: z.iso.datetime(),
  ends_at: z.iso.datetime(),
  paid_npr: z.int(),
  refund_npr: z.int(),
});

const deletionPreview = z.object({
  cancellations: z.array(cancellation).describe(`The soonest ${MAX_CANCELLATIONS_LISTED}`),
  booking_count: z.int(),
  hosted_match_count: z.int().describe("Matches that are cancelled with those bookings"),
  match_spot_count: z.int(),
  venue_count: z.int().describe("An owner's venues, which close"),
  refund_npr: z.int().describe("In all: to a player, or to those who booked an owner's venues"),
});
export type DeletionPreview = z.output<typeof deletionPreview>;

export const accountApi = {
  update: endpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change your name, photo, muted notifications or push token",
    access: "user",
    body: profileChange,
    data: user,
  }),
  previewDeletion: endpoint({
    method: "GET",
    path: "/me/deletion",
    summary: "See what deleting your account would cancel and refund",
    access: "user",
    data: deletionPreview,
  }),
  requestDeletion: endpoint({
    method: "POST",
    path: "/me/deletion",
    summary: "Delete your account. Gets `terms_changed` if the expected refund is off",
    access: "user",
    body: z.object({ expected_refund_npr: z.int().min(0).optional() }),
    data: user,
  }),
};
