import { useLocalSearchParams } from "expo-router";
import { PublicMatchScreen } from "@/matches";

export default function PublicMatchRoute() {
  const { id, join } = useLocalSearchParams<{ id: string; join?: string }>();
  return <PublicMatchScreen id={id} wantsToJoin={join !== undefined} />;
}
