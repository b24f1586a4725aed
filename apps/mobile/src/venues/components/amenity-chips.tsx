import { AMENITIES, AMENITY_LABELS, type Amenity } from "@futsal/core";
import { View } from "react-native";
import { Chip, Section } from "@/components/ui";
import { AMENITY_ICONS } from "../amenity-icons";

type AmenityChipsProps = { value?: Amenity[]; onChange: (value: Amenity[]) => void };

export function AmenityChips({ value = [], onChange }: AmenityChipsProps) {
  const toggle = (amenity: Amenity) =>
    onChange(AMENITIES.filter((each) => value.includes(each) !== (each === amenity)));
  return (
    <Section title="Amenities">
      <View className="flex-row flex-wrap gap-2">
        {AMENITIES.map((amenity) => (
          <Chip
            key={amenity}
            label={AMENITY_LABELS[amenity]}
            icon={AMENITY_ICONS[amenity]}
            selected={value.includes(amenity)}
            onPress={() => toggle(amenity)}
          />
        ))}
      </View>
    </Section>
  );
}
