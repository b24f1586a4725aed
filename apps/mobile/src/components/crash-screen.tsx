import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { reportCrash } from "@/lib/crash-reports";
import { EmptyCard, PhoneColumn } from "./ui";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <PhoneColumn>
      <View className="flex-1 justify-center bg-ground px-5">
        <EmptyCard
          icon="alert-circle-outline"
          tone="danger"
          title="The app ran into a problem"
          message="Your bookings and payments are safe on the server."
          action={{ label: "Try again", onPress: retry }}
        />
      </View>
    </PhoneColumn>
  );
}
