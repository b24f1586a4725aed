import { amountDue, nprLabel } from "@futsal/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Section, ValueRow } from "@/components/ui";
import { PaymentList } from "@/payments";
import type { KnownBooking } from "../../api";

type BookingMoneyProps = { booking: KnownBooking; children?: ReactNode };

export function BookingMoney({ booking, children }: BookingMoneyProps) {
  const { price_npr, paid_npr, shares_npr, refund_npr, status, payments = [] } = booking;
  const isOn = status !== "cancelled" && status !== "no_show" && !booking.expires_at;
  return (
    <Section title="Payments">
      <Card className="gap-3">
        <View className="gap-1">
          <ValueRow label="Price" value={nprLabel(price_npr)} />
          <ValueRow label="Paid" value={nprLabel(paid_npr)} />
          {shares_npr > 0 && <ValueRow label="Match shares" value={nprLabel(shares_npr)} />}
          {refund_npr ? <ValueRow label="Refunded" value={nprLabel(refund_npr)} /> : null}
          {isOn && (
            <ValueRow strong label="Due at the venue" value={nprLabel(amountDue(booking))} />
          )}
        </View>
        {children}
        {payments.length > 0 && (
          <View className="border-t border-line pt-3">
            <PaymentList payments={payments} />
          </View>
        )}
      </Card>
    </Section>
  );
}
