import type { MapBounds } from "@futsal/core";
import { around, distance } from "geokdbush";
import KDBush from "kdbush";

const PLACES_PER_LEAF = 16;
const FIRST_RING = 40;
const RING_GROWTH = 3;

export type Position = { lat: number; lng: number };

export const metresBetween = (a: Position, b: Position) =>
  Math.round(1000 * distance(a.lng, a.lat, b.lng, b.lat));

export const isWithin = ({ lat, lng }: Position, { south, west, north, east }: MapBounds) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export class PlaceIndex<Place extends Position> {
  readonly #tree: KDBush;

  constructor(private readonly places: Place[]) {
    this.#tree = new KDBush(places.length, PLACES_PER_LEAF);
    for (const { lng, lat } of places) this.#tree.add(lng, lat);
    this.#tree.finish();
  }

  /** Searches ever wider rings, so it costs only as much as is taken of it. */
  *nearestFirst({ lng, lat }: Position) {
    for (let passed = 0, ring = FIRST_RING; ; passed = ring, ring *= RING_GROWTH) {
      const nearest = around(this.#tree, lng, lat, ring);
      for (const index of nearest.slice(passed)) yield this.places[index]!;
      if (nearest.length < ring) return;
    }
  }
}
