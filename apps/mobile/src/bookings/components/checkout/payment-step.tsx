import { gameTimeLabel, nprLabel } from "@futsal/core";
import { Button, RouteSheet, ValueRow } from "@/components/ui";
import { PayButton, paymentKindLabel, PaymentSummary } from "@/payments";
import type { Offer } from "@/venues";
import { asPaid, dueNow, periodWanted } from "../../orders";
import { RefundTerms } from "../refund-terms";

export type Agreement = { offer: Offer; pay: "deposit" | "full" };

type PaymentStepProps = Agreement & {
  busy: boolean;
  checking?: boolean;
  onConfirm: () => void;
  onBack: () => void;
};

export function PaymentStep({ offer, pay, onBack, ...button }: PaymentStepProps) {
  const { venue, slot } = offer;
  const amount = dueNow(offer, pay);
  // Back lies where Pay was, so that a double tap on Pay confirms nothing.
  const footer = (
    <>
      <PayButton {...button} />
      <Button variant="ghost" label="Back to checkout" disabled={button.busy} onPress={onBack} />
    </>
  );
  return (
    <RouteSheet title="Payment" footer={footer}>
      <PaymentSummary
        amountNpr={amount}
        purpose={paymentKindLabel(pay)}
        detail={`${venue.name}, ${slot.court_name}\n${gameTimeLabel(periodWanted(slot))}`}
      />
      <ValueRow label="To pay at the venue" value={nprLabel(slot.price_npr - amount)} />
      <RefundTerms booking={asPaid(offer, pay)} />
    </RouteSheet>
  );
}
