import { Pressable, View, type ViewProps } from "react-native";
import { type GroundTone, useGround } from "@/theme";

const CORNERS: Record<GroundTone, string> = { light: "rounded-control", dark: "rounded-card" };

type CardProps = ViewProps & { onPress?: () => void; flush?: boolean };

export function Card({ onPress, flush, className = "", ...view }: CardProps) {
  const look = `border border-line bg-surface ${CORNERS[useGround()]} ${flush ? "overflow-hidden" : "p-4"} ${className}`;
  if (!onPress) return <View {...view} className={look} />;
  return (
    <Pressable
      role="button"
      {...view}
      onPress={() => onPress()}
      className={`active:opacity-70 ${look}`}
    />
  );
}
