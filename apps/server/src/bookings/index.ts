import type { Feature } from "../platform";
import type { BookingsContext } from "./context";
import { bookingRoutes } from "./routes";
import { sweepLapsedBookings } from "./service";

export type { BookingsContext, StoredBooking } from "./context";
export { applyCharge } from "./paying";
export { upcomingBookingsOf } from "./queries";
export { checkAsShown } from "./terms";
export { actOn, book, cancelAllAtVenue, enterWalkIn } from "./service";
export { cancel, changeBooking, lockBooking, refundPlayer } from "./transitions";

export const bookingsFeature = (context: BookingsContext): Feature => ({
  routes: bookingRoutes(context),
  chores: [() => sweepLapsedBookings(context)],
});
