import { field, MAX_BOOKING_HOURS } from "@futsal/core";
import { useLocalSearchParams } from "expo-router";
import { z } from "zod";
import { slotSubject } from "../../purchases";
import { Checkout } from "./checkout";
import { NotOnSale } from "./not-on-sale";

const slotAddress = z.object({
  venue_id: field.id,
  court_id: field.id,
  starts_at: field.hourStart,
  hours: field.wholeNumber(1, MAX_BOOKING_HOURS).default(1),
});

export function CheckoutScreen() {
  const address = slotAddress.safeParse(useLocalSearchParams()).data;
  if (!address) return <NotOnSale problem="broken_link" />;
  return <Checkout key={slotSubject(address)} address={address} />;
}
