import type { MapBounds } from "@futsal/core";

const EARTH_RADIUS_M = 6_371_000;

type Position = { lat: number; lng: number };
/** A position on a sphere of radius 1, from which distances need little trigonometry. */
export type SpherePoint = { x: number; y: number; z: number };

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const onSphere = ({ lat, lng }: Position): SpherePoint => ({
  x: Math.cos(radians(lat)) * Math.cos(radians(lng)),
  y: Math.cos(radians(lat)) * Math.sin(radians(lng)),
  z: Math.sin(radians(lat)),
});

export function metresBetween(a: SpherePoint, b: SpherePoint) {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  const halfChord = Math.sqrt(x * x + y * y + z * z) / 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord)));
}

export const isWithin = ({ lat, lng }: Position, { south, west, north, east }: MapBounds) =>
  lat >= south && lat <= north && lng >= west && lng <= east;
