import { useLocalSearchParams } from "expo-router";
import { ComposerScreen } from "@/feed";

export default function NewPostRoute() {
  const { match_id } = useLocalSearchParams<{ match_id?: string }>();
  return <ComposerScreen matchId={match_id} />;
}
