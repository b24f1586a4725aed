import { newMessage } from "@futsal/core";
import { TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { newId } from "@/api";
import { FieldError, IconButton, Notice } from "@/components/ui";
import { privateStore } from "@/lib/device-store";
import { useColors } from "@/theme";
import { messageOutbox } from "../api";

const useDrafts = privateStore<Partial<Record<string, string>>>("message-drafts", {});

type MessageBoxProps = { conversationId: string; closed: boolean };

export function MessageBox({ conversationId, closed }: MessageBoxProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-1.5 border-t border-line px-5 pt-2.5"
      style={{ paddingBottom: bottom + 10 }}
    >
      {closed ? (
        <Notice tone="neutral" message="You can no longer message this person." />
      ) : (
        <Draft conversationId={conversationId} />
      )}
    </View>
  );
}

function Draft({ conversationId }: Pick<MessageBoxProps, "conversationId">) {
  const colors = useColors();
  const draft = useDrafts((drafts) => drafts[conversationId] ?? "");
  const setDraft = (text?: string) => useDrafts.setState({ [conversationId]: text });
  const { data: body, error } = newMessage.shape.body.safeParse(draft);

  function send() {
    if (!body) return;
    void messageOutbox.add({ id: newId(), conversation_id: conversationId, body });
    setDraft(undefined);
  }

  return (
    <>
      {draft.trim() !== "" && <FieldError message={error?.issues[0]?.message} />}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          cursorColor={colors.action}
          value={draft}
          onChangeText={setDraft}
          className="max-h-32 min-h-11 flex-1 rounded-card bg-sunken px-4 py-2.5 font-regular text-[16px] text-ink placeholder:text-muted web:outline-action web:[field-sizing:content]"
        />
        <IconButton icon="send" label="Send" variant="primary" disabled={!body} onPress={send} />
      </View>
    </>
  );
}
