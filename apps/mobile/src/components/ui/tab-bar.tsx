import Ionicons from "@expo/vector-icons/Ionicons";
import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fonts, palette } from "@/theme";
import type { IconName } from "./icon";
import { Pinstripes } from "./pinstripes";

export function useTabBarOptions(): BottomTabNavigationOptions {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.gold[500],
    tabBarInactiveTintColor: palette.steel,
    tabBarBackground: () => <Pinstripes />,
    tabBarStyle: {
      height: 66 + paddingBottom,
      paddingTop: 10,
      paddingBottom,
      borderTopWidth: 0,
      backgroundColor: palette.night,
    },
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: {
      fontFamily: fonts.bold,
      fontWeight: "normal",
      fontSize: 11,
      lineHeight: 16,
    },
    tabBarBadgeStyle: {
      fontFamily: fonts.bold,
      fontSize: 11,
      color: palette.white,
      backgroundColor: palette.live,
    },
  };
}

type Outlined<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

/** A tab's icon: filled when the tab is open, an outline otherwise. */
export const tabIcon = (name: Outlined<IconName>) =>
  function TabGlyph({ focused, color }: { focused: boolean; color: string }) {
    return (
      <Ionicons aria-hidden name={focused ? name : `${name}-outline`} size={24} color={color} />
    );
  };
