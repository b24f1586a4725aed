import { Chat, defaultTheme, type Theme } from "@flyerhq/react-native-chat-ui";
import { clockLabel, nepalDateOf, relativeDateLabel, toInstant } from "@futsal/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { isRefusal, itemsOf } from "@/api";
import { EmptyCard, QueryView, ScreenScroll } from "@/components/ui";
import { serverNow } from "@/lib/clock";
import { useOutbox } from "@/lib/outbox";
import { fonts, grounds } from "@/theme";
import { messageOutbox, threadQuery } from "../api";
import { toBubbles } from "../bubbles";
import { useMarkAsRead } from "../hooks";
import { BubbleText } from "./bubble-text";
import { UnsentSheet } from "./unsent-sheet";

const { action, ground, muted, sunken } = grounds.light;

const THEME: Theme = {
  ...defaultTheme,
  borders: { ...defaultTheme.borders, messageBorderRadius: 18 },
  colors: { ...defaultTheme.colors, background: ground, primary: action, secondary: sunken },
  fonts: {
    ...defaultTheme.fonts,
    dateDividerTextStyle: { color: muted, fontFamily: fonts.semibold, fontSize: 12 },
  },
};

function dividerText(time: number) {
  const instant = toInstant(time);
  return `${relativeDateLabel(nepalDateOf(instant), serverNow())}, ${clockLabel(instant)}`;
}

type ThreadProps = {
  id: string;
  userId: string;
  /** The box to write in. */
  children: ReactNode;
};

export function Thread({ id, userId, children }: ThreadProps) {
  const thread = useInfiniteQuery(threadQuery(id));
  const stored = itemsOf(thread.data);
  const unsent = useOutbox(messageOutbox).filter(({ item }) => item.conversation_id === id);
  const bubbles = toBubbles(stored, unsent, userId);
  const [failedId, setFailedId] = useState<string>();
  const failed = unsent.find(({ item, failure }) => failure && item.id === failedId);
  useMarkAsRead(id, stored);

  return (
    <>
      {bubbles.length > 0 ? (
        <Chat
          theme={THEME}
          user={{ id: userId }}
          messages={bubbles}
          renderTextMessage={(message) => <BubbleText message={message} />}
          customDateHeaderText={dividerText}
          isLastPage={!thread.hasNextPage}
          onEndReached={async () => void (await thread.fetchNextPage({ cancelRefetch: false }))}
          onMessagePress={({ id, metadata }) => metadata?.mark === "failed" && setFailedId(id)}
          // The library's own box empties itself even when a message is too long to send.
          customBottomComponent={() => null}
          onSendPress={() => undefined}
        />
      ) : (
        <ScreenScroll>
          <QueryView query={thread}>
            {() => (
              <EmptyCard icon="chatbubble-outline" title="No messages yet" message="Say namaste." />
            )}
          </QueryView>
        </ScreenScroll>
      )}
      {(thread.data || !isRefusal(thread.error)) && children}
      {failed && <UnsentSheet entry={failed} onClose={() => setFailedId(undefined)} />}
    </>
  );
}
