export { VenueHeart } from "./components/heart";
export { VenueFinder } from "./components/venue-finder";
export { VenueLookup } from "./components/venue-lookup";
export { useSuggestions } from "./hooks";
