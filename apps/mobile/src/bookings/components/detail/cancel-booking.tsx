import {
  type Booking,
  bookingsApi,
  canCancel,
  netPaid,
  nprLabel,
  refundOnCancel,
  type Role,
} from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { callOnce } from "@/api";
import { Button, Card, ConfirmSheet, Notice, ValueRow } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { refreshBookings, showBooking } from "../../api";
import { gameLabel } from "../../labels";
import { RefundTerms } from "../refund-terms";

type CancelBookingProps = { booking: Booking; by: Role };

export function CancelBooking({ booking, by }: CancelBookingProps) {
  const now = useServerNow(1000);
  // The sheet keeps the refund that it opened with. If that lapses, the server has it asked again.
  const [shownRefund, setShownRefund] = useState<number>();
  const cancel = useMutation({
    mutationFn: (expected_refund_npr: number) =>
      callOnce(bookingsApi.cancel, { params: { id: booking.id }, body: { expected_refund_npr } }),
    onMutate: (refund) => setShownRefund(refund),
    onSuccess: showBooking,
    onError: () => refreshBookings(booking.id),
  });
  if (!canCancel(booking, by, now)) return null;

  const paid = netPaid(booking);
  const refundNow = refundOnCancel(booking, by, now);
  const refund = cancel.isError ? refundNow : (shownRefund ?? refundNow);

  function open() {
    cancel.reset();
    setShownRefund(refundNow);
  }

  return (
    <View className="gap-3">
      <Button
        variant="danger"
        label={paid > 0 ? `Cancel booking · refund ${nprLabel(refundNow)}` : "Cancel booking"}
        onPress={open}
      />
      {by === "player" && <RefundTerms booking={booking} />}
      <ConfirmSheet
        open={shownRefund !== undefined}
        title="Cancel this booking?"
        message={gameLabel(booking)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep booking"
        destructive
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate(refund)}
        onClose={() => setShownRefund(undefined)}
      >
        {paid > 0 && (
          <Card className="gap-1">
            <ValueRow label="Paid" value={nprLabel(paid)} />
            <ValueRow label="The venue keeps" value={nprLabel(paid - refund)} />
            <ValueRow strong label="Refund" value={nprLabel(refund)} />
          </Card>
        )}
        {booking.match_id && (
          <Notice message="Its public match is cancelled too, and every share is refunded." />
        )}
      </ConfirmSheet>
    </View>
  );
}
