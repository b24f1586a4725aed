import { useLocalSearchParams } from "expo-router";
import { EditVenueScreen } from "@/owner";

export default function EditVenueRoute() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <EditVenueScreen venueId={venueId} />;
}
