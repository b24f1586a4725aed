import type { ComponentType } from "react";
import * as kit from "./kit";
import type { GestureProps } from "./types";

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

/** Hands a component the gesture libraries, which the web fetches after its first screen. */
export function withGestures<Props>(Component: ComponentType<Props & GestureProps>) {
  return function WithGestures(props: Props) {
    return <Component {...props} kit={kit} />;
  };
}
