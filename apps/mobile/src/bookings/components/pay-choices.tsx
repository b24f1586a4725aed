import { nprLabel, type PayChoice, sumOf } from "@futsal/core";
import { View } from "react-native";
import { Notice, OptionCard } from "@/components/ui";
import type { Offer } from "@/venues";
import { dueNow, type usePayChoice } from "../orders";

const LABELS: Record<PayChoice, string> = {
  deposit: "Deposit",
  full: "Pay in full",
  counter: "Pay at counter",
};

type PayChoicesProps = ReturnType<typeof usePayChoice> & { offers: Offer[] };

export function PayChoices({ offers, choices, pay, choose }: PayChoicesProps) {
  if (choices.length === 0) {
    return (
      <Notice message="This venue asks for a deposit, and paying in the app isn't available. Message the owner to book." />
    );
  }
  const price = sumOf(offers.map(({ slot }) => slot.price_npr));
  return (
    <View role="radiogroup" aria-label="Way of paying" className="gap-2">
      {choices.map((choice) => {
        const now = sumOf(offers.map((offer) => dueNow(offer, choice)));
        return (
          <OptionCard
            key={choice}
            label={LABELS[choice]}
            detail={`${now > 0 ? nprLabel(now) : "Nothing"} now, ${now < price ? nprLabel(price - now) : "nothing"} at the venue`}
            selected={choice === pay}
            onPress={() => choose(choice)}
          />
        );
      })}
    </View>
  );
}
