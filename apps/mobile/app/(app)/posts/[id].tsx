import { useLocalSearchParams } from "expo-router";
import { PostScreen } from "@/feed";

export default function PostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostScreen id={id} />;
}
