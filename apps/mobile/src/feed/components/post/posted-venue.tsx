import type { PostedSlot, VenueTerms } from "@futsal/core";
import { useFrame, useTopic } from "@/api";
import { useUser } from "@/auth";
import { Badge, type BadgeTone, Button } from "@/components/ui";
import { useServerNow } from "@/lib/clock";
import { openCheckout } from "@/venues";
import { recheckPosts } from "../../api";
import { VenuePanel } from "./venue-panel";

const STATES: Record<PostedSlot["state"], { label: string; tone: BadgeTone }> = {
  free: { label: "Free", tone: "success" },
  taken: { label: "Taken", tone: "danger" },
  past: { label: "Past", tone: "neutral" },
  closed: { label: "Closed", tone: "neutral" },
};

type PostedHourProps = { postId: string; venue: VenueTerms; slot: PostedSlot };

function HourState({ postId, venue, slot }: PostedHourProps) {
  const isOwner = useUser()?.role === "owner";
  const state = slot.starts_at <= useServerNow() ? "past" : slot.state;
  const watchedId = state === "past" ? undefined : venue.id;
  useTopic(watchedId === undefined ? undefined : `venue:${watchedId}`);
  useFrame("slots.changed", ({ venue_id }) => venue_id === watchedId && recheckPosts([postId]));

  if (state !== "free" || isOwner) return <Badge {...STATES[state]} />;
  return (
    <Button
      size="small"
      label="Book"
      className="min-w-20"
      onPress={() => openCheckout(venue, slot)}
    />
  );
}

type PostedVenueProps = Omit<PostedHourProps, "slot"> & { slot: PostedSlot | null };

export function PostedVenue({ slot, ...post }: PostedVenueProps) {
  return (
    <VenuePanel venue={post.venue} slot={slot ?? undefined}>
      {slot && <HourState {...post} slot={slot} />}
    </VenuePanel>
  );
}
