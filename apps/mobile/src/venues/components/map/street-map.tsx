import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, {
  type Details,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";
import type { Point } from "@/lib/location";
import type { Crowd } from "./crowds";
import type { MapLayerProps, MapPin } from "./map-layer";
import { crowdLabel, PinFace } from "./pin-face";
import { PlanMap } from "./plan-map";
import { boundsOf, looksTheSame, type Viewport } from "./viewport";

const latLngOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const pointOf = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function regionOf(view: Viewport): Region {
  const { south, west, north, east } = boundsOf(view);
  return { ...latLngOf(view), latitudeDelta: north - south, longitudeDelta: east - west };
}

const hasGoogleKey = () => Constants.expoConfig?.extra?.hasMapsKey === true;

type StreetPinProps = Pick<MapLayerProps, "onCrowdPress" | "onPinMove"> & {
  crowd: Crowd<MapPin>;
  chosen: boolean;
};

function StreetPin({ crowd, chosen, onCrowdPress, onPinMove }: StreetPinProps) {
  // Google Maps copies a marker into a bitmap on every frame for as long as it is tracked.
  const [height, setHeight] = useState<number>();
  return (
    <Marker
      coordinate={latLngOf(crowd.lead)}
      accessibilityLabel={crowdLabel(crowd)}
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -(height ?? 0) / 2 }}
      tracksViewChanges={height === undefined}
      draggable={onPinMove !== undefined}
      stopPropagation
      onPress={() => onCrowdPress?.(crowd)}
      onDragEnd={({ nativeEvent }) => onPinMove?.(pointOf(nativeEvent.coordinate))}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        className="h-11 min-w-11 items-center justify-end"
      >
        <PinFace crowd={crowd} chosen={chosen} />
      </View>
    </Marker>
  );
}

function PlatformMap(props: MapLayerProps) {
  const { view, crowds, chosenId, here, still, onMove, onGroundPress, ...pinEvents } = props;
  const map = useRef<MapView>(null);
  const shown = useRef(view);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready || looksTheSame(view, shown.current)) return;
    shown.current = view;
    map.current?.animateToRegion(regionOf(view), 250);
  }, [ready, view]);

  function settle(region: Region, { isGesture }: Details) {
    // Apple Maps reports the user's moves, too, as no gesture.
    if (hasGoogleKey() && !isGesture) return;
    const settled = { ...view, ...pointOf(region), scale: view.height / region.latitudeDelta };
    if (looksTheSame(view, settled)) return;
    shown.current = settled;
    onMove(() => settled);
  }

  return (
    <MapView
      ref={map}
      provider={hasGoogleKey() ? PROVIDER_GOOGLE : undefined}
      initialRegion={regionOf(view)}
      liteMode={still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsUserLocation={here !== undefined}
      showsMyLocationButton={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") onGroundPress(pointOf(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      {crowds.map((crowd) => {
        const chosen = crowd.lead.id === chosenId;
        const look = [crowd.lead.id, crowdLabel(crowd), chosen].join();
        return <StreetPin key={look} crowd={crowd} chosen={chosen} {...pinEvents} />;
      })}
    </MapView>
  );
}

/** Android's only street map is Google's, which crashes without a key. */
export function StreetMap(props: MapLayerProps) {
  const Layer = Platform.OS === "android" && !hasGoogleKey() ? PlanMap : PlatformMap;
  return <Layer {...props} />;
}
