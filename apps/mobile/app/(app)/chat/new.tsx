import type { NewConversation } from "@futsal/core";
import { useLocalSearchParams } from "expo-router";
import { NewThreadScreen } from "@/chat";

export default function NewThreadRoute() {
  const { user_id, venue_id } = useLocalSearchParams<NewConversation>();
  return <NewThreadScreen user_id={user_id} venue_id={venue_id} />;
}
