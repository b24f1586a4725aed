import { NOTIFICATION_KINDS, type NotificationKind, type Role, type User } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { errorMessage } from "@/api";
import { Row, RowGroup, SwitchRow } from "@/components/ui";
import { toast } from "@/lib/toast";
import { turnOnNotifications, useNotificationPermission } from "@/notifications";
import { changeProfile } from "../api";

const KINDS: Record<NotificationKind, { label: string; onlyFor?: Role }> = {
  booking_confirmed: { label: "Booking confirmed" },
  booking_cancelled: { label: "Booking cancelled" },
  booking_moved: { label: "Booking moved", onlyFor: "owner" },
  new_pending_booking: { label: "New pending booking", onlyFor: "owner" },
  new_message: { label: "New message" },
  match_joined: { label: "Someone joins your match", onlyFor: "player" },
  slot_freed: { label: "A slot you wanted is free", onlyFor: "player" },
  new_comment: { label: "Comment on your post" },
};

type NotificationSettingsProps = { user: User };

export function NotificationSettings({ user }: NotificationSettingsProps) {
  const permission = useNotificationPermission();
  const saving = useMutation({
    mutationFn: (muted_notifications: NotificationKind[]) => changeProfile({ muted_notifications }),
    // Quick taps are saved one after another, so that the last one wins.
    scope: { id: "muted-notifications" },
    onError: (error) => toast.error("The setting was not saved", errorMessage(error)),
  });
  const muted = saving.isPending ? saving.variables : user.muted_notifications;
  const kinds = NOTIFICATION_KINDS.filter(
    (kind) => (KINDS[kind].onlyFor ?? user.role) === user.role,
  );

  return (
    <RowGroup title="Notifications">
      {(permission === "denied" || permission === "undetermined") && (
        <Row
          icon="notifications-off-outline"
          tone="warning"
          label="Notifications are off on this phone"
          detail="Turn them on to get reminders of your games."
          onPress={turnOnNotifications}
        />
      )}
      {kinds.map((kind) => (
        <SwitchRow
          key={kind}
          label={KINDS[kind].label}
          value={!muted.includes(kind)}
          onChange={(on) =>
            saving.mutate(on ? muted.filter((each) => each !== kind) : [...muted, kind])
          }
        />
      ))}
    </RowGroup>
  );
}
