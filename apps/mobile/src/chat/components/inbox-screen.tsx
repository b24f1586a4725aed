import { useInfiniteQuery } from "@tanstack/react-query";
import { useRefetchOnFocus } from "@/api";
import { ProfileButton, SignedInOnly, useUser } from "@/auth";
import { EmptyCard, ListScreen, PagedList, SkeletonList } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { inboxQuery } from "../api";
import { ConversationRow } from "./conversation-row";

const HOW_TO_START = {
  player: "Message an owner from their venue, or a player from a match or a post.",
  owner: "Players' questions about your venues arrive here.",
};

function Conversations() {
  const user = useUser();
  const now = useServerNow();
  const inbox = useInfiniteQuery(inboxQuery);
  useRefetchOnFocus(inbox.refetch);
  return (
    <PagedList
      flush
      gap={0}
      query={inbox}
      renderItem={(each) => <ConversationRow conversation={each} userId={user?.id} now={now} />}
      skeleton={<SkeletonList count={6} className="h-16" />}
      empty={
        <EmptyCard
          icon="chatbubbles-outline"
          title="No conversations yet"
          message={HOW_TO_START[user?.role ?? "player"]}
        />
      }
    />
  );
}

export function InboxScreen() {
  return (
    <ListScreen title="Inbox" actions={<ProfileButton />}>
      <SignedInOnly reason="read your messages">
        <Conversations />
      </SignedInOnly>
    </ListScreen>
  );
}
