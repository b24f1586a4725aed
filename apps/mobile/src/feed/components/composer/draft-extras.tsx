import { gameTimeLabel, isAhead, matchesApi } from "@futsal/core";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { queryFor } from "@/api";
import { useUser } from "@/auth";
import { Button, Row, RowGroup } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { attachMatch, detachAll, editDraft, useDraft } from "../../draft";
import { AreaSheet } from "../area-sheet";
import { MatchPreview } from "../post/match-preview";
import { VenuePanel } from "../post/venue-panel";
import { VenueSheet } from "./venue-sheet";

function useComingMatches() {
  const now = useServerNow();
  const { data } = useQuery({
    ...queryFor(matchesApi.mine),
    enabled: useUser()?.role === "player",
  });
  return data?.data.filter((match) => isAhead(match, now)) ?? [];
}

function Attached() {
  const { venue, slot, match_id } = useDraft();
  return (
    <View className="gap-2">
      {venue && <VenuePanel venue={venue} slot={slot} />}
      {match_id ? <MatchPreview id={match_id} /> : null}
      <View className="flex-row justify-end gap-2">
        {venue && (
          <Button
            variant="secondary"
            size="small"
            icon="time-outline"
            label={slot ? "Change the hour" : "Add a free hour"}
            onPress={() => router.navigate(`/posts/hour?venue_id=${venue.id}`)}
            className="flex-1"
          />
        )}
        <Button variant="ghost" size="small" label="Remove" onPress={detachAll} />
      </View>
    </View>
  );
}

/** The draft's area, and what is attached to it. */
export function DraftExtras() {
  const { area, venue, match_id } = useDraft();
  const matches = useComingMatches();
  const [choosing, setChoosing] = useState<"area" | "venue">();
  const close = () => setChoosing(undefined);
  const isBare = !venue && !match_id;

  return (
    <>
      {!isBare && <Attached />}
      <RowGroup>
        {isBare && (
          <Row
            icon="football-outline"
            label="Venue or free hour"
            detail="Readers can book from your post"
            onPress={() => setChoosing("venue")}
          />
        )}
        {isBare &&
          matches.map((match) => (
            <Row
              key={match.id}
              icon="people-outline"
              label={`Your match at ${match.venue_name}`}
              detail={gameTimeLabel(match)}
              onPress={() => attachMatch(match.id)}
            />
          ))}
        <Row
          icon="location-outline"
          label="Area"
          value={area ?? venue?.area}
          onPress={() => setChoosing("area")}
        />
      </RowGroup>
      {choosing === "area" && (
        <AreaSheet
          noneLabel={isBare ? "No area" : "The venue's area"}
          value={area}
          onChange={(area) => editDraft({ area })}
          onClose={close}
        />
      )}
      {choosing === "venue" && <VenueSheet onClose={close} />}
    </>
  );
}
