import { paymentTermsSentence, refundPolicyRules, type RefundRule, type Venue } from "@futsal/core";
import { type IconName, Row, RowGroup, type Tone } from "@/components/ui";

const HEADINGS: Record<RefundRule["share"], { label: string; icon: IconName; tone: Tone }> = {
  all: { label: "Full refund", icon: "checkmark-circle-outline", tone: "success" },
  part: { label: "Partial refund", icon: "pie-chart-outline", tone: "warning" },
  least: { label: "Late cancellation", icon: "alert-circle-outline", tone: "danger" },
};

type RefundsTabProps = { venue: Venue };

export function RefundsTab({ venue }: RefundsTabProps) {
  return (
    <>
      <RowGroup title="If you cancel">
        {refundPolicyRules(venue).map(({ share, sentence }) => (
          <Row key={share} {...HEADINGS[share]} detail={sentence} />
        ))}
      </RowGroup>
      <RowGroup title="Good to know">
        <Row icon="wallet-outline" label="Paying" detail={paymentTermsSentence(venue)} />
        <Row
          icon="shield-checkmark-outline"
          label="If the venue cancels"
          detail="You get back everything you paid, the way you paid it."
        />
        {venue.deposit_pct > 0 && (
          <Row
            icon="walk-outline"
            label="If you don't turn up"
            detail={`The venue keeps ${venue.deposit_pct}% of the price at most.`}
          />
        )}
      </RowGroup>
    </>
  );
}
