import type { Point } from "@/lib/location";
import { type Pixel, pixelOf, type Size, type Viewport } from "./viewport";

/** Places too close to draw apart. The first of them is drawn, and stands for all. */
export type Crowd<Place> = { lead: Place; members: Place[] };

export const PIN_ROOM: Size = { width: 76, height: 46 };

export const overlap = (a: Pixel, b: Pixel, room: Size) =>
  Math.abs(a.x - b.x) < room.width && Math.abs(a.y - b.y) < room.height;

/** Gathers places, the most important first, so that each lead has `room` to itself. */
export function gather<Place extends Point>(places: Place[], view: Viewport, room: Size) {
  const crowds: (Crowd<Place> & Pixel)[] = [];
  for (const place of places) {
    const at = pixelOf(view, place);
    const near = crowds.find((crowd) => overlap(crowd, at, room));
    if (near) near.members.push(place);
    else crowds.push({ ...at, lead: place, members: [place] });
  }
  return crowds;
}
