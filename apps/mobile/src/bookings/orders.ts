import {
  depositOf,
  type Instant,
  type NewBooking,
  type PayChoice,
  payChoicesAt,
  periodOf,
  priceOfPeriod,
  type Venue,
  type VenueTerms,
} from "@futsal/core";
import { deviceStore } from "@/lib/device-store";
import { usePaysInApp } from "@/payments";
import type { Offer } from "@/venues";
import { gameLabel, type Refundable } from "./labels";

export type WantedHours = { court_id: string; starts_at: Instant; hours: number };

export const periodWanted = ({ starts_at, hours }: WantedHours) => periodOf(starts_at, hours);

/** Missing where the venue no longer sells that court. */
export function offerAt(venue: Venue, wanted: WantedHours): Offer | undefined {
  const { court_id, starts_at, hours } = wanted;
  const court = venue.courts.find(({ id }) => id === court_id);
  if (!venue.active || !court?.active) return undefined;
  const price_npr = priceOfPeriod(court, periodWanted(wanted));
  return { venue, slot: { court_id, court_name: court.name, starts_at, hours, price_npr } };
}

export function dueNow({ venue, slot }: Offer, pay: PayChoice) {
  const deposit = depositOf(slot.price_npr, venue.deposit_pct);
  return { deposit, full: slot.price_npr, counter: 0 }[pay];
}

/** The booking as it will stand once paid, to preview its refunds. */
export const asPaid = (offer: Offer, pay: PayChoice): Refundable => ({
  starts_at: offer.slot.starts_at,
  refund_policy: offer.venue.refund_policy,
  deposit_npr: dueNow(offer, "deposit"),
  paid_npr: dueNow(offer, pay),
  refund_npr: null,
});

/** The order carries the terms on screen, so that the server refuses it if they have changed. */
export function purchaseOf({ venue, slot }: Offer, pay: PayChoice) {
  const order: NewBooking = {
    court_id: slot.court_id,
    starts_at: slot.starts_at,
    hours: slot.hours,
    pay,
    expected_price_npr: slot.price_npr,
    expected_deposit_npr: depositOf(slot.price_npr, venue.deposit_pct),
    expected_refund_policy: venue.refund_policy,
  };
  return { order, label: gameLabel({ venue_name: venue.name, ...periodWanted(slot) }) };
}

const useLastWay = deviceStore("way-of-paying", { pay: "deposit" as PayChoice });

/** The ways of paying at a venue, starting from the one last chosen. There may be none. */
export function usePayChoice(venue: VenueTerms) {
  const paysInApp = usePaysInApp();
  const last = useLastWay(({ pay }) => pay);
  const choices = payChoicesAt(venue).filter((choice) => paysInApp || choice === "counter");
  return {
    choices,
    pay: choices.includes(last) ? last : choices[0],
    choose: (pay: PayChoice) => void useLastWay.setState({ pay }),
  };
}
