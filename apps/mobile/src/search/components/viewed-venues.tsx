import { View } from "react-native";
import { Row, RowGroup } from "@/components/ui";
import { openVenue, viewedVenues } from "@/venues";

type ViewedVenuesProps = { className?: string };

/** What there is to read when a search cannot be answered. */
export function ViewedVenues({ className }: ViewedVenuesProps) {
  const venues = viewedVenues();
  if (venues.length === 0) return null;
  return (
    <View className={className}>
      <RowGroup title="Viewed lately">
        {venues.map(({ id, name, area }) => (
          <Row
            key={id}
            icon="football-outline"
            label={name}
            detail={area}
            onPress={() => openVenue(id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
