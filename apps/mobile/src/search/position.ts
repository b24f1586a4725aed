import { useEffect } from "react";
import { AppState } from "react-native";
import { connectionNow } from "@/lib/connection";
import { privateStore, restored } from "@/lib/device-store";
import { locate, type Point, type Whereabouts } from "@/lib/location";
import { toast } from "@/lib/toast";
import { degreesBetween } from "./town";

/** About 200 m. A smaller move changes no order, and would make every saved list a miss. */
const NOTICEABLE_DEGREES = 0.002;

/** Kept, so that the next start finds its list on the device before the phone finds itself. */
export const usePosition = privateStore<Whereabouts>("position", { status: "unasked" });

const isNear = (a: Point, b: Point) => degreesBetween(a, b) < NOTICEABLE_DEGREES;

/** The server needs the neighbourhood, not the house. */
const blurred = ({ lat, lng }: Point) => ({
  lat: Number(lat.toFixed(3)),
  lng: Number(lng.toFixed(3)),
});

async function updatePosition(ask: boolean) {
  const [found] = await Promise.all([locate({ ask }), restored(usePosition)]);
  const last = usePosition.getState().point;
  if (found.status === "found") {
    if (last && (isNear(last, found.point) || connectionNow() !== "online")) return;
    usePosition.setState({ status: "found", point: blurred(found.point) });
  } else if (found.status !== "unavailable" || !last) {
    usePosition.setState(found, true);
  }
}

export async function askForPosition() {
  await updatePosition(true);
  const { status } = usePosition.getState();
  if (status === "denied") toast.info("Location is off", "Allow it in Settings, or pick an area.");
  if (status === "unavailable") toast.info("Couldn't find you", "Try again, or pick an area.");
}

/** Follows the phone as far as it is allowed to already, and never asks. */
export function useKnownPosition() {
  useEffect(() => {
    void updatePosition(false);
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void updatePosition(false);
    });
    return () => listener.remove();
  }, []);
}
