import {
  type Booking,
  type BookingDetail,
  countLabel,
  hoursBetween,
  type Instant,
  lastBookableDate,
  lengthInHours,
  listingDateOf,
  nepalDateOf,
  type PayChoice,
  plusHours,
  problemWithHours,
  type Venue,
  venuesApi,
} from "@futsal/core";
import { useMutation, useQueries } from "@tanstack/react-query";
import { useState } from "react";
import { errorMessage, isRefusal, itemsOf, refresh } from "@/api";
import { useServerNow } from "@/lib/clock";
import { toast } from "@/lib/toast";
import { dayGridQuery, type Offer, useLiveSlots } from "@/venues";
import { isTaken, ownBookingIn } from "./free-hours";
import { useUpcomingBookings } from "./hooks";
import { offerAt, periodWanted, purchaseOf, type WantedHours } from "./orders";
import { buy } from "./purchases";

const WEEK_HOURS = 7 * 24;

/** A week has the player's `own` booking, or an `obstacle`, or else an `offer`. */
export type Week = { wanted: WantedHours; own?: Booking; obstacle?: string; offer?: Offer };

/** The same hour in each later week that can be booked now. */
export function weeklyStarts(startsAt: Instant, now: Instant) {
  const weeksGone = Math.max(0, Math.floor(hoursBetween(startsAt, now) / WEEK_HOURS));
  const starts: Instant[] = [];
  let next = plusHours(startsAt, (weeksGone + 1) * WEEK_HOURS);
  while (nepalDateOf(next) <= lastBookableDate(now)) {
    starts.push(next);
    next = plusHours(next, WEEK_HOURS);
  }
  return starts;
}

export function useComingWeeks(booking: Booking, venue: Venue) {
  const now = useServerNow();
  const starts = weeklyStarts(booking.starts_at, now);
  const upcoming = useUpcomingBookings();
  const grids = useQueries({
    queries: starts.map((start) =>
      dayGridQuery(venue.id, listingDateOf(venue.open_hours, start) ?? nepalDateOf(start)),
    ),
  });
  useLiveSlots(venue.id);

  const weeks = starts.map((starts_at, index): Week => {
    const wanted = { court_id: booking.court_id, starts_at, hours: lengthInHours(booking) };
    const own = ownBookingIn(itemsOf(upcoming.data), wanted);
    const offer = offerAt(venue, wanted);
    const grid = grids[index]?.data;
    if (own) return { wanted, own };
    if (!offer || problemWithHours(periodWanted(wanted), venue.open_hours, now, "player")) {
      return { wanted, obstacle: "The court is closed" };
    }
    return grid && isTaken(grid, wanted)
      ? { wanted, obstacle: "Already taken" }
      : { wanted, offer };
  });
  return { weeks, isLoading: upcoming.isLoading || grids.some((grid) => grid.isLoading) };
}

export type WeekOutcome = { booking: BookingDetail } | { refusal: string } | "waiting";

/** Books each week by itself, in turn, so that losing one costs none of the others. */
export function useWeeklyOrders(venueId: string) {
  const [outcomes, setOutcomes] = useState<Record<Instant, WeekOutcome>>({});
  const note = ({ slot }: Offer, outcome: WeekOutcome) =>
    setOutcomes((earlier) => ({ ...earlier, [slot.starts_at]: outcome }));

  async function bookInTurn({ offers, pay }: { offers: Offer[]; pay: PayChoice }) {
    for (const offer of offers) note(offer, "waiting");
    let secured = 0;
    for (const offer of offers) {
      const outcome = await buy(purchaseOf(offer, pay)).then(
        (booking) => ({ booking }),
        (error) => (isRefusal(error) ? { refusal: errorMessage(error) } : Promise.reject(error)),
      );
      if ("booking" in outcome && !outcome.booking.expires_at) secured += 1;
      note(offer, outcome);
    }
    return {
      complete: secured === offers.length,
      summary: `Booked ${secured} of ${countLabel(offers.length, "week")}`,
    };
  }

  const orders = useMutation({
    mutationFn: bookInTurn,
    onSuccess({ complete, summary }) {
      if (complete) return toast.success(summary);
      toast.error(summary);
      // A refusal may mean that the venue's terms have changed.
      refresh(venuesApi.get, { params: { id: venueId } });
    },
  });
  return { outcomes, book: orders.mutate, busy: orders.isPending, result: orders.data };
}
