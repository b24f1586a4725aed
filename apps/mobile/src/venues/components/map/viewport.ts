// A flat projection, which at the size of a city is as good as the street map's own.
import type { MapBounds } from "@futsal/core";
import type { Point } from "@/lib/location";

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };
/** The place in the middle, and the pixels to a degree of latitude. */
export type Viewport = Point & Size & { scale: number };

export const KATHMANDU: Point = { lat: 27.7, lng: 85.324 };

const COUNTRY_SCALE = 30;
const NEIGHBOURHOOD_SCALE = 8000;
export const STREET_SCALE = 200_000;
/** Room for a pin that stands at the edge. */
const MARGIN = 52;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);
const narrowingAt = (lat: number) => Math.cos((lat * Math.PI) / 180);

export const pixelOf = (view: Viewport, { lat, lng }: Point): Pixel => ({
  x: view.width / 2 + (lng - view.lng) * view.scale * narrowingAt(view.lat),
  y: view.height / 2 - (lat - view.lat) * view.scale,
});

export const pointAt = (view: Viewport, { x, y }: Pixel): Point => ({
  lat: clamp(view.lat - (y - view.height / 2) / view.scale, -85, 85),
  lng: clamp(view.lng + (x - view.width / 2) / view.scale / narrowingAt(view.lat), -180, 180),
});

export function boundsOf(view: Viewport): MapBounds {
  const { lat: north, lng: west } = pointAt(view, { x: 0, y: 0 });
  const { lat: south, lng: east } = pointAt(view, { x: view.width, y: view.height });
  return { south, west, north, east };
}

export function viewOf({ south, west, north, east }: MapBounds, size: Size): Viewport {
  const lat = (south + north) / 2;
  const scale = size.width / (east - west) / narrowingAt(lat);
  return { ...size, lat, lng: (west + east) / 2, scale };
}

export function isInSight(view: Viewport, point: Point) {
  const { x, y } = pixelOf(view, point);
  return x > -MARGIN && x < view.width + MARGIN && y > -MARGIN && y < view.height + MARGIN;
}

export const draggedBy = (view: Viewport, { x, y }: Pixel): Viewport => ({
  ...view,
  ...pointAt(view, { x: view.width / 2 - x, y: view.height / 2 - y }),
});

export const zoomedBy = (view: Viewport, factor: number): Viewport => ({
  ...view,
  scale: clamp(view.scale * factor, COUNTRY_SCALE, STREET_SCALE),
});

function extentOf(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: max - min };
}

/** The closest view that holds all the points. */
export function viewAround(points: Point[], size: Size, closest = NEIGHBOURHOOD_SCALE): Viewport {
  if (points.length === 0) return viewAround([KATHMANDU], size, closest / 2);
  const lats = extentOf(points.map((point) => point.lat));
  const lngs = extentOf(points.map((point) => point.lng));
  const roomIn = (pixels: number) => Math.max(pixels - 2 * MARGIN, 1);
  const scale = Math.min(
    roomIn(size.height) / lats.span,
    roomIn(size.width) / lngs.span / narrowingAt(lats.middle),
  );
  return {
    ...size,
    lat: lats.middle,
    lng: lngs.middle,
    scale: clamp(scale, COUNTRY_SCALE, closest),
  };
}

/** A street map settles near the view that it was asked for, never exactly on it. */
export function looksTheSame(view: Viewport, other: Viewport) {
  const { x, y } = pixelOf(view, other);
  const shift = Math.hypot(x - view.width / 2, y - view.height / 2);
  return shift < 8 && Math.abs(Math.log2(other.scale / view.scale)) < 0.2;
}
