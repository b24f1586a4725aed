import type { Point } from "@/lib/location";

/** About 15 km, and about 3 km. */
const TOWN_DEGREES = 0.14;
const CENTRE_DEGREES = 0.03;
const PINS_AT_A_GLANCE = 12;

export const degreesBetween = (a: Point, b: Point) => Math.hypot(a.lat - b.lat, a.lng - b.lng);

/**
 * The places for a map to open on: those nearest the user, or else where most of them are.
 * Fitting Kathmandu and Pokhara together would show neither.
 */
export function townOf(places: Point[], here?: Point): Point[] {
  const within = (degrees: number, middle: Point) =>
    places.filter((place) => degreesBetween(place, middle) < degrees);
  const nearestTo = (middle: Point) =>
    within(TOWN_DEGREES, middle)
      .sort((a, b) => degreesBetween(a, middle) - degreesBetween(b, middle))
      .slice(0, PINS_AT_A_GLANCE);

  const nearby = here ? nearestTo(here) : [];
  if (here && nearby.length > 0) return [here, ...nearby];
  const neighbours = places.map((place) => within(CENTRE_DEGREES, place).length);
  const busiest = places[neighbours.indexOf(Math.max(...neighbours))];
  return busiest ? nearestTo(busiest) : [];
}
