import { BOOKING_HORIZON_DAYS, type HoursProblem, links } from "@futsal/core";
import { router } from "expo-router";
import { Button, RouteSheet, Text } from "@/components/ui";

const REASONS: Record<HoursProblem | "withdrawn" | "broken_link", string> = {
  already_started: "This hour has already begun.",
  venue_closed: "The venue is closed at this hour.",
  too_far_ahead: `Courts can be booked at most ${BOOKING_HORIZON_DAYS} days ahead.`,
  withdrawn: "This court is no longer taking bookings.",
  broken_link: "Part of this link is missing, so it doesn't say which hour to book.",
};

type NotOnSaleProps = { problem: keyof typeof REASONS; venueId?: string };

export function NotOnSale({ problem, venueId }: NotOnSaleProps) {
  const wayOn =
    venueId && problem !== "withdrawn" ? (
      <Button label="See free hours" onPress={() => router.dismissTo(links.venue(venueId))} />
    ) : (
      <Button label="Find a court" onPress={() => router.dismissTo("/")} />
    );
  return (
    <RouteSheet title="Not on sale" footer={wayOn}>
      <Text tone="muted">{REASONS[problem]}</Text>
    </RouteSheet>
  );
}
