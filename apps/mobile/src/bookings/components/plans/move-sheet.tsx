import {
  amountDue,
  type Booking,
  bookingsApi,
  depositOf,
  type FreeSlot,
  gameTimeLabel,
  links,
  netPaid,
  nprLabel,
} from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { callOnce, isRefusal, useOccasion } from "@/api";
import { Card, ConfirmSheet, Text, ValueRow } from "@/components/ui";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/toast";
import { refreshSlots } from "@/venues";
import { showBooking } from "../../api";
import { periodWanted } from "../../orders";
import { RefundTerms } from "../refund-terms";

type MoveSheetProps = { booking: Booking; target: FreeSlot; onClose: () => void };

export function MoveSheet({ booking, target, onClose }: MoveSheetProps) {
  const { court_id, starts_at, price_npr } = target;
  const occasion = useOccasion();
  const move = useMutation({
    mutationFn: () =>
      callOnce(bookingsApi.move, {
        params: { id: booking.id },
        body: { court_id, starts_at, expected_price_npr: price_npr },
        occasion,
      }),
    onSuccess(answer) {
      showBooking(answer);
      haptics.success();
      toast.success("Booking moved", gameTimeLabel(answer));
    },
    onError(error) {
      if (!isRefusal(error)) return;
      toast.error(error.message, "Your booking is as it was.");
      refreshSlots(booking.venue_id);
      onClose();
    },
  });

  function backToBooking() {
    onClose();
    router.dismissTo(links.booking(booking.id));
  }

  const surplus = Math.max(0, netPaid(booking) - price_npr);
  const moved = {
    ...booking,
    ...periodWanted(target),
    price_npr,
    deposit_npr: depositOf(price_npr, booking.deposit_pct),
    refund_npr: (booking.refund_npr ?? 0) + surplus,
  };
  return (
    <ConfirmSheet
      open
      title="Move to this time?"
      confirmLabel="Move here"
      busy={move.isPending}
      error={move.error}
      onConfirm={() => move.mutate(undefined, { onSuccess: backToBooking })}
      onClose={onClose}
    >
      <Card className="gap-1">
        <Text variant="heading">{gameTimeLabel(moved)}</Text>
        <ValueRow label={target.court_name} value={nprLabel(price_npr)} />
        <ValueRow label="Already paid" value={nprLabel(netPaid(booking))} />
        {surplus > 0 ? (
          <ValueRow strong label="Refunded to you" value={nprLabel(surplus)} tone="success" />
        ) : (
          <ValueRow strong label="Due at the venue" value={nprLabel(amountDue(moved))} />
        )}
      </Card>
      <RefundTerms booking={moved} />
    </ConfirmSheet>
  );
}
