import { useState } from "react";
import { Button } from "@/components/ui";
import { useServerNow } from "@/lib/clock";

type ResendButtonProps = { waitSeconds: number; busy: boolean; onPress: () => void };

/** Counts down from when it mounts. */
export function ResendButton({ waitSeconds, ...button }: ResendButtonProps) {
  const now = Date.parse(useServerNow(1000));
  const [readyAt] = useState(now + waitSeconds * 1000);
  const secondsLeft = Math.ceil((readyAt - now) / 1000);
  return (
    <Button
      variant="secondary"
      size="small"
      label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : "Send a new code"}
      disabled={secondsLeft > 0}
      {...button}
    />
  );
}
