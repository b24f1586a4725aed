import {
  AMENITY_LABELS,
  type ClockTime,
  clockTimeLabel,
  type Court,
  formatLabel,
  nepalDateOf,
  nprLabel,
  SURFACE_LABELS,
  type Venue,
  WEEKDAY_LABELS,
  weekdayOf,
  WEEKDAYS,
} from "@futsal/core";
import { View } from "react-native";
import { Card, Icon, Row, RowGroup, Section, Text, ValueRow } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { AMENITY_ICONS } from "../../amenity-icons";
import { VenueMap } from "../map/venue-map";
import { MessageOwner } from "./message-owner";

type AboutProps = { venue: Venue };

const spanLabel = (...times: ClockTime[]) => times.map(clockTimeLabel).join(" – ");

function CourtPrices({ court }: { court: Court }) {
  const { peak_price_npr: peakPrice, peak_start: from, peak_end: to } = court;
  return (
    <View className="gap-0.5 p-4">
      <Text weight="bold">{court.name}</Text>
      <Text variant="small" tone="muted" className="pb-1">
        {formatLabel(court.format)} · {SURFACE_LABELS[court.surface]}
      </Text>
      <ValueRow label="An hour" value={nprLabel(court.price_npr)} />
      {peakPrice && from && to ? (
        <ValueRow label={`Peak, ${spanLabel(from, to)}`} value={nprLabel(peakPrice)} />
      ) : null}
    </View>
  );
}

function Amenities({ venue }: AboutProps) {
  if (venue.amenities.length === 0) return null;
  return (
    <Section title="Amenities">
      <Card className="flex-row flex-wrap gap-y-3">
        {venue.amenities.map((amenity) => (
          <View key={amenity} className="w-1/2 flex-row items-center gap-2 pr-1">
            <Icon name={AMENITY_ICONS[amenity]} size={18} tone="action" />
            <Text variant="small" className="shrink">
              {AMENITY_LABELS[amenity]}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function OpeningHours({ venue }: AboutProps) {
  const today = weekdayOf(nepalDateOf(useServerNow()));
  return (
    <Section title="Opening hours">
      <Card className="gap-2">
        {WEEKDAYS.map((day) => {
          const hours = venue.open_hours[day];
          return (
            <ValueRow
              key={day}
              label={day === today ? "Today" : WEEKDAY_LABELS[day]}
              value={hours ? spanLabel(...hours) : "Closed"}
              tone={day === today ? "action" : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function AboutTab({ venue }: AboutProps) {
  const courts = venue.courts.filter((court) => court.active);
  return (
    <>
      <Card flush>
        <VenueMap
          still
          label="Map"
          pins={[{ ...venue, title: venue.name }]}
          focus={[venue]}
          className="h-40"
        />
        <Row icon="location-outline" label={venue.name} detail={venue.address} />
      </Card>
      <MessageOwner venue={venue} />
      {courts.length > 0 && (
        <RowGroup title="Courts">
          {courts.map((court) => (
            <CourtPrices key={court.id} court={court} />
          ))}
        </RowGroup>
      )}
      <Amenities venue={venue} />
      <OpeningHours venue={venue} />
    </>
  );
}
