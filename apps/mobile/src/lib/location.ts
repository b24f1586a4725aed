import { MINUTE_MS } from "@futsal/core";
import * as Location from "expo-location";

export type Point = { lat: number; lng: number };

export type Whereabouts =
  | { status: "found"; point: Point }
  | { status: "unasked" | "denied" | "unavailable"; point?: undefined };

const RECENT_MS = 5 * MINUTE_MS;
const PATIENCE_MS = 15_000;

/** Indoors a fix may never come, and expo-location has no time limit of its own. */
const freshPosition = (ask: boolean) =>
  new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: ask,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Where the phone is. Only with `ask` may the system put a question to the user. */
export async function locate({ ask }: { ask: boolean }): Promise<Whereabouts> {
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== "granted") return { status: status === "denied" ? "denied" : "unasked" };
    const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
    const { coords } = recent ?? (await freshPosition(ask));
    return { status: "found", point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: "unavailable" };
  }
}
