import { useLocalSearchParams } from "expo-router";
import { ThreadScreen } from "@/chat";

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} id={id} />;
}
