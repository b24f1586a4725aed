import { AMENITIES, AMENITY_LABELS, type NewVenue, newVenue, type Venue } from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { useUser } from "@/auth";
import { Chip, FormSwitchRow, FormTextBox, goBack, RowGroup, Section } from "@/components/ui";
import { toast } from "@/lib/toast";
import { AMENITY_ICONS } from "@/venues";
import { saveVenue } from "../../api";
import { chooseVenue } from "../../hooks";
import { managePaths } from "../../paths";
import { EditorShell } from "../editor-shell";
import { NotYours, OwnVenue } from "../owner-gates";
import { HoursFields } from "./hours-fields";
import { PhotoFields } from "./photo-fields";
import { PlaceFields } from "./place-fields";
import { TermsFields } from "./terms-fields";
import { BLANK_VENUE, type VenueFormProps, type VenueValues, venueValuesOf } from "./venue-form";

export function NewVenueScreen() {
  if (useUser()?.role === "owner") return <VenueEditor />;
  return <NotYours title="New venue" message="Adding a venue takes an owner's account." />;
}

export function EditVenueScreen({ venueId }: { venueId: string }) {
  return (
    <OwnVenue fresh id={venueId} title="Edit venue">
      {(venue) => <VenueEditor venue={venue} />}
    </OwnVenue>
  );
}

function VenueEditor({ venue }: { venue?: Venue }) {
  const form = useForm<VenueValues, unknown, NewVenue>({
    resolver: zodResolver(newVenue),
    defaultValues: venue ? venueValuesOf(venue) : BLANK_VENUE,
  });

  async function save(fields: NewVenue) {
    const { id } = await saveVenue(venue?.id, fields);
    toast.success("Venue saved");
    if (venue) return goBack();
    chooseVenue(id);
    router.replace(managePaths.venue(id));
  }

  return (
    <EditorShell
      title={venue ? "Edit venue" : "New venue"}
      subtitle={venue?.name}
      form={form}
      onSave={save}
      closing={{ venue_id: venue?.id }}
    >
      <FormTextBox control={form.control} name="name" label="Venue name" autoCapitalize="words" />
      <PlaceFields form={form} />
      <PhotoFields form={form} saved={venue?.pictures ?? []} />
      <AmenityChips form={form} />
      <HoursFields form={form} />
      <TermsFields form={form} />
      <RowGroup title="Listing">
        <FormSwitchRow
          control={form.control}
          name="active"
          label="Listed"
          detail="Players can find and book this venue"
        />
      </RowGroup>
    </EditorShell>
  );
}

function AmenityChips({ form }: VenueFormProps) {
  const { value: chosen = [], onChange } = useController({
    control: form.control,
    name: "amenities",
  }).field;
  return (
    <Section title="Amenities">
      <View className="flex-row flex-wrap gap-2">
        {AMENITIES.map((amenity) => {
          const selected = chosen.includes(amenity);
          return (
            <Chip
              key={amenity}
              label={AMENITY_LABELS[amenity]}
              icon={AMENITY_ICONS[amenity]}
              selected={selected}
              onPress={() =>
                onChange(
                  selected ? chosen.filter((each) => each !== amenity) : [...chosen, amenity],
                )
              }
            />
          );
        })}
      </View>
    </Section>
  );
}
