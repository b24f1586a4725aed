import { errorMessage, isRefusal } from "@/api";
import { Button, Notice, OfflineNotice } from "@/components/ui";
import { useConnection } from "@/lib/connection";

export const NEEDS_CONNECTION = "Booking and payment need a connection.";

const NO_ANSWER =
  "No answer came, so this may have gone through. Confirming again never charges you twice.";
const CHECKING = "No answer yet. We're finding out what happened, and you won't be charged twice.";

export type PayButtonProps = {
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
