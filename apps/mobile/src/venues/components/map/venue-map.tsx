import type { MapBounds } from "@futsal/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui";
import type { Point } from "@/lib/location";
import { type Crowd, gather, PIN_ROOM } from "./crowds";
import type { MapLayerProps, MapPin } from "./map-layer";
import { StreetMap } from "./street-map";
import {
  boundsOf,
  type Size,
  STREET_SCALE,
  viewAround,
  viewOf,
  type Viewport,
  zoomedBy,
} from "./viewport";

type MapProps = Pick<MapLayerProps, "chosenId" | "here" | "still" | "onPinMove"> & {
  pins: MapPin[];
  /** The places to bring into view whenever they change. With none, the map stays where it is. */
  focus: Point[];
  /** What to show at first, in place of `focus`. */
  startOn?: MapBounds;
  /** Gets nothing when the user taps beside the pins. */
  onChoose?: (id: string | undefined) => void;
  /** Drawn over the map once the user has moved it. */
  whenMoved?: (bounds: MapBounds) => ReactNode;
};

type SizedMapProps = MapProps & { size: Size };

function useViewport({ size, focus, startOn }: SizedMapProps) {
  const aim = focus.map(({ lat, lng }) => [lat, lng]).join();
  const [lastAim, setLastAim] = useState(aim);
  const [view, setView] = useState(startOn ? viewOf(startOn, size) : viewAround(focus, size));
  const [moved, setMoved] = useState(false);
  if (aim !== lastAim) {
    setLastAim(aim);
    setMoved(false);
    if (aim) setView(viewAround(focus, size));
  }

  function move(change: (view: Viewport) => Viewport) {
    setView((last) => change({ ...last, ...size }));
    setMoved(true);
  }
  const centreOn = ({ lat, lng }: Point) => setView({ ...view, lat, lng });
  return { view: { ...view, ...size }, moved, move, centreOn };
}

function SizedMap(props: SizedMapProps) {
  const { pins, size, onChoose, whenMoved, ...layer } = props;
  const { view, moved, move, centreOn } = useViewport(props);
  const rankOf = (pin: MapPin) => (pin.id === layer.chosenId ? 0 : (pin.price_npr ?? 0));
  const ranked = [...pins].sort((a, b) => rankOf(a) - rankOf(b));
  const zoom = (factor: number) => move((from) => zoomedBy(from, factor));

  /** Zooms in until a crowd parts. Venues that share one spot are chosen in turn. */
  function open({ lead, members }: Crowd<MapPin>) {
    if (members.length > 1 && view.scale < STREET_SCALE) {
      const around = viewAround(members, size, STREET_SCALE);
      return move(() => ({ ...around, scale: Math.max(around.scale, zoomedBy(view, 1.5).scale) }));
    }
    centreOn(lead);
    const ids = members.map(({ id }) => id).sort();
    onChoose?.(ids[(ids.findIndex((id) => id === layer.chosenId) + 1) % ids.length]);
  }

  return (
    <>
      <StreetMap
        {...layer}
        view={view}
        crowds={gather(ranked, view, PIN_ROOM)}
        onMove={move}
        onCrowdPress={onChoose && open}
        onGroundPress={layer.onPinMove ?? (() => onChoose?.(undefined))}
      />
      {!layer.still && (
        <View className="absolute right-3 top-3 rounded-full border border-line bg-ground">
          <IconButton variant="plain" icon="add" label="Zoom in" onPress={() => zoom(2)} />
          <IconButton variant="plain" icon="remove" label="Zoom out" onPress={() => zoom(1 / 2)} />
        </View>
      )}
      {moved && whenMoved?.(boundsOf(view))}
    </>
  );
}

type VenueMapProps = MapProps & { label: string; className?: string };

export function VenueMap({ label, className = "", ...map }: VenueMapProps) {
  const [size, setSize] = useState<Size>();
  // A screen that lies under another measures nothing on the web, and keeps its view.
  const measure = ({ width, height }: Size) => height > 0 && setSize({ width, height });
  return (
    <View
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
      className={`overflow-hidden bg-sunken ${map.still ? "pointer-events-none" : ""} ${className}`}
    >
      {size && <SizedMap {...map} size={size} />}
    </View>
  );
}
