import type { Feature } from "../platform";
import type { BookingsContext } from "./context";
import { bookingRoutes } from "./routes";
import { sweepLapsedBookings } from "./service";

export type { BookingsContext, StoredBooking } from "./context";
export { applyCharge } from "./paying";
export { upcomingBookingsOf } from "./queries";
export { actOn, book, enterWalkIn } from "./service";
export { checkAsShown } from "./terms";
export { cancel, changeBooking, lockBooking, refundPlayer } from "./transitions";

export const bookingsFeature = (context: BookingsContext): Feature => ({
  routes: bookingRoutes(context),
  chores: [() => sweepLapsedBookings(context)],
});
