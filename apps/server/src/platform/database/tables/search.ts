export type SearchTables = {
  favourites: { user_id: string; venue_id: string };
  /** Written by triggers alone. */
  venue_versions: { venue_id: string; version: number };
};
