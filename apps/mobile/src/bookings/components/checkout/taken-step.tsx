import {
  type Booking,
  type DayGrid,
  gameTimeLabel,
  links,
  nepalDateOf,
  nepalHourOf,
  type Venue,
} from "@futsal/core";
import { router } from "expo-router";
import { itemsOf } from "@/api";
import { Button, RouteSheet, SkeletonList, Text } from "@/components/ui";
import { alternativesIn, ownBookingIn } from "../../free-hours";
import { useUpcomingBookings } from "../../hooks";
import { gameLabel } from "../../labels";
import { periodWanted } from "../../orders";
import { useNearbyOffers } from "../../use-nearby-offers";
import type { SlotAddress } from "../../use-offer";
import { BookingStatusBadge } from "../status-badge";
import { OfferRows } from "./offer-rows";

const gridAround = ({ venue_id, starts_at }: SlotAddress) =>
  `${links.venue(venue_id)}?date=${nepalDateOf(starts_at)}&hour=${nepalHourOf(starts_at)}` as const;

function AlreadyYours({ booking }: { booking: Booking }) {
  const open = () => router.replace(links.booking(booking.id));
  return (
    <RouteSheet
      title="This hour is yours"
      subtitle={gameLabel(booking)}
      footer={<Button label="Open booking" onPress={open} />}
    >
      <BookingStatusBadge booking={booking} />
    </RouteSheet>
  );
}

type TakenStepProps = { lost: SlotAddress; venue?: Venue; grid?: DayGrid; onPick: () => void };

export function TakenStep({ lost, venue, grid, onPick }: TakenStepProps) {
  const upcoming = useUpcomingBookings();
  const nearby = useNearbyOffers(lost, venue);

  const own = ownBookingIn(itemsOf(upcoming.data), lost);
  if (upcoming.isEnabled && !upcoming.isFetchedAfterMount) {
    return (
      <RouteSheet title="Checking this hour">
        <SkeletonList count={5} className="h-16" />
      </RouteSheet>
    );
  }
  if (own) return <AlreadyYours booking={own} />;

  const { otherCourts = [], otherHours = [] } = grid ? alternativesIn(grid, lost) : {};
  const here = (slots: typeof otherCourts) => (venue ? slots.map((slot) => ({ venue, slot })) : []);
  return (
    <RouteSheet
      title="Slot just taken"
      subtitle={gameTimeLabel(periodWanted(lost))}
      footer={
        <Button
          variant="secondary"
          label="See all free hours"
          onPress={() => router.dismissTo(gridAround(lost))}
        />
      }
    >
      <Text role="alert" variant="small" tone="muted">
        Someone got there first. You were not charged.
      </Text>
      <OfferRows title="Same hour, another court" offers={here(otherCourts)} onPick={onPick} />
      <OfferRows title="Nearest hours" offers={here(otherHours)} onPick={onPick} />
      <OfferRows title="Same hour nearby" offers={nearby.offers} onPick={onPick} />
      {nearby.isLoading && <SkeletonList count={2} className="h-16" />}
    </RouteSheet>
  );
}
