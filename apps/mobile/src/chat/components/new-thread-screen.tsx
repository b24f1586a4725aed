import { links, type NewConversation } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { SignedInOnly } from "@/auth";
import { ListScreen, QueryView } from "@/components/ui";
import { openConversation } from "../api";

function Opening(wish: NewConversation) {
  // Opening a conversation twice finds the same one, so it can be treated as a read.
  const opening = useQuery({
    queryKey: ["opening-conversation", wish],
    queryFn: () => openConversation(wish),
  });
  return (
    <QueryView query={opening} className="p-5">
      {({ id }) => <Redirect href={links.conversation(id)} />}
    </QueryView>
  );
}

export function NewThreadScreen(wish: NewConversation) {
  return (
    <ListScreen back title="Chat">
      <SignedInOnly reason="send a message">
        <Opening {...wish} />
      </SignedInOnly>
    </ListScreen>
  );
}
