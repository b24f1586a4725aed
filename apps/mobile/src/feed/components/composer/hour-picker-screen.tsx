import type { DayGrid, Slot } from "@futsal/core";
import { DetailScreen, goBack, QueryView } from "@/components/ui";
import { SlotBoard, SlotCell, useVenue } from "@/venues";
import { editDraft, type NamedVenue } from "../../draft";

function attach(
  { id, name, area }: NamedVenue,
  court: DayGrid["courts"][number],
  { starts_at, price_npr }: Slot,
) {
  editDraft({
    venue: { id, name, area },
    slot: { court_id: court.id, court_name: court.name, starts_at, hours: 1, price_npr },
  });
  goBack();
}

export function HourPickerScreen({ venueId }: { venueId: string }) {
  const query = useVenue(venueId);
  return (
    <DetailScreen scroll={false} title="Choose an hour to post" subtitle={query.data?.name}>
      <QueryView query={query} className="p-5">
        {(venue) => (
          <SlotBoard
            venue={venue}
            renderCell={(slot, court) => (
              <SlotCell
                slot={slot}
                courtName={court.name}
                onPress={() => attach(venue, court, slot)}
              />
            )}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
