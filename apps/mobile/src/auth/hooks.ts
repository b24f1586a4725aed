import { MINUTE_MS, serverApi } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { keptOffline, queryFor } from "@/api";
import { restoreSession, useUser } from "./session";

export const useServerInfo = () =>
  useQuery({ ...queryFor(serverApi.info), ...keptOffline, staleTime: MINUTE_MS });

/** True once it is known who is signed in. */
export function useRestoredSession() {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => void restoreSession().finally(() => setRestored(true)), []);
  return isRestored;
}

/** An owner who starts the app or signs in begins on the Dashboard, unless a link led elsewhere. */
export function useOwnerLanding() {
  const isOwner = useUser()?.role === "owner";
  const pathname = usePathname();
  const leaveHome = useEffectEvent(() => pathname === "/" && router.navigate("/dashboard"));
  useEffect(() => {
    if (!isOwner) return;
    // The path is still the sign-in screen's until the navigator has dropped that screen.
    const timer = setTimeout(() => leaveHome());
    return () => clearTimeout(timer);
  }, [isOwner]);
}
