import { useLocalSearchParams } from "expo-router";
import { CourtEditorScreen } from "@/owner";

export default function CourtEditorRoute() {
  const { venueId, id } = useLocalSearchParams<{ venueId: string; id?: string }>();
  return <CourtEditorScreen venueId={venueId} courtId={id} />;
}
