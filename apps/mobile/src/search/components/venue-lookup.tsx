import { MAX_SEARCH_LENGTH, tidyTyped } from "@futsal/core";
import { router } from "expo-router";
import { useState } from "react";
import { Keyboard, TextInput, View } from "react-native";
import { Icon, IconButton, ListScreen, ScreenScroll } from "@/components/ui";
import { useConnection } from "@/lib/connection";
import { useColors } from "@/theme";
import { openVenue } from "@/venues";
import { ANYWHERE, browsedIn, changeFilters, useFilters } from "../filters";
import { rememberSearch, type Searched } from "../recents";
import { StartingPoints, Suggestions } from "./suggestions";
import { ViewedVenues } from "./viewed-venues";

type SearchBoxProps = { value: string; onChange: (text: string) => void; onSubmit: () => void };

function SearchBox({ value, onChange, onSubmit }: SearchBoxProps) {
  const colors = useColors();
  return (
    <View className="flex-row items-center rounded-full border border-edge bg-sunken pl-3.5">
      <Icon name="search" size={16} />
      <TextInput
        autoFocus
        selectTextOnFocus
        role="searchbox"
        aria-label="Venue, area or address"
        placeholder="Venue, area or address"
        placeholderTextColor={colors.muted}
        cursorColor={colors.action}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        className="min-h-11 min-w-0 flex-1 py-0 pl-2 font-regular text-[16px] text-ink web:outline-none"
      />
      {value !== "" && (
        <IconButton variant="plain" icon="close" label="Clear text" onPress={() => onChange("")} />
      )}
    </View>
  );
}

/** Search by name. An area or plain text goes back to Home as a filter; a venue opens. */
export function VenueLookup() {
  const filters = useFilters();
  const [typed, setTyped] = useState(filters.q ?? "");
  const text = tidyTyped(typed);
  const isOnline = useConnection() === "online";

  function pick(search: Searched) {
    Keyboard.dismiss();
    rememberSearch(search);
    if (search.kind === "venue") return openVenue(search.id, browsedIn(filters));
    // New text puts its best match first, whatever the order was.
    const where =
      search.kind === "area" ? { area: search.name } : { q: search.name, sort: undefined };
    changeFilters({ ...ANYWHERE, ...where });
    router.dismissTo("/");
  }

  return (
    <ListScreen
      back
      title={
        <SearchBox
          value={typed}
          onChange={setTyped}
          onSubmit={() => text && pick({ kind: "text", name: text })}
        />
      }
    >
      <ScreenScroll>
        {text ? <Suggestions text={text} onPick={pick} /> : <StartingPoints onPick={pick} />}
        {!isOnline && <ViewedVenues />}
      </ScreenScroll>
    </ListScreen>
  );
}
