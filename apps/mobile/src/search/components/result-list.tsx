import type { VenueCard } from "@futsal/core";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { itemsOf } from "@/api";
import { NextGame } from "@/bookings";
import { ChipGroup, PagedList, Text } from "@/components/ui";
import { useAreas } from "@/venues";
import type { Search } from "../api";
import * as choices from "../choices";
import { changeFilters } from "../filters";
import type { VenueResults } from "../hooks";
import { usePosition } from "../position";
import { NoMatches } from "./no-matches";
import { ResultCard, ResultSkeletons } from "./result-card";
import { SortHeading } from "./sort-heading";
import { ViewedVenues } from "./viewed-venues";

function AreaQuestion() {
  const areas = useAreas();
  const { status } = usePosition();
  if (status === "found" || status === "unasked" || areas.length === 0) return null;
  return (
    <View className="gap-2 pt-3">
      <Text variant="small" tone="muted">
        Location is off.{" "}
        <Text variant="small" weight="bold">
          Which area do you play in?
        </Text>
      </Text>
      <ChipGroup
        scroll
        label="Area"
        options={choices.areas(areas)}
        value={undefined}
        onChange={(area) => changeFilters({ area })}
      />
    </View>
  );
}

type ResultListProps = { search: Search; results: VenueResults };

export function ResultList({ search, results }: ResultListProps) {
  const { filters } = search;
  const list = useRef<FlashListRef<VenueCard>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);
  const hasVenues = itemsOf(results.data).length > 0;
  const isOutdated = results.isPlaceholderData;

  return (
    <PagedList
      ref={list}
      query={results}
      flush
      gap={0}
      header={
        <View className="px-5">
          <NextGame className="mt-3" />
          {!(filters.area ?? filters.q ?? filters.bounds) && <AreaQuestion />}
          {hasVenues && <SortHeading search={search} busy={isOutdated} />}
        </View>
      }
      renderItem={(venue) => (
        <View className={`px-5 pb-3 ${isOutdated ? "opacity-50" : "opacity-100"}`}>
          <ResultCard venue={venue} filters={filters} />
        </View>
      )}
      skeleton={<ResultSkeletons count={3} />}
      empty={isOutdated ? <ResultSkeletons count={3} /> : <NoMatches search={search} />}
      {...(results.isLoadingError && { ListFooterComponent: <ViewedVenues className="px-5" /> })}
    />
  );
}
