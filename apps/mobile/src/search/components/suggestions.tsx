import { type AreaSummary, countLabel, distanceLabel, type VenueSuggestion } from "@futsal/core";
import { View } from "react-native";
import {
  Button,
  Chip,
  EmptyCard,
  type IconName,
  QueryView,
  Row,
  RowGroup,
  Section,
  SkeletonList,
} from "@/components/ui";
import { useAreas } from "@/venues";
import { useSuggestions } from "../hooks";
import { forgetSearches, identityOf, type Searched, useRecents } from "../recents";

const POPULAR_AREAS = 8;
/** More would push every venue under the keyboard. */
const SUGGESTED_AREAS = 3;

const ICONS: Record<Searched["kind"], IconName> = {
  text: "time-outline",
  area: "location-outline",
  venue: "football-outline",
};

type PickProps = { onPick: (search: Searched) => void };

function Areas({ title, areas, onPick }: PickProps & { title: string; areas: AreaSummary[] }) {
  if (areas.length === 0) return null;
  return (
    <RowGroup title={title}>
      {areas.map(({ name, venue_count }) => (
        <Row
          key={name}
          icon={ICONS.area}
          label={name}
          value={countLabel(venue_count, "venue")}
          onPress={() => onPick({ kind: "area", name })}
        />
      ))}
    </RowGroup>
  );
}

function Venues({ venues, onPick }: PickProps & { venues: VenueSuggestion[] }) {
  if (venues.length === 0) return null;
  return (
    <RowGroup title="Venues">
      {venues.map(({ id, name, address, distance_m }) => (
        <Row
          key={id}
          icon={ICONS.venue}
          label={name}
          detail={distance_m === null ? address : `${distanceLabel(distance_m)} · ${address}`}
          onPress={() => onPick({ kind: "venue", id, name })}
        />
      ))}
    </RowGroup>
  );
}

function PopularAreas({ onPick }: PickProps) {
  return <Areas title="Popular areas" areas={useAreas().slice(0, POPULAR_AREAS)} onPick={onPick} />;
}

export function StartingPoints({ onPick }: PickProps) {
  const { searches } = useRecents();
  return (
    <>
      {searches.length > 0 && (
        <Section
          title="Recent searches"
          action={
            <Button
              variant="ghost"
              size="small"
              label="Clear"
              aria-label="Clear recent searches"
              onPress={forgetSearches}
              className="-my-3 -mr-4"
            />
          }
        >
          <View className="flex-row flex-wrap gap-2">
            {searches.map((search) => (
              <Chip
                key={identityOf(search)}
                icon={ICONS[search.kind]}
                label={search.name}
                onPress={() => onPick(search)}
              />
            ))}
          </View>
        </Section>
      )}
      <PopularAreas onPick={onPick} />
    </>
  );
}

export function Suggestions({ text, onPick }: PickProps & { text: string }) {
  const query = useSuggestions(text);
  const skeleton = <SkeletonList count={5} className="h-14" />;
  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ areas, venues }) =>
        areas.length + venues.length === 0 ? (
          <>
            <EmptyCard
              icon="search"
              title="No venues match"
              message="Try a venue or an area, in English or नेपाली."
            />
            <PopularAreas onPick={onPick} />
          </>
        ) : (
          <>
            <Areas title="Areas" areas={areas.slice(0, SUGGESTED_AREAS)} onPick={onPick} />
            <Venues venues={venues} onPick={onPick} />
            <Button
              variant="secondary"
              icon="search"
              label={`Free times for “${text}”`}
              onPress={() => onPick({ kind: "text", name: text })}
            />
          </>
        )
      }
    </QueryView>
  );
}
