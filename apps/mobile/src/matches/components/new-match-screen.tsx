import {
  type Booking,
  countLabel,
  links,
  MAX_MATCH_SPOTS,
  MIN_MATCH_SPOTS,
  type NewMatch,
  newMatch,
  NO_SHOW_WINDOW_HOURS,
  nprLabel,
  shareOf,
  SKILLS,
} from "@futsal/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm, useWatch } from "react-hook-form";
import { submitterOf } from "@/api";
import { SignedInOnly } from "@/auth";
import { gameLabel, useBooking } from "@/bookings";
import {
  Button,
  Card,
  FieldError,
  FormChips,
  FormScreen,
  ListScreen,
  NumberStepper,
  QueryPlaceholder,
  Text,
  ValueRow,
} from "@/components/ui";
import { toast } from "@/lib/toast";
import { hostMatch } from "../api";
import { SKILL_LABELS } from "../labels";

const TITLE = "Make public match";
const SKILL_CHOICES = SKILLS.map((value) => ({ value, label: SKILL_LABELS[value] }));

function NewMatchForm({ booking }: { booking: Booking }) {
  const form = useForm({
    resolver: zodResolver(newMatch),
    defaultValues: { booking_id: booking.id, slots_total: 10, host_spots: 1, skill: "casual" },
  });
  const { control, setValue, formState } = form;
  const spots = Number(useWatch({ control, name: "slots_total" }));
  const ownSpots = Number(useWatch({ control, name: "host_spots" }));

  function setSpots(count: number) {
    setValue("slots_total", count);
    setValue("host_spots", Math.min(ownSpots, count - 1));
  }

  async function publish(request: NewMatch) {
    const match = await hostMatch(request);
    toast.success("Your match is public");
    router.replace(links.match(match.id));
  }

  const footer = (
    <>
      <FieldError message={formState.errors.root?.message} />
      <Button
        label="Publish match"
        busy={formState.isSubmitting}
        onPress={submitterOf(form, publish)}
      />
    </>
  );
  return (
    <FormScreen title={TITLE} footer={footer}>
      <Text weight="semibold">{gameLabel(booking)}</Text>
      <NumberStepper
        label="Players in all"
        value={spots}
        min={MIN_MATCH_SPOTS}
        max={MAX_MATCH_SPOTS}
        onChange={setSpots}
      />
      <NumberStepper
        label="Your group"
        format={(count) => (count === 1 ? "Just you" : `You + ${count - 1}`)}
        value={ownSpots}
        min={1}
        max={spots - 1}
        onChange={(count) => setValue("host_spots", count)}
      />
      <FormChips control={control} name="skill" label="Skill" options={SKILL_CHOICES} />
      <Card className="gap-1">
        <ValueRow label="Court price" value={nprLabel(booking.price_npr)} />
        <ValueRow label="Open to others" value={countLabel(spots - ownSpots, "spot")} />
        <ValueRow
          strong
          label="Share per player"
          value={nprLabel(shareOf(booking.price_npr, spots))}
        />
      </Card>
      <Text variant="small" tone="muted">
        Shares are paid in the app and lower what you owe at the venue. Anything above the price
        comes back to you {NO_SHOW_WINDOW_HOURS} hours after the game. A booking with a match cannot
        be moved.
      </Text>
    </FormScreen>
  );
}

type NewMatchScreenProps = { bookingId: string };

export function NewMatchScreen({ bookingId }: NewMatchScreenProps) {
  const query = useBooking(bookingId);
  if (query.data) return <NewMatchForm booking={query.data} />;
  return (
    <ListScreen back title={TITLE}>
      <SignedInOnly reason="host a match">
        <QueryPlaceholder query={query} className="p-5" />
      </SignedInOnly>
    </ListScreen>
  );
}
