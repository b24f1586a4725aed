import type { Booking } from "@futsal/core";
import { Badge } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { statusLookOf } from "../labels";

type BookingStatusBadgeProps = { booking: Booking };

export function BookingStatusBadge({ booking }: BookingStatusBadgeProps) {
  const now = useServerNow();
  const isOn = booking.status === "confirmed" && booking.starts_at <= now && now < booking.ends_at;
  return isOn ? <Badge tone="live" label="Playing now" /> : <Badge {...statusLookOf(booking)} />;
}
