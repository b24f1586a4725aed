import { useLocalSearchParams } from "expo-router";
import { MoveScreen } from "@/bookings";

export default function MoveRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MoveScreen id={id} />;
}
