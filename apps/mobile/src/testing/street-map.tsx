// Stands in for react-native-maps, whose views are native. Tests fire its events by name.
import { jest } from "@jest/globals";
import { type Ref, useEffect, useImperativeHandle } from "react";
import { View, type ViewProps } from "react-native";

export const animateToRegion = jest.fn();

type MapViewProps = ViewProps & { ref: Ref<object>; onMapReady: () => void };

function MapView({ ref, onMapReady, ...view }: MapViewProps) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  useEffect(onMapReady, [onMapReady]);
  return <View testID="street-map" {...view} />;
}

export const maps = { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: "google" };
