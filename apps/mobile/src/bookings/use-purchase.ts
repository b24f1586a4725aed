import type { BookingDetail } from "@futsal/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { haptics } from "@/lib/haptics";
import { askToNotify } from "@/notifications";
import { openGatewayPage } from "@/payments";
import { lastCharge } from "./charges";
import { buy, type Purchase, reportOutcomeOf, unansweredFor, usePurchases } from "./purchases";

type Handlers = { onAnswer: (booking: BookingDetail) => void; onRefusal: (error: Error) => void };

function followUp(booking: BookingDetail) {
  const charge = lastCharge(booking);
  if (charge?.status === "initiated") return openGatewayPage(charge);
  if (charge?.status === "failed") return haptics.warning();
  haptics.success();
  void askToNotify();
}

/** A screen's side of buying `subject`. It takes over a purchase that is already under way. */
export function usePurchase(subject: string, { onAnswer, onRefusal }: Handlers) {
  const underWay = usePurchases(() => unansweredFor(subject));
  const { mutate, isPending, isSuccess, error, reset } = useMutation({ mutationFn: buy });

  // Callbacks given here, unlike the mutation's own, run only while the screen is still open.
  const start = (purchase: Purchase) =>
    mutate(purchase, {
      onSuccess(booking) {
        onAnswer(booking);
        followUp(booking);
      },
      onError(refusal) {
        haptics.warning();
        onRefusal(refusal);
      },
    });

  const takeOver = useEffectEvent(() => underWay && !isPending && start(underWay));
  useEffect(() => void takeOver(), [underWay?.key]);
  useEffect(() => () => void reportOutcomeOf(subject), [subject]);

  return {
    start,
    reset,
    error,
    busy: isPending,
    isAnswered: isSuccess,
    checking: underWay?.inDoubt,
  };
}
