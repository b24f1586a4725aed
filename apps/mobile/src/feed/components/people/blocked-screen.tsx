import { useInfiniteQuery } from "@tanstack/react-query";
import { SignedInOnly } from "@/auth";
import { Card, EmptyCard, ListScreen, PagedList, PersonAvatar, Row } from "@/components/ui";
import { blockedQuery } from "../../queries";
import { UnblockButton } from "./unblock-button";

function BlockedList() {
  return (
    <PagedList
      query={useInfiniteQuery(blockedQuery)}
      renderItem={(person) => (
        <Card flush>
          <Row
            label={person.display_name}
            leading={<PersonAvatar person={person} />}
            trailing={<UnblockButton key={person.id} person={person} />}
          />
        </Card>
      )}
      empty={
        <EmptyCard
          icon="happy-outline"
          title="Nobody is blocked"
          message="To block someone, tap their name in the feed."
        />
      }
    />
  );
}

export function BlockedScreen() {
  return (
    <ListScreen back title="Blocked users">
      <SignedInOnly reason="see who you have blocked">
        <BlockedList />
      </SignedInOnly>
    </ListScreen>
  );
}
