import { canLeave, nprLabel, type PublicMatch } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Button, ConfirmSheet } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { toast } from "@/lib/toast";
import { leaveMatch } from "../api";

type LeaveMatchProps = { match: PublicMatch };

export function LeaveMatch({ match }: LeaveMatchProps) {
  const { my_spot } = match;
  const now = useServerNow(1000);
  const [asking, setAsking] = useState(false);
  // The socket can tell that the spot is gone, even if the reply is lost.
  if (asking && !my_spot) setAsking(false);

  const leave = useMutation({
    mutationFn: () => leaveMatch(match.id),
    onSuccess(answered) {
      if (!answered.my_spot) toast.success("You left the match");
    },
  });

  function ask() {
    leave.reset();
    setAsking(true);
  }

  const hasPaid = my_spot === "joined";
  const mayLeave = hasPaid ? canLeave(match, now) : my_spot === "held";
  const money = hasPaid
    ? `Your share of ${nprLabel(match.share_npr)}`
    : "Any payment that still arrives";
  return (
    <>
      {mayLeave && (
        <Button variant="ghost" size="small" icon="exit-outline" label="Leave" onPress={ask} />
      )}
      <ConfirmSheet
        open={asking}
        title="Leave this match?"
        message={`${money} is refunded, and your spot opens to others.`}
        confirmLabel="Yes, leave"
        cancelLabel="Keep my spot"
        destructive
        busy={leave.isPending}
        error={leave.error}
        onConfirm={() => leave.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
