import { router } from "expo-router";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { ProfileButton } from "@/auth";
import { Icon, ListScreen, Text, Wordmark } from "@/components/ui";
import { useVenueResults, useVenueSearch } from "../hooks";
import { useKnownPosition } from "../position";
import { ResultList } from "./result-list";
import { ResultMap } from "./result-map";
import { type ResultsView, SearchControls } from "./search-controls";

function SearchPill() {
  return (
    <Pressable
      role="button"
      aria-label="Search venues"
      onPress={() => router.navigate("/search")}
      className="min-h-11 flex-1 flex-row items-center gap-2 rounded-full border border-line bg-sunken pl-3.5 pr-1 active:opacity-70"
    >
      <Icon name="search" size={16} />
      <Text variant="small" tone="muted" numberOfLines={1} className="flex-1">
        Venue or area
      </Text>
    </Pressable>
  );
}

/** Home. */
export function VenueFinder() {
  const [view, setView] = useState<ResultsView>("list");
  const search = useVenueSearch();
  const results = useVenueResults(search);
  useKnownPosition();

  return (
    <ListScreen
      title={
        <View className="flex-row items-center gap-2.5">
          <Wordmark />
          <SearchPill />
        </View>
      }
      actions={<ProfileButton />}
      offline={{ updatedAt: results.dataUpdatedAt }}
    >
      <SearchControls search={search} view={view} onViewChange={setView} />
      {view === "list" ? (
        <ResultList search={search} results={results} />
      ) : (
        <ResultMap search={search} results={results} />
      )}
    </ListScreen>
  );
}
