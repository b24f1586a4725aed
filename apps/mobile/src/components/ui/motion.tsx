import { View, type ViewProps } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

// Animated.View ignores className, so the animated part is a View that NativeWind has seen.
const AnimatedView = Animated.createAnimatedComponent((props: ViewProps) => <View {...props} />);

const MOTIONS = {
  "fade-down": {
    animationName: { from: { opacity: 0, transform: [{ translateY: -10 }] } },
    animationDuration: 350,
    animationTimingFunction: "ease-out",
    animationFillMode: "backwards",
  },
  rise: {
    animationName: { from: { opacity: 0, transform: [{ translateY: 64 }] } },
    animationDuration: 200,
    animationTimingFunction: "ease-out",
  },
  pulse: {
    animationName: { to: { opacity: 0.4 } },
    animationDuration: 800,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
} satisfies Record<string, CSSAnimationProperties>;

export type MotionProps = Omit<ViewProps, "style"> & { kind: keyof typeof MOTIONS; delay?: number };

/** A View that moves, unless the user has asked for reduced motion. */
export function Motion({ kind, delay = 0, ...view }: MotionProps) {
  if (useReducedMotion()) return <View {...view} />;
  return <AnimatedView {...view} style={{ ...MOTIONS[kind], animationDelay: delay }} />;
}
