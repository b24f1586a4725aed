import { useState } from "react";
import { Pressable, View } from "react-native";
import { type GestureProps, withGestures } from "@/components/ui";
import { type Crowd, PIN_ROOM } from "./crowds";
import type { MapLayerProps, MapPin } from "./map-layer";
import { crowdLabel, PinFace } from "./pin-face";
import { PlanDrawing } from "./plan-drawing";
import { draggedBy, isInSight, type Pixel, pixelOf, pointAt, zoomedBy } from "./viewport";

const UNMOVED: Pixel = { x: 0, y: 0 };

type PlanPinProps = MapLayerProps & GestureProps & { crowd: Crowd<MapPin> };

function PlanPin({ view, crowd, chosenId, onCrowdPress, onPinMove, kit }: PlanPinProps) {
  const { Gesture, GestureDetector } = kit;
  const [dragged, setDragged] = useState(UNMOVED);
  const at = pixelOf(view, crowd.lead);
  const drag = Gesture.Pan()
    .enabled(onPinMove !== undefined)
    .minDistance(1)
    .runOnJS(true)
    .onUpdate(({ translationX: x, translationY: y }) => setDragged({ x, y }))
    .onEnd(({ translationX, translationY }) =>
      onPinMove?.(pointAt(view, { x: at.x + translationX, y: at.y + translationY })),
    )
    .onFinalize(() => setDragged(UNMOVED));

  return (
    <GestureDetector gesture={drag}>
      <Pressable
        role={onCrowdPress ? "button" : "img"}
        aria-label={crowdLabel(crowd)}
        onPress={() => onCrowdPress?.(crowd)}
        className="absolute items-center justify-end active:opacity-70"
        style={{
          ...PIN_ROOM,
          left: at.x + dragged.x - PIN_ROOM.width / 2,
          top: at.y + dragged.y - PIN_ROOM.height,
        }}
      >
        <PinFace crowd={crowd} chosen={crowd.lead.id === chosenId} />
      </Pressable>
    </GestureDetector>
  );
}

function Plan(props: MapLayerProps & GestureProps) {
  const { Gesture, GestureDetector } = props.kit;
  const { view, crowds, here, onMove, onGroundPress } = props;
  const inSight = crowds.filter(({ lead }) => isInSight(view, lead));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX: x, changeY: y }) => onMove((from) => draggedBy(from, { x, y })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onMove((from) => zoomedBy(from, scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => onGroundPress(pointAt(view, touch)));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} className="absolute inset-0">
        <GestureDetector gesture={tap}>
          <View collapsable={false}>
            <PlanDrawing view={view} crowds={inSight} here={here} />
          </View>
        </GestureDetector>
        {inSight.map((crowd) => (
          <PlanPin key={crowd.lead.id} {...props} crowd={crowd} />
        ))}
      </View>
    </GestureDetector>
  );
}

/** The pins on a drawn plan of the areas, for wherever there is no street map. */
export const PlanMap = withGestures<MapLayerProps>(Plan);
