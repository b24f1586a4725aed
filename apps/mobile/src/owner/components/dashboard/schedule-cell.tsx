import { hourLabel, nprLabel, type ScheduledBooking, type ScheduleSlot } from "@futsal/core";
import { Pressable } from "react-native";
import { Text, type Tone } from "@/components/ui";
import { bookerLabel } from "../../labels";

const LOOKS = {
  free: { box: "border border-line", tone: "muted" },
  closed: { box: "bg-sunken", tone: "muted" },
  blocked: { box: "border border-dashed border-edge bg-sunken", tone: "muted" },
  pending: { box: "border border-gold-500 bg-warning-soft", tone: "warning" },
  due: { box: "bg-action", tone: "on-action" },
  paid: { box: "bg-purple-100", tone: "action" },
  noShow: { box: "bg-danger-soft", tone: "danger" },
} satisfies Record<string, { box: string; tone: Tone }>;

type Face = { look: keyof typeof LOOKS; title: string; note?: string };

function faceOfBooking({ name, status, due_npr }: ScheduledBooking): Face {
  const title = bookerLabel(name);
  if (status === "pending") return { look: "pending", title, note: "Pending" };
  if (status === "no_show") return { look: "noShow", title, note: "No-show" };
  return due_npr > 0
    ? { look: "due", title, note: `${due_npr} due` }
    : { look: "paid", title, note: "Paid" };
}

function faceOf({ starts_at, booking, block, price_npr }: ScheduleSlot, onSale: boolean): Face {
  if (booking?.starts_at === starts_at) return faceOfBooking(booking);
  // An amount repeated in each hour would read as due for each.
  if (booking) return { ...faceOfBooking(booking), note: `to ${hourLabel(booking.ends_at)}` };
  if (block) return { look: "blocked", title: "Blocked", note: block.reason ?? undefined };
  return onSale
    ? { look: "free", title: "Free", note: nprLabel(price_npr) }
    : { look: "closed", title: "Empty" };
}

type ScheduleCellProps = { slot: ScheduleSlot; courtName: string; onPress?: () => void };

export function ScheduleCell({ slot, courtName, onPress }: ScheduleCellProps) {
  const { look, title, note } = faceOf(slot, onPress !== undefined);
  const { box, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={[hourLabel(slot.starts_at), courtName, title, note].filter(Boolean).join(", ")}
      disabled={!onPress}
      onPress={onPress}
      className={`flex-1 justify-center rounded-control px-2 active:opacity-60 ${box}`}
    >
      <Text
        variant="small"
        weight={onPress ? "bold" : "regular"}
        tone={tone}
        numberOfLines={1}
        className="text-center"
      >
        {title}
      </Text>
      {note && (
        <Text variant="caption" tone={tone} numberOfLines={1} className="text-center">
          {note}
        </Text>
      )}
    </Pressable>
  );
}
