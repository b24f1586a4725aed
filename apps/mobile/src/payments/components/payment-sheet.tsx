import { nprLabel } from "@futsal/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { errorMessage, isRefusal } from "@/api";
import { useServerInfo } from "@/auth";
import {
  Badge,
  Button,
  Ground,
  Notice,
  OfflineNotice,
  Pinstripes,
  Sheet,
  Text,
} from "@/components/ui";
import { useConnection } from "@/lib/connection";

export const NEEDS_CONNECTION = "Booking and payment need a connection.";

const NO_ANSWER =
  "No answer came, so this may have gone through. Confirming again never charges you twice.";
const CHECKING = "No answer yet. We're finding out what happened, and you won't be charged twice.";

type PaymentSummaryProps = { amountNpr: number; purpose: string; detail: string };

export function PaymentSummary({ amountNpr, purpose, detail }: PaymentSummaryProps) {
  const isTest = useServerInfo().data?.in_app_payment === "test";
  return (
    <Ground tone="dark" className="overflow-hidden rounded-card bg-night">
      <Pinstripes />
      <View className="items-center gap-3 px-5 py-6">
        <View className="items-center">
          <Text variant="overline" tone="muted">
            {purpose}
          </Text>
          <Text variant="display" tone="action">
            {nprLabel(amountNpr)}
          </Text>
          <Text variant="small" className="text-center">
            {detail}
          </Text>
        </View>
        {isTest && <Badge icon="flask" label="Test payment: no real money" />}
      </View>
    </Ground>
  );
}

type PayButtonProps = {
  label?: string;
  busy: boolean;
  /** The first try went unanswered, and the app is asking again by itself. */
  checking?: boolean;
  error?: unknown;
  onConfirm: () => void;
};

/** The button that commits a player, under whatever stands in its way. */
export function PayButton({ label = "Confirm", busy, checking, error, onConfirm }: PayButtonProps) {
  const isOffline = useConnection() === "offline";
  return (
    <>
      {checking ? (
        <Notice icon="sync" message={CHECKING} />
      ) : (
        <OfflineNotice message={NEEDS_CONNECTION} className="rounded-control" />
      )}
      {Boolean(error) &&
        (isRefusal(error) ? (
          <Notice tone="danger" message={errorMessage(error)} />
        ) : (
          <Notice message={NO_ANSWER} />
        ))}
      <Button
        label={checking ? "Checking…" : label}
        busy={busy}
        disabled={isOffline && !busy}
        onPress={onConfirm}
      />
    </>
  );
}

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
