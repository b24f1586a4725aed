import { newMessage } from "@futsal/core";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { newId } from "@/api";
import { Notice, SendBox } from "@/components/ui";
import { privateStore } from "@/lib/device-store";
import { messageOutbox } from "../api";

const useDrafts = privateStore<Partial<Record<string, string>>>("message-drafts", {});

type MessageBoxProps = { conversationId: string; closed: boolean };

export function MessageBox({ conversationId, closed }: MessageBoxProps) {
  const paddingBottom = useSafeAreaInsets().bottom + 10;
  const draft = useDrafts((drafts) => drafts[conversationId] ?? "");
  const setDraft = (text?: string) => useDrafts.setState({ [conversationId]: text });

  function send(body: string) {
    // The second tap of a double tap finds the draft gone.
    if (!useDrafts.getState()[conversationId]) return;
    void messageOutbox.add({ id: newId(), conversation_id: conversationId, body });
    setDraft(undefined);
  }

  return (
    <View className="gap-1.5 border-t border-line px-5 pt-2.5" style={{ paddingBottom }}>
      {closed ? (
        <Notice tone="neutral" message="You can no longer message this person." />
      ) : (
        <SendBox
          aria-label="Message"
          placeholder="Write a message"
          rule={newMessage.shape.body}
          value={draft}
          onChangeText={setDraft}
          onSend={send}
        />
      )}
    </View>
  );
}
