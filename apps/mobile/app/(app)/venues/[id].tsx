import { useLocalSearchParams } from "expo-router";
import { VenueScreen } from "@/venues";

export default function VenueRoute() {
  const { id, date, hour } = useLocalSearchParams<{ id: string; date?: string; hour?: string }>();
  return <VenueScreen key={id} id={id} date={date} hour={hour ? Number(hour) : undefined} />;
}
