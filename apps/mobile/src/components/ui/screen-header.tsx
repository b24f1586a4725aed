import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BackButton } from "./back-button";
import { Text } from "./text";

export type ScreenHeaderProps = {
  title?: ReactNode;
  subtitle?: string;
  back?: boolean;
  actions?: ReactNode;
  /** More content, under the title. */
  header?: ReactNode;
};

export function ScreenHeader({ title, subtitle, back, actions, header }: ScreenHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="gap-3 px-5 pb-3" style={{ paddingTop: top + 12 }}>
      <View className="min-h-11 flex-row items-center gap-3">
        {back && <BackButton />}
        <View className="flex-1">
          {typeof title === "string" ? (
            <Text role="heading" variant={back ? "heading" : "title"} numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
      </View>
      {header}
    </View>
  );
}
