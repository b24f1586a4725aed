import {
  type Court,
  COURT_FORMATS,
  formatLabel,
  type NewCourt,
  newCourt,
  SURFACE_LABELS,
  SURFACES,
  type Venue,
} from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";
import { FormChips, FormSwitchRow, FormTextBox, goBack, RowGroup, Section } from "@/components/ui";
import { toast } from "@/lib/toast";
import { saveCourt } from "../../api";
import { EditorShell } from "../editor-shell";
import { NotYours, OwnVenue } from "../owner-gates";
import { RUPEES_BOX, TIME_BOX } from "../typed-boxes";
import { CourtBlocks } from "./court-blocks";

const SIZES = COURT_FORMATS.map((value) => ({ value, label: formatLabel(value) }));
const SURFACE_CHOICES = SURFACES.map((value) => ({ value, label: SURFACE_LABELS[value] }));

const BLANK_COURT = {
  name: "",
  format: 5,
  surface: "artificial_turf",
  price_npr: "",
  peak_price_npr: "",
  peak_start: "",
  peak_end: "",
} as const;

type CourtEditorScreenProps = { venueId: string; courtId?: string };

export function CourtEditorScreen({ venueId, courtId }: CourtEditorScreenProps) {
  const title = courtId ? "Edit court" : "New court";
  return (
    <OwnVenue fresh={Boolean(courtId)} id={venueId} title={title}>
      {(venue) => {
        const court = venue.courts.find(({ id }) => id === courtId);
        if (courtId && !court)
          return <NotYours title={title} message="This venue has no such court." />;
        return <CourtEditor title={title} venue={venue} court={court} />;
      }}
    </OwnVenue>
  );
}

type CourtEditorProps = { title: string; venue: Venue; court?: Court };

function CourtEditor({ title, venue, court }: CourtEditorProps) {
  const form = useForm<z.input<typeof newCourt>, unknown, NewCourt>({
    resolver: zodResolver(newCourt),
    defaultValues: court ?? BLANK_COURT,
  });
  const { control } = form;

  async function save(fields: NewCourt) {
    await saveCourt(venue.id, court?.id, fields);
    toast.success(`${fields.name} saved`);
    goBack();
  }

  return (
    <EditorShell
      title={title}
      subtitle={venue.name}
      form={form}
      onSave={save}
      closing={{ venue_id: venue.id, court_id: court?.id }}
    >
      <FormTextBox control={control} name="name" label="Court name" autoCapitalize="words" />
      <FormChips control={control} name="format" label="Size" options={SIZES} />
      <FormChips control={control} name="surface" label="Surface" options={SURFACE_CHOICES} />
      <FormTextBox control={control} name="price_npr" label="Price per hour" {...RUPEES_BOX} />
      <Section title="Peak hours (optional)">
        <FormTextBox control={control} name="peak_price_npr" label="Peak price" {...RUPEES_BOX} />
        <View className="flex-row gap-3">
          <FormTextBox
            control={control}
            name="peak_start"
            label="Peak starts"
            hint="Such as 6 pm"
            {...TIME_BOX}
          />
          <FormTextBox
            control={control}
            name="peak_end"
            label="Peak ends"
            hint="Such as 21:00"
            {...TIME_BOX}
          />
        </View>
      </Section>
      {court && (
        <>
          <CourtBlocks court={court} openHours={venue.open_hours} />
          <RowGroup title="Availability">
            <FormSwitchRow
              control={control}
              name="active"
              label="Active"
              detail="Players can book this court"
            />
          </RowGroup>
        </>
      )}
    </EditorShell>
  );
}
