import { useLocalSearchParams } from "expo-router";
import { useUser } from "@/auth";
import { BookingScreen } from "@/bookings";
import { CounterScreen } from "@/owner";

export default function BookingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useUser()?.role === "owner" ? <CounterScreen id={id} /> : <BookingScreen id={id} />;
}
