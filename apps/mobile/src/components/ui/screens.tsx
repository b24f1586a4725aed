import type { ReactNode } from "react";
import { View } from "react-native";
import { Ground } from "./ground";
import { KeyboardStickyView } from "./keyboard";
import { OfflineNotice, type OfflineNoticeProps } from "./offline-notice";
import { Pinstripes } from "./pinstripes";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { ScreenScroll } from "./screen-scroll";
import { useBottomInset } from "./use-bottom-inset";

type ShellProps = ScreenHeaderProps & {
  offline?: OfflineNoticeProps;
  footer?: ReactNode;
  children: ReactNode;
};

function PinnedFooter({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  if (!children) return null;
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className="gap-2 border-t border-line bg-ground px-5 pt-3"
        style={{ paddingBottom: bottomInset + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** A dark header over a white body, which brings its own scrolling. */
export function ListScreen({ offline, footer, children, ...header }: ShellProps) {
  return (
    <Ground tone="light" className="flex-1 bg-ground">
      <Ground tone="dark" className="bg-night">
        <Pinstripes />
        <ScreenHeader {...header} />
      </Ground>
      <OfflineNotice {...offline} />
      <View className="flex-1">{children}</View>
      <PinnedFooter>{footer}</PinnedFooter>
    </Ground>
  );
}

export function FormScreen({ children, ...shell }: ShellProps) {
  return (
    <ListScreen back {...shell}>
      <ScreenScroll>{children}</ScreenScroll>
    </ListScreen>
  );
}

type DetailScreenProps = ShellProps & { onRefresh?: () => unknown; scroll?: boolean };

export function DetailScreen({
  offline,
  footer,
  onRefresh,
  scroll = true,
  children,
  ...header
}: DetailScreenProps) {
  return (
    <Ground tone="dark" className="flex-1 bg-ground">
      <Pinstripes faint />
      <ScreenHeader back {...header} />
      <OfflineNotice {...offline} />
      <View className="flex-1">
        {scroll ? <ScreenScroll onRefresh={onRefresh}>{children}</ScreenScroll> : children}
      </View>
      <PinnedFooter>{footer}</PinnedFooter>
    </Ground>
  );
}
