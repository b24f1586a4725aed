import { clockLabel, isAhead, type MatchWithPlayers, nprLabel } from "@futsal/core";
import { Notice } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { usePaysInApp } from "@/payments";
import { leavingTerms } from "../labels";

type SpotNoticeProps = { match: MatchWithPlayers };

/** Where the viewer's spot and share stand. */
export function SpotNotice({ match }: SpotNoticeProps) {
  const { my_spot, my_hold, status, share_npr } = match;
  const now = useServerNow();
  const paysInApp = usePaysInApp();

  if (my_hold) {
    const payment =
      my_hold.payment.status === "failed"
        ? "The payment failed, and you were not charged."
        : "Waiting for your payment.";
    return (
      <Notice message={`${payment} Your spot is held until ${clockLabel(my_hold.expires_at)}.`} />
    );
  }
  if (status === "cancelled") {
    const shares = my_spot === "joined" ? `Your share of ${nprLabel(share_npr)}` : "Every share";
    return <Notice tone="danger" message={`This match was cancelled. ${shares} is refunded.`} />;
  }
  if (!isAhead(match, now)) return null;
  if (my_spot === "joined") {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={`You're in. ${leavingTerms(match, now)}`}
      />
    );
  }
  return paysInApp ? null : <Notice message="Joining needs in-app payment, which is off here." />;
}
