import "../global.css";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { socket } from "@/api";
import { useHasEntered, useRestoredSession, useUser } from "@/auth";
import { AppFrame } from "@/components/app-frame";
import { startCrashReports } from "@/lib/crash-reports";
import { useBundledFonts } from "@/theme";

export { CrashScreen as ErrorBoundary } from "@/components/crash-screen";

startCrashReports();
void SplashScreen.preventAutoHideAsync();

export default function Root() {
  const hasFonts = useBundledFonts();
  const isReady = useRestoredSession() && hasFonts;
  const isGuest = useUser() === null;
  const hasEntered = useHasEntered();

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return socket.start();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        {/* Never guarded, so that a shared link opens on first launch too. */}
        <Stack.Screen name="(app)" />
        <Stack.Protected guard={!hasEntered}>
          <Stack.Screen name="(intro)/welcome" options={{ animation: "none" }} />
        </Stack.Protected>
        <Stack.Protected guard={isGuest}>
          <Stack.Screen name="(auth)/sign-in" options={{ presentation: "fullScreenModal" }} />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
