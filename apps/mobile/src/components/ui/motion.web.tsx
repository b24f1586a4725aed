import "./keyframes.css";
import { vars } from "nativewind";
import { View } from "react-native";
import type { MotionProps } from "./motion";

/** The same motions in plain CSS, which spares the first screen Reanimated. */
export function Motion({ kind, delay = 0, className = "", ...view }: MotionProps) {
  return (
    <View
      {...view}
      className={`moving-${kind} ${className}`}
      style={vars({ "--delay": `${delay}ms` })}
    />
  );
}
