import type { ReactNode } from "react";
import { Button } from "./button";
import { RequestFailure } from "./field";
import { Sheet } from "./sheet";
import { Text } from "./text";

type ConfirmSheetProps = {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Not now",
  destructive,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const footer = (
    <>
      <RequestFailure error={error} />
      <Button
        variant={destructive ? "danger" : "primary"}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button variant="ghost" label={cancelLabel} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
