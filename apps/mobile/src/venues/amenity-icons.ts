import type { Amenity } from "@futsal/core";
import type { IconName } from "@/components/ui";

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  parking: "car-outline",
  changing_room: "shirt-outline",
  showers: "rainy-outline",
  drinking_water: "water-outline",
  cafe: "cafe-outline",
  floodlights: "bulb-outline",
  covered: "umbrella-outline",
  seating: "people-outline",
  wifi: "wifi-outline",
  first_aid: "medkit-outline",
  equipment_rental: "football-outline",
};
