import type { ReactNode } from "react";
import { EmptyCard, ScreenScroll } from "@/components/ui";
import { useUser } from "../session";
import { withSignIn } from "../sign-in-gate";

type SignedInOnlyProps = {
  /** Completes "Sign in to …". */
  reason: string;
  children: ReactNode;
};

export function SignedInOnly({ reason, children }: SignedInOnlyProps) {
  if (useUser()) return children;
  return (
    <ScreenScroll>
      <EmptyCard
        icon="lock-closed-outline"
        title={`Sign in to ${reason}`}
        message="All it takes is a one-time code."
        action={{ label: "Sign in", onPress: () => withSignIn(reason) }}
      />
    </ScreenScroll>
  );
}
