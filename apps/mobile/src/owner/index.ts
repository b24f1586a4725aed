export { CounterScreen } from "./components/counter/counter-screen";
export { CourtEditorScreen } from "./components/court/court-editor";
export { DashboardScreen } from "./components/dashboard/dashboard-screen";
export { EditVenueScreen, NewVenueScreen } from "./components/venue/venue-editor";
export { VenueHubScreen } from "./components/venue/venue-hub";
