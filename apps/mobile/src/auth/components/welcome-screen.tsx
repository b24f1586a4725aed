import { router } from "expo-router";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Polygon } from "react-native-svg";
import { Button, FadeDown, Pinstripes, Text, Wordmark } from "@/components/ui";
import { palette } from "@/theme";
import { useServerInfo } from "../hooks";
import { enterAsGuest } from "../session";
import { SlotIllustration } from "./slot-illustration";

const HEIGHT_WITH_ILLUSTRATION = 680;

function DiagonalCut() {
  return (
    <View aria-hidden className="-mb-px h-12">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Polygon points="0,96 100,0 100,100 0,100" fill={palette.white} />
      </Svg>
    </View>
  );
}

export function WelcomeScreen() {
  const { top, bottom } = useSafeAreaInsets();
  const hasRoom = useWindowDimensions().height - top - bottom >= HEIGHT_WITH_ILLUSTRATION;
  const hasSampleAccounts = Boolean(useServerInfo().data?.sample_accounts.length);
  return (
    <View className="flex-1 bg-ground">
      <ScrollView bounces={false} tabIndex={0} contentContainerClassName="grow">
        <View className="grow bg-night" style={{ paddingTop: top + 20 }}>
          <Pinstripes />
          <View className="grow px-5">
            <Wordmark size="large" />
            <View className="grow justify-center py-5">
              {hasRoom && (
                <FadeDown>
                  <SlotIllustration />
                </FadeDown>
              )}
            </View>
          </View>
          <DiagonalCut />
        </View>
        <View className="gap-2 bg-ground px-5 pt-4">
          <Text role="heading" variant="display">
            Find a court.{"\n"}Play tonight.
          </Text>
          <Text tone="muted">
            See the free hours and prices of futsal venues near you, and book without a phone call.
          </Text>
        </View>
      </ScrollView>
      <View className="gap-2 px-5 pt-5" style={{ paddingBottom: bottom + 20 }}>
        <Button
          label={hasSampleAccounts ? "Sign in or try the demo" : "Sign in"}
          onPress={() => router.navigate("/sign-in")}
        />
        <Button label="Browse venues" variant="secondary" onPress={enterAsGuest} />
      </View>
    </View>
  );
}
