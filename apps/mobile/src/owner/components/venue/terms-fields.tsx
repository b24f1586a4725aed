import { field, paymentTermsSentence, refundPolicyInput, refundPolicyRules } from "@futsal/core";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { FormSwitchRow, FormTextBox, RowGroup, Section, Text } from "@/components/ui";
import { NUMBER_BOX } from "../typed-boxes";
import type { VenueFormProps } from "./venue-form";

function useTermsSentences({ control }: VenueFormProps["form"]) {
  const [deposit, policy, allow_counter_payment] = useWatch({
    control,
    name: ["deposit_pct", "refund_policy", "allow_counter_payment"],
  });
  const deposit_pct = field.percent.safeParse(deposit).data;
  const refund_policy = refundPolicyInput.safeParse(policy).data;
  if (deposit_pct === undefined || !refund_policy)
    return ["The text appears once the numbers above are in order."];
  return [
    paymentTermsSentence({ deposit_pct, allow_counter_payment }),
    ...refundPolicyRules({ deposit_pct, refund_policy }).map((rule) => rule.sentence),
  ];
}

export function TermsFields({ form }: VenueFormProps) {
  const sentences = useTermsSentences(form);
  const box = { control: form.control, ...NUMBER_BOX };
  return (
    <>
      <Section title="Payment">
        <FormTextBox {...box} name="deposit_pct" label="Deposit (% of the price)" />
        <RowGroup>
          <FormSwitchRow
            control={form.control}
            name="allow_counter_payment"
            label="Allow paying at the counter"
            detail="You confirm each of these bookings"
          />
        </RowGroup>
      </Section>
      <Section title="Refunds">
        <FormTextBox
          {...box}
          name="refund_policy.full_refund_hours"
          label="Hours' notice for a full refund"
        />
        <FormTextBox
          {...box}
          name="refund_policy.partial_refund_hours"
          label="Hours' notice for a partial refund"
        />
        <FormTextBox
          {...box}
          name="refund_policy.partial_pct"
          label="Partial refund (% of the deposit)"
        />
        <View className="gap-2 rounded-control bg-action-soft p-4">
          <Text variant="overline" tone="action">
            Players will read
          </Text>
          {sentences.map((sentence) => (
            <Text key={sentence} variant="small">
              {sentence}
            </Text>
          ))}
        </View>
      </Section>
    </>
  );
}
