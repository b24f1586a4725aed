import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

type SectionProps = { title: string; action?: ReactNode; className?: string; children?: ReactNode };

export function Section({ title, action, className = "", children }: SectionProps) {
  return (
    <View className={`gap-3 ${className}`}>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="overline" tone="muted" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
