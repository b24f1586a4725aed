import { links, nprLabel, type PayChoice } from "@futsal/core";
import { router } from "expo-router";
import { useState } from "react";
import { isRefusal } from "@/api";
import { withSignIn } from "@/auth";
import { QueryView, RouteSheet, SkeletonList } from "@/components/ui";
import { type Offer, refreshSlots } from "@/venues";
import { purchaseOf } from "../../orders";
import { slotSubject } from "../../purchases";
import { type SlotAddress, useOffer } from "../../use-offer";
import { usePurchase } from "../../use-purchase";
import { NotOnSale } from "./not-on-sale";
import { type Agreement, PaymentStep } from "./payment-step";
import { ReviewStep } from "./review-step";
import { TakenStep } from "./taken-step";

type CheckoutProps = { address: SlotAddress };

export function Checkout({ address }: CheckoutProps) {
  const { offer, venueQuery, grid, maxHours, isRepriced, isTaken, problem } = useOffer(address);
  // The payment step keeps the terms that Pay was pressed on, whatever arrives afterwards.
  const [agreement, setAgreement] = useState<Agreement>();
  const purchase = usePurchase(slotSubject(address), {
    onAnswer: (booking) => router.replace(links.booking(booking.id)),
    onRefusal() {
      setAgreement(undefined);
      refreshSlots(address.venue_id);
      void venueQuery.refetch();
    },
  });
  const { checking, error } = purchase;
  const busy = purchase.busy || purchase.isAnswered;

  const accept = (shown: Offer, pay: PayChoice) =>
    withSignIn("book this court", ({ role }) => {
      if (role !== "player") return;
      purchase.reset();
      if (pay === "counter") purchase.start(purchaseOf(shown, pay));
      else setAgreement({ offer: shown, pay });
    });

  if (agreement) {
    return (
      <PaymentStep
        {...agreement}
        busy={busy}
        checking={checking}
        onConfirm={() => purchase.start(purchaseOf(agreement.offer, agreement.pay))}
        onBack={() => setAgreement(undefined)}
      />
    );
  }
  // While an order is out, hours that look taken may be taken by that very order.
  if (!busy && (isTaken || isRefusal(error, "slot_taken"))) {
    return <TakenStep lost={address} venue={venueQuery.data} grid={grid} onPick={purchase.reset} />;
  }
  if (!busy && problem) return <NotOnSale problem={problem} venueId={address.venue_id} />;
  if (!offer) {
    const skeleton = <SkeletonList count={5} className="h-16" />;
    return (
      <RouteSheet title="Checkout">
        <QueryView query={venueQuery} skeleton={skeleton}>
          {() => skeleton}
        </QueryView>
      </RouteSheet>
    );
  }

  const repriced = isRepriced ? `The price is now ${nprLabel(offer.slot.price_npr)}.` : undefined;
  return (
    <ReviewStep
      offer={offer}
      maxHours={maxHours}
      warning={isRefusal(error) ? `${error.message}. You were not charged.` : repriced}
      busy={busy || (isRefusal(error) && venueQuery.isFetching)}
      checking={checking}
      onAccept={(pay) => accept(offer, pay)}
    />
  );
}
