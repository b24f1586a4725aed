import { newVenue, type NewVenue, type Venue } from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useController, useForm } from "react-hook-form";
import { useUser } from "@/auth";
import { FormSwitchRow, FormTextBox, goBack, RowGroup } from "@/components/ui";
import { toast } from "@/lib/toast";
import { AmenityChips } from "@/venues";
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
      <AmenityField form={form} />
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

function AmenityField({ form: { control } }: VenueFormProps) {
  const { value, onChange } = useController({ control, name: "amenities" }).field;
  return <AmenityChips value={value} onChange={onChange} />;
}
