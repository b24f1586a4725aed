import { useServerInfo } from "@/auth";

/** Taken to be so until the server says otherwise, since it refuses such a payment anyway. */
export const usePaysInApp = () => useServerInfo().data?.in_app_payment !== "none";
