import { useLocalSearchParams } from "expo-router";
import { BookingScreen } from "@/bookings";

export default function BookingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen id={id} />;
}
