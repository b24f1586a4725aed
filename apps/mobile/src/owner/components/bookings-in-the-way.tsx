import { bookingsApi, countLabel, gameTimeLabel, netPaid, nprLabel, sumOf } from "@futsal/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { queryFor } from "@/api";
import { ConfirmSheet, QueryView, Row, RowGroup, Text, ValueRow } from "@/components/ui";
import { cancelWithFullRefunds } from "../api";
import { bookerLabel } from "../labels";

export type Closing = { venue_id?: string; court_id?: string };

type BookingsInTheWayProps = { closing: Closing; onCleared: () => void; onClose: () => void };

/** Cancels only the bookings that it shows. If more remain, saving opens it again. */
export function BookingsInTheWay({ closing, onCleared, onClose }: BookingsInTheWayProps) {
  const query = useQuery({
    ...queryFor(bookingsApi.list, { query: { ...closing, when: "upcoming", limit: 50 } }),
    gcTime: 0,
  });
  const bookings = query.data?.data ?? [];
  const refundNpr = sumOf(bookings.map((booking) => netPaid(booking) + booking.shares_npr));
  const cancelAll = useMutation({
    mutationFn: cancelWithFullRefunds,
    onError: () => query.refetch(),
    onSuccess() {
      onClose();
      onCleared();
    },
  });

  return (
    <ConfirmSheet
      open
      destructive
      title="Bookings in the way"
      message="These must be cancelled first. Everyone gets back all that they paid. The app tells its players; call your walk-ins yourself."
      confirmLabel={
        query.data
          ? `Cancel ${countLabel(bookings.length, "booking")} and save`
          : "Cancel them and save"
      }
      cancelLabel="Keep them"
      busy={query.isLoading || cancelAll.isPending}
      error={cancelAll.error}
      onConfirm={() => cancelAll.mutate(bookings)}
      onClose={onClose}
    >
      <QueryView query={query}>
        {({ next_cursor }) => (
          <>
            <ValueRow strong label="To refund" value={nprLabel(refundNpr)} />
            <RowGroup>
              {bookings.map((booking) => (
                <Row
                  key={booking.id}
                  label={bookerLabel(booking.player_name ?? booking.walk_in_name)}
                  detail={[gameTimeLabel(booking), booking.court_name, booking.walk_in_phone]
                    .filter(Boolean)
                    .join(" · ")}
                />
              ))}
            </RowGroup>
            {next_cursor && <Text tone="muted">More follow after these.</Text>}
          </>
        )}
      </QueryView>
    </ConfirmSheet>
  );
}
