import type {
  Amenity,
  Booking,
  Court,
  CourtBlock,
  Instant,
  Payment,
  Picture,
  SlotAlert,
  Surface,
  TimelineEntry,
  Venue,
} from "@futsal/core";
import type { Generated } from "kysely";
import type { JsonList } from "./columns";

export type MarketplaceTables = {
  venues: Omit<Venue, "courts" | "photos" | "pictures" | "amenities" | "active"> & {
    pictures: JsonList<Picture>;
    amenities: Generated<Amenity[]>;
    active: Generated<boolean>;
    /** Unlisted by the operator. */
    barred: Generated<boolean>;
    created_at: Instant;
  };
  courts: Omit<Court, "surface" | "active"> & {
    surface: Generated<Surface>;
    active: Generated<boolean>;
  };
  blocks: CourtBlock;
  slot_alerts: SlotAlert & { user_id: string };
  bookings: Omit<Booking, "venue_name" | "venue_address" | "court_name" | "player_name"> & {
    timeline: JsonList<TimelineEntry>;
  };
  payments: Payment & {
    venue_id: string;
    /** The charge that a refund returns. */
    charge_id: string | null;
    tries: Generated<number>;
    /** Set until the gateway has answered the call for this row. */
    retry_at: Instant | null;
    /** When the money moved. */
    settled_at: Instant | null;
  };
  /** Written by triggers alone. `hour` is as `claimHourOf` counts it. */
  slot_claims: {
    court_id: string;
    hour: number;
    booking_id: string | null;
    block_id: string | null;
  };
};
