import { gameTimeLabel, nprLabel } from "@futsal/core";
import { useState } from "react";
import { Button } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { toast } from "@/lib/toast";
import { GatewayPageButton, paymentKindLabel, PaymentSheet, usePaysInApp } from "@/payments";
import { type KnownBooking, refreshBookings } from "../../api";
import { chargeUnderWay, lastCharge, nextCharge } from "../../charges";
import { gameLabel } from "../../labels";
import { usePurchase } from "../../use-purchase";

function invitation(booking: KnownBooking, amountNpr: number) {
  if (booking.expires_at) return "Try again";
  const amount = nprLabel(amountNpr);
  return booking.status === "pending" ? `Pay ${amount} to confirm now` : `Pay ${amount} now`;
}

type PayInAppProps = { booking: KnownBooking };

export function PayInApp({ booking }: PayInAppProps) {
  const paysInApp = usePaysInApp();
  const awaited = chargeUnderWay(booking, useServerNow(1000));
  const next = paysInApp && !awaited ? nextCharge(booking) : undefined;
  // The sheet keeps the amount that it opened with, although the booking changes under it.
  const [payment, setPayment] = useState<typeof next>();

  const purchase = usePurchase(booking.id, {
    onAnswer(answered) {
      const charge = lastCharge(answered);
      if (charge?.status === "failed") toast.error("Payment failed", "You were not charged.");
      if (charge?.status === "succeeded") toast.success(`${nprLabel(charge.amount_npr)} paid`);
      setPayment(undefined);
    },
    onRefusal: () => refreshBookings(booking.id),
  });
  // After a refusal, it asks again with what is due by now.
  const shown = payment && purchase.error ? next : payment;

  function open() {
    purchase.reset();
    setPayment(next);
  }

  return (
    <>
      <GatewayPageButton awaited={awaited} />
      {next && (
        <Button
          variant={booking.expires_at ? "primary" : "secondary"}
          label={
            purchase.checking
              ? "Checking your payment…"
              : invitation(booking, next.expected_amount_npr)
          }
          busy={purchase.busy}
          onPress={open}
        />
      )}
      {shown && (
        <PaymentSheet
          open
          amountNpr={shown.expected_amount_npr}
          purpose={paymentKindLabel(shown.kind)}
          detail={`${booking.venue_name}\n${gameTimeLabel(booking)}`}
          busy={purchase.busy}
          checking={purchase.checking}
          error={purchase.error}
          onConfirm={() => {
            setPayment(shown);
            purchase.start({ booking_id: booking.id, payment: shown, label: gameLabel(booking) });
          }}
          onClose={() => setPayment(undefined)}
        />
      )}
    </>
  );
}
