import { gameTimeLabel, isAwaited, type MatchWithPlayers, nprLabel } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { withSignIn } from "@/auth";
import { Button, Text } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { haptics } from "@/lib/haptics";
import { GatewayPageButton, openGatewayPage, PaymentSheet } from "@/payments";
import { joinMatch } from "../api";
import { useCanJoin } from "../hooks";
import { leavingTerms } from "../labels";

type JoinMatchProps = {
  match: MatchWithPlayers;
  /** Join was already tapped on a card, so this opens on the payment sheet. */
  atOnce: boolean;
};

export function JoinMatch({ match, atOnce }: JoinMatchProps) {
  const { my_spot, my_hold, share_npr } = match;
  const now = useServerNow(1000);
  const canJoin = useCanJoin(match);
  const [paying, setPaying] = useState(atOnce && canJoin);
  // A share can go through although its reply was lost, and a guest can turn out to be the host.
  if (paying && (my_spot === "joined" || my_spot === "host")) setPaying(false);

  const join = useMutation({
    mutationFn: () => joinMatch(match.id),
    onSuccess(answered) {
      setPaying(false);
      if (answered.my_spot === "joined") haptics.success();
      openGatewayPage(answered.my_hold?.payment);
    },
  });

  const openSheet = () =>
    withSignIn("join this match", () => {
      join.reset();
      setPaying(true);
    });

  const awaited = my_hold && isAwaited(my_hold.payment, now) ? my_hold.payment : undefined;
  return (
    <>
      {canJoin && <Button label={`Join for ${nprLabel(share_npr)}`} onPress={openSheet} />}
      {my_hold && !awaited && <Button label="Try again" onPress={openSheet} />}
      <GatewayPageButton awaited={awaited} />
      <PaymentSheet
        open={paying}
        amountNpr={share_npr}
        purpose="Your share"
        detail={`${match.venue_name}\n${gameTimeLabel(match)}`}
        busy={join.isPending}
        error={join.error}
        onConfirm={() => join.mutate()}
        onClose={() => setPaying(false)}
      >
        <Text variant="small" tone="muted">
          {leavingTerms(match, now)}
        </Text>
      </PaymentSheet>
    </>
  );
}
