import { useLocalSearchParams } from "expo-router";
import { useComingGames } from "@/bookings";
import { VenueHeart } from "@/search";
import { VenueScreen } from "@/venues";

export default function VenueRoute() {
  const { id, date, hour } = useLocalSearchParams<{ id: string; date?: string; hour?: string }>();
  return (
    <VenueScreen
      key={id}
      id={id}
      date={date}
      hour={hour ? Number(hour) : undefined}
      ownGames={useComingGames()}
      heart={<VenueHeart id={id} />}
    />
  );
}
