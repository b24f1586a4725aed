import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Button, Row, RowGroup } from "@/components/ui";
import { editDraft, useDraft } from "../../draft";
import { AreaSheet } from "../area-sheet";
import { VenuePanel } from "../post/venue-panel";
import { VenueSheet } from "./venue-sheet";

/** The draft's area, and what is attached to it. */
export function DraftExtras() {
  const { area, venue, slot } = useDraft();
  const [choosing, setChoosing] = useState<"area" | "venue">();
  const close = () => setChoosing(undefined);

  return (
    <>
      {venue && (
        <View className="gap-2">
          <VenuePanel venue={venue} slot={slot} />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              size="small"
              icon="time-outline"
              label={slot ? "Change the hour" : "Add a free hour"}
              onPress={() => router.navigate(`/posts/hour?venue_id=${venue.id}`)}
              className="flex-1"
            />
            <Button
              variant="ghost"
              size="small"
              label="Remove"
              onPress={() => editDraft({ venue: undefined, slot: undefined })}
            />
          </View>
        </View>
      )}
      <RowGroup>
        {!venue && (
          <Row
            icon="football-outline"
            label="Venue or free hour"
            detail="Readers can book from your post"
            onPress={() => setChoosing("venue")}
          />
        )}
        <Row
          icon="location-outline"
          label="Area"
          value={area ?? venue?.area}
          onPress={() => setChoosing("area")}
        />
      </RowGroup>
      {choosing === "area" && (
        <AreaSheet
          noneLabel="No area"
          value={area}
          onChange={(area) => editDraft({ area })}
          onClose={close}
        />
      )}
      {choosing === "venue" && <VenueSheet onClose={close} />}
    </>
  );
}
