import type { MapBounds } from "@futsal/core";
import { around, distance } from "geokdbush";
import KDBush from "kdbush";

const PLACES_PER_LEAF = 16;
const FIRST_RING = 48;

export type Position = { lat: number; lng: number };

export const metresBetween = (a: Position, b: Position) =>
  Math.round(1000 * distance(a.lng, a.lat, b.lng, b.lat));

export const isWithin = ({ lat, lng }: Position, { south, west, north, east }: MapBounds) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** Indexes places, and returns a walk through them that costs only as much as is taken of it. */
export function outwardWalk<Place extends Position>(places: Place[]) {
  const tree = new KDBush(places.length, PLACES_PER_LEAF);
  for (const { lng, lat } of places) tree.add(lng, lat);
  tree.finish();

  return function* nearestFirst({ lng, lat }: Position) {
    for (let passed = 0, ring = FIRST_RING; passed < places.length; passed = ring, ring *= 6) {
      for (const place of around(tree, lng, lat, ring).slice(passed)) yield places[place]!;
    }
  };
}
