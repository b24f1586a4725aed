import { lastBookableDate, nepalDateOf } from "@futsal/core";
import { useState, useTransition } from "react";
import { ScrollView, View } from "react-native";
import { Chip, DateStepper, IconButton, Segments } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import type { Search } from "../api";
import { activeChips, offeredChips } from "../chips";
import { changeFilters } from "../filters";
import { askForPosition } from "../position";
import { FilterSheet } from "./filter-sheet";

const VIEWS = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
] as const;
export type ResultsView = (typeof VIEWS)[number]["value"];

function NearMeChip() {
  const [locating, startLocating] = useTransition();
  function sortByDistance() {
    changeFilters({ sort: undefined });
    startLocating(askForPosition);
  }
  return (
    <Chip
      icon="navigate-outline"
      label={locating ? "Finding you…" : "Near me"}
      disabled={locating}
      onPress={sortByDistance}
    />
  );
}

type SearchControlsProps = {
  search: Search;
  view: ResultsView;
  onViewChange: (view: ResultsView) => void;
};

export function SearchControls({ search, view, onViewChange }: SearchControlsProps) {
  const [filtering, setFiltering] = useState(false);
  const now = useServerNow();
  const { filters, here } = search;
  const active = activeChips(filters, now);

  return (
    <View className="gap-2 border-b border-line py-2.5">
      <View className="flex-row gap-2 px-5">
        <DateStepper
          compact
          value={filters.date}
          min={nepalDateOf(now)}
          max={lastBookableDate(now)}
          onChange={(date) => changeFilters({ date })}
          onClear={() => changeFilters({ date: undefined })}
          className="flex-1"
        />
        <Segments options={VIEWS} value={view} onChange={onViewChange} className="min-w-[35%]" />
      </View>
      <View className="flex-row items-center gap-2 pl-5">
        <IconButton
          icon="options-outline"
          label="Filters"
          tone="action"
          badge={active.length}
          onPress={() => setFiltering(true)}
        />
        {/* A new filter joins at the start, so the row goes back there. */}
        <ScrollView
          key={active.map(({ label }) => label).join()}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 pr-5"
        >
          {active.map(({ label, change }) => (
            <Chip
              key={label}
              selected
              role="button"
              icon="close"
              label={label}
              aria-label={`Remove ${label}`}
              onPress={() => changeFilters(change)}
            />
          ))}
          {!here && active.length === 0 && <NearMeChip />}
          {offeredChips(filters, now).map(({ label, change }) => (
            <Chip key={label} label={label} onPress={() => changeFilters(change)} />
          ))}
          {!here && active.length > 0 && <NearMeChip />}
        </ScrollView>
      </View>
      {filtering && <FilterSheet search={search} onClose={() => setFiltering(false)} />}
    </View>
  );
}
