import { countLabel, nprLabel, type PayChoice } from "@futsal/core";
import { router } from "expo-router";
import { View } from "react-native";
import { useUser } from "@/auth";
import { Notice, NumberStepper, RouteSheet, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { PayButton } from "@/payments";
import type { Offer } from "@/venues";
import { whenLabel } from "../../labels";
import { asPaid, dueNow, periodWanted, usePayChoice } from "../../orders";
import { PayChoices } from "../pay-choices";
import { RefundTerms } from "../refund-terms";

type ReviewStepProps = {
  offer: Offer;
  maxHours: number;
  warning?: string;
  busy: boolean;
  checking?: boolean;
  onAccept: (pay: PayChoice) => void;
};

export function ReviewStep({
  offer,
  maxHours,
  warning,
  busy,
  checking,
  onAccept,
}: ReviewStepProps) {
  const { venue, slot } = offer;
  const now = useServerNow();
  const isOwner = useUser()?.role === "owner";
  const way = usePayChoice(venue);
  const { pay } = way;

  const footer = isOwner ? (
    <Notice message="Owners can look at any venue, but booking needs a player's account." />
  ) : (
    <>
      {warning && <Notice message={warning} />}
      {pay && (
        <PayButton
          label={pay === "counter" ? "Request booking" : `Pay ${nprLabel(dueNow(offer, pay))}`}
          busy={busy}
          checking={checking}
          onConfirm={() => onAccept(pay)}
        />
      )}
    </>
  );

  return (
    <RouteSheet title="Checkout" subtitle={`${venue.name} · ${venue.area}`} footer={footer}>
      <View className="gap-2 rounded-control border border-line px-3.5 pb-2 pt-3">
        <View className="border-b border-line pb-2.5">
          <Text variant="heading">{whenLabel(periodWanted(slot), now)}</Text>
          <View className="flex-row justify-between gap-3">
            <Text tone="muted" className="flex-1">
              {slot.court_name}
            </Text>
            <Text weight="bold" tone="action">
              {nprLabel(slot.price_npr)}
            </Text>
          </View>
        </View>
        <NumberStepper
          label="Length"
          value={slot.hours}
          min={busy ? slot.hours : 1}
          max={busy ? slot.hours : maxHours}
          format={(hours) => countLabel(hours, "hour")}
          onChange={(hours) => router.setParams({ hours })}
        />
      </View>
      <PayChoices offers={[offer]} {...way} />
      {pay && <RefundTerms booking={asPaid(offer, pay)} />}
    </RouteSheet>
  );
}
