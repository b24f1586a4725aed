import {
  BOOKING_HORIZON_DAYS,
  type HoursProblem,
  type Instant,
  type OpenHours,
  type Period,
  problemWithHours,
  type Role,
} from "@futsal/core";
import { refused } from "../platform";
import type { LockedCourt } from "./claims";

const PROBLEMS: Record<HoursProblem, string> = {
  already_started: "This hour has already begun",
  venue_closed: "The venue is closed then",
  too_far_ahead: `Bookings open ${BOOKING_HORIZON_DAYS} days ahead`,
};

export function checkHours(openHours: OpenHours, period: Period, now: Instant, by: Role) {
  const problem = problemWithHours(period, openHours, now, by);
  if (problem) throw refused(problem, PROBLEMS[problem], { starts_at: PROBLEMS[problem] });
}

export function checkOnSale(court: LockedCourt, period: Period, now: Instant, by: Role) {
  if (!court.active || !court.venue_active) {
    throw refused("court_closed", "This court is not taking bookings");
  }
  checkHours(court.open_hours, period, now, by);
}
