import Ionicons from "@expo/vector-icons/Ionicons";
import { ActivityIndicator } from "react-native";
import { palette, useColors } from "@/theme";
import type { Tone } from "./text";

export type IconName = keyof typeof Ionicons.glyphMap;

function useToneColor(tone: Tone) {
  const colors = useColors();
  return tone === "white" ? palette.white : colors[tone];
}

type IconProps = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 20, tone = "ink" }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}

type SpinnerProps = { tone?: Tone; size?: "small" | "large" };

export function Spinner({ tone = "action", size }: SpinnerProps) {
  return <ActivityIndicator aria-label="Loading" size={size} color={useToneColor(tone)} />;
}
