import { inNepal } from "@futsal/core";
import { onServerClock, useServerNow } from "@/lib/clock";
import { useConnection } from "@/lib/connection";
import { Ground } from "./ground";
import { Icon } from "./icon";
import { Text } from "./text";

const CAUSES = { offline: "You're offline.", unreachable: "Can't reach the server." };

export type OfflineNoticeProps = {
  /** What the lost connection means on this screen. */
  message?: string;
  /** When the data on screen was fetched, as a query's `dataUpdatedAt`. */
  updatedAt?: number;
  className?: string;
};

export function OfflineNotice({ message, updatedAt, className = "" }: OfflineNoticeProps) {
  const connection = useConnection();
  if (connection === "online") return null;
  return (
    <Ground
      tone="light"
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2.5 bg-gold-100 px-5 py-2 ${className}`}
    >
      <Icon name="cloud-offline" size={17} tone="warning" />
      <Text variant="small" weight="semibold" tone="warning" className="flex-1">
        {message ?? CAUSES[connection]}
        {updatedAt ? <DataAge updatedAt={updatedAt} /> : null}
      </Text>
    </Ground>
  );
}

function DataAge({ updatedAt }: { updatedAt: number }) {
  const now = useServerNow();
  const fetchedAt = onServerClock(updatedAt);
  return ` Updated ${inNepal(fetchedAt < now ? fetchedAt : now).from(now)}.`;
}
