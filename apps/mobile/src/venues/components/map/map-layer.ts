import type { Point } from "@/lib/location";
import type { Crowd } from "./crowds";
import type { Viewport } from "./viewport";

/** With a price it is drawn as a price tag, and otherwise as a plain pin. */
export type MapPin = Point & { id: string; title: string; price_npr?: number };

/** What the street map and the plan are both given to draw. */
export type MapLayerProps = {
  view: Viewport;
  crowds: Crowd<MapPin>[];
  chosenId?: string;
  /** Where the user is. */
  here?: Point;
  /** A picture only, which lets the page scroll over it. */
  still?: boolean;
  onMove: (change: (view: Viewport) => Viewport) => void;
  onCrowdPress?: (crowd: Crowd<MapPin>) => void;
  onGroundPress: (point: Point) => void;
  onPinMove?: (point: Point) => void;
};
