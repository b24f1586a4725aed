export { MatchListScreen } from "./components/match-list-screen";
export { PublicMatchCard } from "./components/public-match-card";
export { NewMatchScreen } from "./components/new-match-screen";
export { PublicMatchScreen } from "./components/public-match-screen";
export { useMatchChanges, usePublicMatch } from "./hooks";
