import type { ReactNode } from "react";
import { View } from "react-native";
import { Ground } from "./ground";

type PhoneColumnProps = { children: ReactNode };

/** Keeps the app as wide as a phone, in the middle of a wider window. */
export function PhoneColumn({ children }: PhoneColumnProps) {
  return (
    <View className="flex-1 items-center bg-black">
      <Ground tone="light" className="w-full max-w-phone flex-1 overflow-hidden bg-night">
        {children}
      </Ground>
    </View>
  );
}
