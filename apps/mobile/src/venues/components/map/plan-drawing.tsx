import { distanceLabel } from "@futsal/core";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";
import { fonts, useColors } from "@/theme";
import { useAreas } from "../../areas";
import { gather, overlap, PIN_ROOM } from "./crowds";
import type { MapLayerProps } from "./map-layer";
import { isInSight, KATHMANDU, type Pixel, pixelOf, type Viewport } from "./viewport";

const METRES_PER_DEGREE = 111_200;
const AREA_RADIUS_M = 700;
const MIN_SQUARE = 36;
const NAME_ROOM = { width: 96, height: 20 };
const NAME_DROP = 14;

const pixelsFor = (view: Viewport, metres: number) => (metres * view.scale) / METRES_PER_DEGREE;

/** Squares of a round distance, such as 500 m or 2 km, that move with the ground. */
function gridOf(view: Viewport) {
  const least = Math.max(MIN_SQUARE / pixelsFor(view, 1), 50);
  const power = 10 ** Math.floor(Math.log10(least));
  const metres = power * ([1, 2, 5].find((step) => step * power >= least) ?? 10);
  const side = pixelsFor(view, metres);
  const origin = pixelOf(view, KATHMANDU);
  const lines = (through: number, length: number) =>
    Array.from({ length: length / side + 2 }, (_, index) => (through % side) + index * side);
  const path = [
    ...lines(origin.x, view.width).map((x) => `M${x} 0V${view.height}`),
    ...lines(origin.y, view.height).map((y) => `M0 ${y}H${view.width}`),
  ].join("");
  return { metres, side, path };
}

/** A name hangs below its place, and a pin stands above its own. */
const hides = (pin: Pixel, name: Pixel) =>
  overlap({ x: pin.x, y: pin.y - 28 }, name, { width: PIN_ROOM.width, height: 23 });

type PlanDrawingProps = Pick<MapLayerProps, "view" | "crowds" | "here">;

export function PlanDrawing({ view, crowds, here }: PlanDrawingProps) {
  const colors = useColors();
  const areas = useAreas();
  const grid = gridOf(view);
  const pins = crowds.map(({ lead }) => pixelOf(view, lead));
  const legible = areas.filter(
    (area) => isInSight(view, area) && !pins.some((pin) => hides(pin, pixelOf(view, area))),
  );
  const user = here && pixelOf(view, here);
  return (
    <Svg width={view.width} height={view.height}>
      {areas.map((area) => {
        const { x, y } = pixelOf(view, area);
        const radius = pixelsFor(view, AREA_RADIUS_M);
        return (
          <Circle key={area.name} cx={x} cy={y} r={radius} fill={colors.action} opacity={0.06} />
        );
      })}
      <Path d={grid.path} stroke={colors.line} />
      <Path d={`M16 32v4h${grid.side}v-4`} stroke={colors.muted} fill="none" />
      <G fill={colors.muted} fontFamily={fonts.semibold} fontSize={11}>
        <SvgText x={16} y={26}>
          {distanceLabel(grid.metres)}
        </SvgText>
        {gather(legible, view, NAME_ROOM).map(({ lead, x, y }) => (
          <SvgText key={lead.name} x={x} y={y + NAME_DROP} textAnchor="middle">
            {lead.name}
          </SvgText>
        ))}
      </G>
      {user && (
        <G fill={colors.success}>
          <Circle cx={user.x} cy={user.y} r={16} opacity={0.18} />
          <Circle cx={user.x} cy={user.y} r={7} stroke={colors.ground} strokeWidth={2.5} />
        </G>
      )}
    </Svg>
  );
}
