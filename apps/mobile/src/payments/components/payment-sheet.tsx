import type { ReactNode } from "react";
import { Button, Sheet } from "@/components/ui";
import { PayButton, type PayButtonProps } from "./pay-button";
import { PaymentSummary, type PaymentSummaryProps } from "./payment-summary";

type PaymentSheetProps = PaymentSummaryProps &
  PayButtonProps & { open: boolean; onClose: () => void; children?: ReactNode };

export function PaymentSheet({
  open,
  onClose,
  amountNpr,
  purpose,
  detail,
  children,
  ...button
}: PaymentSheetProps) {
  const footer = (
    <>
      <PayButton {...button} />
      <Button variant="ghost" label="Not now" disabled={button.busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title="Payment" footer={footer}>
      <PaymentSummary amountNpr={amountNpr} purpose={purpose} detail={detail} />
      {children}
    </Sheet>
  );
}
