import { useLocalSearchParams } from "expo-router";
import { HourPickerScreen } from "@/feed";

export default function HourPickerRoute() {
  const { venue_id } = useLocalSearchParams<{ venue_id: string }>();
  return <HourPickerScreen venueId={venue_id} />;
}
