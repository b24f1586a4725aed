import { links } from "@futsal/core";
import { router } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SignedInOnly, useUser } from "@/auth";
import { IconButton, KeyboardAvoidingView, ListScreen } from "@/components/ui";
import { useConversation } from "../hooks";
import { MessageBox } from "./message-box";
import { Thread } from "./thread";

type ThreadScreenProps = { id: string };

export function ThreadScreen({ id }: ThreadScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const user = useUser();
  const conversation = useConversation(id);
  const { id: otherId, display_name = "Chat" } = conversation?.other_member ?? {};
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <ListScreen
        back
        title={display_name}
        subtitle={conversation?.venue_name ?? undefined}
        offline={{ message: "No connection. Messages go when it is back." }}
        actions={
          otherId && (
            <IconButton
              icon="person-outline"
              label={`About ${display_name}`}
              onPress={() => router.navigate(links.person(otherId))}
            />
          )
        }
      >
        <SignedInOnly reason="read your messages">
          {user && (
            <Thread id={id} userId={user.id}>
              <MessageBox conversationId={id} closed={otherId === null} />
            </Thread>
          )}
        </SignedInOnly>
      </ListScreen>
    </KeyboardAvoidingView>
  );
}
