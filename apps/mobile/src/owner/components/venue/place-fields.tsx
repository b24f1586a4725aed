import { MAX_SEARCH_LENGTH, searchApi } from "@futsal/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { queryFor } from "@/api";
import { Button, Field, FormTextBox, Row, RowGroup, Section } from "@/components/ui";
import { locate, type Point } from "@/lib/location";
import { toast } from "@/lib/toast";
import { KATHMANDU, VenueMap } from "@/venues";
import type { VenueFormProps } from "./venue-form";

const MAX_SUGGESTIONS = 3;

type Place = Point & { label: string; area: string };

function PlaceSuggestions({ text, onPick }: { text: string; onPick: (place: Place) => void }) {
  // Only the part being typed, since no known place matches a whole new address.
  const q = text
    .slice(text.lastIndexOf(",") + 1)
    .trim()
    .slice(0, MAX_SEARCH_LENGTH);
  const { data } = useQuery({
    ...queryFor(searchApi.suggestions, { query: { q } }),
    enabled: q.length > 1,
    placeholderData: keepPreviousData,
  });
  if (!data || q.length <= 1) return null;

  const places: Place[] = [
    ...data.areas.map((area) => ({ ...area, label: area.name, area: area.name })),
    ...data.venues.map((venue) => ({ ...venue, label: `Near ${venue.name}, ${venue.address}` })),
  ];
  if (places.length === 0) return null;
  return (
    <RowGroup>
      {places.slice(0, MAX_SUGGESTIONS).map((place) => (
        <Row
          key={place.label}
          icon="location-outline"
          label={place.label}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}

function LocateButton({ onFound }: { onFound: (point: Point) => void }) {
  const [busy, setBusy] = useState(false);

  async function find() {
    setBusy(true);
    const position = await locate({ ask: true });
    setBusy(false);
    if (position.status === "found") onFound(position.point);
    else toast.error("Can't tell where you are", "Type the area, or drag the pin.");
  }

  return (
    <Button
      size="small"
      variant="secondary"
      icon="locate"
      label="Use my location"
      busy={busy}
      onPress={find}
    />
  );
}

export function PlaceFields({ form: { control, setValue } }: VenueFormProps) {
  const [address, area, lat, lng] = useWatch({ control, name: ["address", "area", "lat", "lng"] });
  const { errors } = useFormState({ control, name: "lat" });
  const pin = lat === undefined ? KATHMANDU : { lat, lng };
  const [centre, setCentre] = useState(pin);
  const [searchingIn, setSearchingIn] = useState<"address" | "area">();

  const asEdit = { shouldDirty: true, shouldValidate: true };

  function movePin(point: Point) {
    setValue("lat", point.lat, asEdit);
    setValue("lng", point.lng, asEdit);
  }

  function jumpTo(point: Point) {
    movePin(point);
    setCentre(point);
  }

  function pick(place: Place) {
    setValue("area", place.area, asEdit);
    setSearchingIn(undefined);
    jumpTo(place);
  }

  return (
    <Section title="Where it is">
      <FormTextBox
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        onChange={() => setSearchingIn("address")}
      />
      {searchingIn === "address" && <PlaceSuggestions text={address} onPick={pick} />}
      <FormTextBox
        control={control}
        name="area"
        label="Area"
        hint="The name that players search for, such as Baneshwor"
        autoCapitalize="words"
        onChange={() => setSearchingIn("area")}
      />
      {searchingIn === "area" && <PlaceSuggestions text={area} onPick={pick} />}
      <Field
        label="Pin"
        hint="Drag the pin to your gate, or tap the map"
        error={errors.lat?.message}
      >
        <VenueMap
          label="Map for placing the pin"
          className="h-56 overflow-hidden rounded-control"
          pins={[{ id: "venue", title: "Your venue", ...pin }]}
          focus={[centre]}
          onPinMove={movePin}
        />
      </Field>
      <LocateButton onFound={jumpTo} />
    </Section>
  );
}
