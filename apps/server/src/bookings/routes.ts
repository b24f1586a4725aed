import { bookingsApi } from "@futsal/core";
import { route, wrongRole } from "../platform";
import { cancelOnRequest, confirmAtCounter, markCashReturned, markNoShow } from "./changing";
import type { BookingsContext } from "./context";
import { payOnline, recordCash } from "./paying";
import { listBookings } from "./queries";
import { readBooking } from "./reading";
import { actOn, book, enterWalkIn, moveBooking } from "./service";
import { findUsualSlot } from "./usual-slot";

export const bookingRoutes = (context: BookingsContext) => [
  route(bookingsApi.create, ({ viewer, body, key }) => book(context, viewer, body, key)),
  route(bookingsApi.enterWalkIn, ({ viewer, body, key }) =>
    enterWalkIn(context, viewer, body, key),
  ),

  route(bookingsApi.get, ({ viewer, params }) => readBooking(context, viewer, params.id)),
  route(bookingsApi.list, ({ viewer, query }) =>
    listBookings(context.db, viewer, query, context.clock.now()),
  ),
  route(bookingsApi.usual, ({ viewer }) => findUsualSlot(context, viewer)),

  route(bookingsApi.pay, (call) =>
    actOn(context, call, (tx, booking) => {
      const { viewer, body } = call;
      if (viewer.role !== (body.method === "cash" ? "owner" : "player")) {
        throw wrongRole("The player pays in the app, and the owner records cash");
      }
      return body.method === "cash"
        ? recordCash(context, tx, booking, body.amount_npr)
        : payOnline(context, tx, booking, body);
    }),
  ),
  route(bookingsApi.cancel, (call) =>
    actOn(context, call, (tx, booking) =>
      cancelOnRequest(context, tx, booking, call.viewer.role, call.body.expected_refund_npr),
    ),
  ),
  route(bookingsApi.move, (call) => moveBooking(context, call, call.body)),
  route(bookingsApi.confirm, (call) =>
    actOn(context, call, (tx, booking) => confirmAtCounter(context, tx, booking)),
  ),
  route(bookingsApi.markNoShow, (call) =>
    actOn(context, call, (tx, booking) => markNoShow(context, tx, booking)),
  ),
  route(bookingsApi.markCashReturned, (call) => actOn(context, call, markCashReturned)),
];
