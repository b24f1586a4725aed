import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { queryClient } from "@/api";
import { GestureRoot, KeyboardProvider, PhoneColumn, Toasts } from "./ui";

/** What every screen stands in. expo-router adds the safe area's provider around it. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <GestureRoot>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <PhoneColumn>
            {children}
            <Toasts />
          </PhoneColumn>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
