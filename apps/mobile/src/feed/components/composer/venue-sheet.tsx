import { MAX_SEARCH_LENGTH, searchApi, venuesApi } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { queryFor } from "@/api";
import { useUser } from "@/auth";
import {
  QueryPlaceholder,
  Row,
  RowGroup,
  Sheet,
  SkeletonList,
  Text,
  TextBox,
} from "@/components/ui";
import { useSuggestions } from "@/search";
import { editDraft, type NamedVenue } from "../../draft";

/** Before anything is typed, owners get their own venues, and players their favourites first. */
function useVenueChoices(wanted: string) {
  const isOwner = useUser()?.role === "owner";
  const usual = useQuery(
    queryFor(isOwner ? venuesApi.mine : searchApi.venues, { query: { limit: 6 } }),
  );
  const suggested = useSuggestions(wanted);
  const venues: NamedVenue[] | undefined = wanted ? suggested.data?.venues : usual.data?.data;
  return { venues, query: wanted ? suggested : usual };
}

export function VenueSheet({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState("");
  const { venues, query } = useVenueChoices(typed.trim());

  function attach({ id, name, area }: NamedVenue) {
    editDraft({ venue: { id, name, area } });
    onClose();
  }

  return (
    <Sheet open title="Attach a venue" onClose={onClose}>
      <TextBox
        label="Search venues"
        placeholder="Name or area"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {!venues && <QueryPlaceholder query={query} skeleton={<SkeletonList className="h-14" />} />}
      {venues?.length === 0 && <Text tone="muted">No venues match. Try another name.</Text>}
      {venues && venues.length > 0 && (
        <RowGroup>
          {venues.map((venue) => (
            <Row
              key={venue.id}
              label={venue.name}
              detail={venue.area}
              onPress={() => attach(venue)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
