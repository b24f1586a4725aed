import {
  countLabel,
  dateLabel,
  nepalDateOf,
  nprLabel,
  type PayChoice,
  sumOf,
  type Venue,
} from "@futsal/core";
import { useState } from "react";
import { View } from "react-native";
import { Text, ValueRow } from "@/components/ui";
import { PayButton, paymentKindLabel, PaymentSheet } from "@/payments";
import type { Offer } from "@/venues";
import { asPaid, dueNow, usePayChoice } from "../../orders";
import { PayChoices } from "../pay-choices";
import { RefundTerms } from "../refund-terms";

type Orders<Pay = PayChoice> = { offers: Offer[]; pay: Pay };

type WeeksCheckoutProps = { venue: Venue; offers: Offer[]; onConfirm: (orders: Orders) => void };

export function WeeksCheckout({ venue, offers, onConfirm }: WeeksCheckoutProps) {
  const way = usePayChoice(venue);
  const { pay } = way;
  const [agreed, setAgreed] = useState<Orders<"deposit" | "full">>();
  return (
    <>
      {offers.length === 0 ? (
        <Text tone="muted">No free week is ticked.</Text>
      ) : (
        <View className="gap-4">
          <PayChoices offers={offers} {...way} />
          {pay && (
            <PayButton
              label={`Book ${countLabel(offers.length, "week")}`}
              busy={false}
              onConfirm={() =>
                pay === "counter" ? onConfirm({ offers, pay }) : setAgreed({ offers, pay })
              }
            />
          )}
        </View>
      )}
      {agreed && (
        <PaymentSheet
          open
          amountNpr={sumOf(agreed.offers.map((offer) => dueNow(offer, agreed.pay)))}
          purpose={`${paymentKindLabel(agreed.pay)} for ${countLabel(agreed.offers.length, "week")}`}
          detail="Each week is its own booking. You pay only for those that you get."
          busy={false}
          onConfirm={() => onConfirm(agreed)}
          onClose={() => setAgreed(undefined)}
        >
          {agreed.offers.map((offer) => (
            <View key={offer.slot.starts_at} className="gap-1">
              <ValueRow
                strong
                label={dateLabel(nepalDateOf(offer.slot.starts_at))}
                value={nprLabel(dueNow(offer, agreed.pay))}
              />
              <RefundTerms booking={asPaid(offer, agreed.pay)} />
            </View>
          ))}
        </PaymentSheet>
      )}
    </>
  );
}
