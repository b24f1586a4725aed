import type { NewMessage } from "@futsal/core";
import { Button, Sheet, Text } from "@/components/ui";
import type { OutboxEntry } from "@/lib/outbox";
import { messageOutbox } from "../api";

type UnsentSheetProps = { entry: OutboxEntry<NewMessage>; onClose: () => void };

export function UnsentSheet({ entry, onClose }: UnsentSheetProps) {
  function choose(action: "retry" | "discard") {
    onClose();
    void messageOutbox[action](entry.item.id);
  }
  const footer = (
    <>
      <Button label="Send again" onPress={() => choose("retry")} />
      <Button label="Delete message" variant="danger" onPress={() => choose("discard")} />
    </>
  );
  return (
    <Sheet open title="Message not sent" footer={footer} onClose={onClose}>
      <Text tone="muted">{entry.failure}</Text>
    </Sheet>
  );
}
