import type { CourtFormat, Surface } from "../api/courts";
import type { Amenity } from "../api/venues";
import { clockHours, type ClockTime, type Weekday } from "../rules/time";

export const AMENITY_LABELS: Record<Amenity, string> = {
  parking: "Parking",
  changing_room: "Changing room",
  showers: "Showers",
  drinking_water: "Drinking water",
  cafe: "Café",
  floodlights: "Floodlights",
  covered: "Covered",
  seating: "Seating",
  wifi: "Wi-Fi",
  first_aid: "First aid",
  equipment_rental: "Kit for hire",
};

export const SURFACE_LABELS: Record<Surface, string> = {
  artificial_turf: "Artificial turf",
  wood: "Wood",
  rubber: "Rubber",
  concrete: "Concrete",
};

export const WEEKDAY_LABELS: Record<Weekday, string> = {
  sun: "Sunday",
  mon: "Monday",
  tue: "Tuesday",
  wed: "Wednesday",
  thu: "Thursday",
  fri: "Friday",
  sat: "Saturday",
};

export const formatLabel = (format: CourtFormat) => `${format}-a-side`;

/** `6 pm`, `5:30 am`, `midnight` */
export function clockTimeLabel(time: ClockTime) {
  if (clockHours(time) % 24 === 0) return "midnight";
  const hour = Math.floor(clockHours(time));
  const minutes = time.endsWith(":00") ? "" : time.slice(2);
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? "am" : "pm"}`;
}

/** `850 m`, `2.4 km`, `143 km`: no finer than a phone's position is. */
export function distanceLabel(metres: number) {
  const rounded = Math.max(50, Math.round(metres / 50) * 50);
  if (rounded < 1000) return `${rounded} m`;
  return `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))} km`;
}
