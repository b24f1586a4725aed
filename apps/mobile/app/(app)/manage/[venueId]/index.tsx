import { useLocalSearchParams } from "expo-router";
import { VenueHubScreen } from "@/owner";

export default function VenueHubRoute() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <VenueHubScreen venueId={venueId} />;
}
