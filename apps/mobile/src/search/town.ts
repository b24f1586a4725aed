import type { Point } from "@/lib/location";

/** About 15 km. */
const TOWN_DEGREES = 0.14;

export const degreesBetween = (a: Point, b: Point) => Math.hypot(a.lat - b.lat, a.lng - b.lng);

/**
 * The places for a map to open on: those around the user, or else the town with the most.
 * Fitting Kathmandu and Pokhara together would show neither.
 */
export function townOf(places: Point[], here?: Point): Point[] {
  const around = (middle: Point) =>
    places.filter((place) => degreesBetween(place, middle) < TOWN_DEGREES);
  if (here && around(here).length > 0) return [here, ...around(here)];
  return places.map(around).reduce((most, town) => (town.length > most.length ? town : most), []);
}
