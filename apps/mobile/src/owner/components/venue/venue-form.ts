import {
  type ClockTime,
  type NewVenue,
  type newVenue,
  type OpenHours,
  type Venue,
  WEEKDAYS,
} from "@futsal/core";
import type { DefaultValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";

export type VenueValues = z.input<typeof newVenue>;
export type VenueFormProps = { form: UseFormReturn<VenueValues, unknown, NewVenue> };

export type DayHours = [opens: ClockTime, closes: ClockTime];
export const USUAL_HOURS: DayHours = ["06:00", "22:00"];

export const onEveryDay = (hours: DayHours): OpenHours =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, hours]));

export const BLANK_VENUE: DefaultValues<VenueValues> = {
  name: "",
  address: "",
  area: "",
  photos: [],
  amenities: [],
  open_hours: onEveryDay(USUAL_HOURS),
  deposit_pct: 30,
  allow_counter_payment: true,
  refund_policy: { full_refund_hours: 24, partial_refund_hours: 6, partial_pct: 50 },
  active: true,
};

export const venueValuesOf = ({ id, owner_id, courts, pictures, ...values }: Venue): VenueValues =>
  values;
