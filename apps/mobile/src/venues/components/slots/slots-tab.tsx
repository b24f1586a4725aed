import type { NepalDate, Venue } from "@futsal/core";
import { openCheckout } from "../../offers";
import { FreedHourAlerts } from "./freed-hour-alerts";
import { SlotBoard } from "./slot-board";
import { SlotCell } from "./slot-cell";

type SlotsTabProps = { venue: Venue; date?: NepalDate; hour?: number };

export function SlotsTab({ venue, date, hour }: SlotsTabProps) {
  return (
    <SlotBoard
      venue={venue}
      date={date}
      hour={hour}
      renderFooter={(grid) => <FreedHourAlerts venueId={venue.id} grid={grid} />}
      renderCell={(slot, court) => (
        <SlotCell
          slot={slot}
          courtName={court.name}
          onPress={() =>
            openCheckout(venue, {
              court_id: court.id,
              court_name: court.name,
              starts_at: slot.starts_at,
              hours: 1,
              price_npr: slot.price_npr,
            })
          }
        />
      )}
    />
  );
}
