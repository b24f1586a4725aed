import { useLocalSearchParams } from "expo-router";
import { RepeatScreen } from "@/bookings";

export default function RepeatRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RepeatScreen id={id} />;
}
