export * from "./rules/booking-states";
export * from "./rules/matches";
export * from "./rules/price";
export * from "./rules/refund";
export * from "./rules/slots";
export * from "./rules/time";

export * from "./text/contact";
export * from "./text/labels";
export * from "./text/policy-sentences";
export * from "./text/typed";
export * from "./text/venue-labels";

export * from "./api/account";
export * from "./api/alerts";
export * from "./api/auth";
export * from "./api/bookings";
export * from "./api/courts";
export * from "./api/endpoint";
export * as field from "./api/fields";
export * from "./api/images";
export * from "./api/links";
export * from "./api/matches";
export * from "./api/notifications";
export * from "./api/payments";
export * from "./api/search";
export * from "./api/server";
export * from "./api/socket";
export * from "./api/venues";
