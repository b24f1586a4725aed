import { boundsParam, countLabel, type MapBounds } from "@futsal/core";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { itemsOf, useRefetchOnFocus } from "@/api";
import { Button, Card, ErrorCard, ScreenScroll, Spinner, Text } from "@/components/ui";
import { openVenue, VenueMap } from "@/venues";
import { pinCardQuery, pinsQuery, type Search } from "../api";
import { ANYWHERE, browsedIn, changeFilters } from "../filters";
import type { VenueResults } from "../hooks";
import { townOf } from "../town";
import { NoMatches } from "./no-matches";
import { ResultCard, ResultSkeletons } from "./result-card";
import { ViewedVenues } from "./viewed-venues";

type ResultMapProps = { search: Search; results: VenueResults };

/** The list has the card of most pins already, and shows it while a fresh one loads. */
function PinCard({ search, results, id }: ResultMapProps & { id: string }) {
  const fresh = useInfiniteQuery(pinCardQuery(search, id));
  useRefetchOnFocus(fresh.refetch);
  const venue = itemsOf(fresh.data ?? results.data).find((card) => card.id === id);
  if (venue) return <ResultCard venue={venue} filters={search.filters} />;
  if (fresh.isPending) return <ResultSkeletons count={1} />;
  return <Button label="Open venue" onPress={() => openVenue(id, browsedIn(search.filters))} />;
}

function MapNote({ busy, children }: { busy: boolean; children: ReactNode }) {
  return (
    <Card flush role="status" className="flex-row items-center gap-2 self-center px-3 py-1.5">
      {busy && <Spinner />}
      <Text variant="caption" weight="semibold" className="shrink">
        {children}
      </Text>
    </Card>
  );
}

export function ResultMap({ search, results }: ResultMapProps) {
  const { filters, here } = search;
  const query = useQuery({ ...pinsQuery(search), placeholderData: keepPreviousData });
  useRefetchOnFocus(query.refetch);
  const [chosenId, setChosenId] = useState<string>();
  const pins = (query.data?.pins ?? []).map((pin) => ({ ...pin, title: pin.name }));
  const chosen = pins.find(({ id }) => id === chosenId);
  const busy = query.isPending || query.isPlaceholderData;

  // A search of an empty part of the map leaves the map, to be moved on from.
  if (query.isLoadingError || (!busy && pins.length === 0 && !filters.bounds)) {
    return (
      <ScreenScroll onRefresh={query.refetch}>
        {query.isLoadingError ? (
          <>
            <ErrorCard error={query.error} onRetry={query.refetch} />
            <ViewedVenues />
          </>
        ) : (
          <NoMatches search={search} />
        )}
      </ScreenScroll>
    );
  }

  function summary() {
    if (busy) return "Finding venues…";
    if (pins.length === 0) return "No venues match here. Move the map or zoom out.";
    if (query.data?.has_more) return "Zoom in and search again to see every venue";
    return `${countLabel(pins.length, "venue")} · hourly prices in NPR`;
  }

  const offerToSearch = (bounds: MapBounds) =>
    boundsParam(bounds) !== (filters.bounds && boundsParam(filters.bounds)) && (
      <View className="absolute top-3 self-center overflow-hidden rounded-control border border-action">
        <Button
          variant="secondary"
          size="small"
          icon="search"
          label="Search this area"
          onPress={() => changeFilters({ ...ANYWHERE, bounds })}
        />
      </View>
    );

  return (
    <View className="flex-1">
      <VenueMap
        label="Map of venues"
        pins={pins}
        focus={filters.bounds ? [] : townOf(pins, here)}
        startOn={filters.bounds}
        here={here}
        chosenId={chosen?.id}
        onChoose={setChosenId}
        whenMoved={offerToSearch}
        className="flex-1"
      />
      {chosen ? (
        <View className="border-t border-line px-5 py-3">
          <PinCard search={search} results={results} id={chosen.id} />
        </View>
      ) : (
        <View className="pointer-events-none absolute inset-x-5 bottom-8">
          <MapNote busy={busy}>{summary()}</MapNote>
        </View>
      )}
    </View>
  );
}
