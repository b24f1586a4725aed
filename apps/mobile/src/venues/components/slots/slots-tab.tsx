import { type Booking, type DayGrid, links, type Slot, type Venue } from "@futsal/core";
import { router } from "expo-router";
import type { Browsed } from "../../browsing";
import { openCheckout } from "../../offers";
import { FreedHourAlerts } from "./freed-hour-alerts";
import { SlotBoard } from "./slot-board";
import { SlotCell } from "./slot-cell";

type SlotsTabProps = Browsed & { venue: Venue; ownGames?: Booking[] };

export function SlotsTab({ venue, date, hour, ownGames = [] }: SlotsTabProps) {
  function renderCell(slot: Slot, { id: court_id, name: court_name }: DayGrid["courts"][number]) {
    const { starts_at, price_npr } = slot;
    const game = ownGames.find(
      (own) => own.court_id === court_id && own.starts_at <= starts_at && starts_at < own.ends_at,
    );
    return game && slot.state === "booked" ? (
      <SlotCell
        slot={slot}
        courtName={court_name}
        state="yours"
        onPress={() => router.navigate(links.booking(game.id))}
      />
    ) : (
      <SlotCell
        slot={slot}
        courtName={court_name}
        onPress={() =>
          openCheckout(venue, { court_id, court_name, starts_at, hours: 1, price_npr })
        }
      />
    );
  }

  return (
    <SlotBoard
      venue={venue}
      date={date}
      hour={hour}
      renderCell={renderCell}
      renderFooter={(grid) => <FreedHourAlerts venueId={venue.id} grid={grid} />}
    />
  );
}
