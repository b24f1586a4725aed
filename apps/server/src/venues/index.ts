import type { NotificationsContext } from "../notifications";
import type { Feature } from "../platform";
import { forgetPastAlerts } from "./alerts";
import { venueRoutes } from "./routes";

export { tellOfFreedHours } from "./alerts";
export { addBlock } from "./blocks";
export {
  claimHourOf,
  claimHours,
  instantOfClaimHour,
  isClaimed,
  lockCourt,
  lockCourtsBeside,
  type LockedCourt,
  lockOwnCourt,
} from "./claims";
export { addCourt } from "./courts";
export { readAvailability } from "./grid";
export { checkOnSale } from "./on-sale";
export { barVenue, listAllVenues, relistVenue } from "./operator";
export { findVenue } from "./queries";
export { createVenue, getVenue } from "./venues";

export const venuesFeature = (context: NotificationsContext): Feature => ({
  routes: venueRoutes(context),
  chores: [() => forgetPastAlerts(context)],
});
