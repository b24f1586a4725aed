export { dayGridQuery, refreshSlots, venueQuery } from "./api";
export { CourtGrid } from "./components/slots/court-grid";
export { SlotBoard } from "./components/slots/slot-board";
export { SlotCell } from "./components/slots/slot-cell";
export { useLiveSlots, useVenue } from "./hooks";
export { type Offer, offerInHand, openCheckout } from "./offers";
