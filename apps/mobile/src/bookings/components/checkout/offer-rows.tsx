import { distanceLabel, hoursLabel, nprLabel } from "@futsal/core";
import { Row, RowGroup } from "@/components/ui";
import { type Offer, openCheckout } from "@/venues";
import { periodWanted } from "../../orders";

/** One with a distance is at another venue. */
type Alternative = Offer & { distance_m?: number };

const wordsFor = ({ venue, slot, distance_m }: Alternative) =>
  distance_m === undefined
    ? { label: hoursLabel(periodWanted(slot)), detail: slot.court_name }
    : { label: venue.name, detail: `${distanceLabel(distance_m)} · ${venue.area}` };

type OfferRowsProps = { title: string; offers: Alternative[]; onPick: () => void };

export function OfferRows({ title, offers, onPick }: OfferRowsProps) {
  if (offers.length === 0) return null;
  return (
    <RowGroup title={title}>
      {offers.map((offer) => (
        <Row
          key={offer.slot.court_id + offer.slot.starts_at}
          {...wordsFor(offer)}
          value={nprLabel(offer.slot.price_npr)}
          onPress={() => {
            openCheckout(offer.venue, offer.slot);
            onPick();
          }}
        />
      ))}
    </RowGroup>
  );
}
