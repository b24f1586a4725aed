import { useLocalSearchParams } from "expo-router";
import { NewMatchScreen } from "@/matches";

export default function NewMatchRoute() {
  const { booking_id } = useLocalSearchParams<{ booking_id: string }>();
  return <NewMatchScreen bookingId={booking_id} />;
}
