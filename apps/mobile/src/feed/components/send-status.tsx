import { View } from "react-native";
import { Button, Icon, Notice, Spinner, Text } from "@/components/ui";
import { useConnection } from "@/lib/connection";

type SendStatusProps = {
  failure?: string;
  /** How much of a picture has gone, from 0 to 1. */
  share?: number;
  onRetry: () => void;
  /** Takes it out of the outbox and back to where it was written. */
  onEdit: () => void;
};

export function SendStatus({ failure, share, onRetry, onEdit }: SendStatusProps) {
  const connection = useConnection();

  if (failure) {
    return (
      <View className="gap-2">
        <Notice tone="danger" icon="alert-circle" message={`Not sent. ${failure}`} />
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            size="small"
            label="Edit"
            onPress={onEdit}
            className="flex-1"
          />
          <Button size="small" label="Retry" onPress={onRetry} className="flex-1" />
        </View>
      </View>
    );
  }

  const isSending = connection === "online";
  const percent = Math.round((share ?? 0) * 100);
  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      {isSending ? <Spinner /> : <Icon name="time-outline" size={18} tone="muted" />}
      <Text variant="small" weight="semibold" tone="muted" className="mr-auto shrink">
        {isSending ? "Sending…" : "Waiting for a connection"}
      </Text>
      {isSending && share !== undefined && (
        <View
          role="progressbar"
          aria-label="Uploading the picture"
          aria-valuenow={percent}
          className="h-1.5 flex-1 overflow-hidden rounded-full bg-action-soft"
        >
          <View className="h-full rounded-full bg-action" style={{ width: `${percent}%` }} />
        </View>
      )}
      {connection === "offline" && (
        <Button variant="ghost" size="small" label="Edit" onPress={onEdit} />
      )}
    </View>
  );
}
