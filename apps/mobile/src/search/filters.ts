import {
  type Amenity,
  boundsParam,
  clockHours,
  type CourtFormat,
  type MapBounds,
  type NepalDate,
  nepalDateOf,
  type VenueSort,
} from "@futsal/core";
import { useServerNow } from "@/lib/clock";
import { privateStore } from "@/lib/device-store";
import type { Point } from "@/lib/location";
import type { TimeWanted } from "./times";

export type Filters = TimeWanted & {
  q?: string;
  area?: string;
  bounds?: MapBounds;
  date?: NepalDate;
  max_price?: number;
  format?: CourtFormat;
  amenities?: Amenity[];
  sort?: VenueSort;
};

/** Text, an area and a part of the map all say where, so choosing one replaces the others. */
export const ANYWHERE: Filters = { q: undefined, area: undefined, bounds: undefined };

export const useStoredFilters = privateStore<Filters>("venue-filters", {});

export const changeFilters = (change: Filters) => useStoredFilters.setState(change);

export const replaceFilters = (filters: Filters) => useStoredFilters.setState(filters, true);

export function useFilters(): Filters {
  const stored = useStoredFilters();
  const today = nepalDateOf(useServerNow());
  return stored.date && stored.date < today ? { ...stored, date: undefined } : stored;
}

/** Nothing means the best match for the text. */
export function sortOf({ sort, q }: Filters, here: Point | undefined): VenueSort | undefined {
  if (sort && (sort !== "distance" || here)) return sort;
  if (q) return undefined;
  return here ? "distance" : "name";
}

export const paramsOf = ({ amenities, bounds, sort: _, ...plain }: Filters, here?: Point) => ({
  ...plain,
  ...here,
  amenities: amenities?.join() || undefined,
  bounds: bounds && boundsParam(bounds),
});

/** Where a venue's grid opens. */
export const browsedIn = ({ date, from }: Filters) => ({
  date,
  hour: from === undefined ? undefined : clockHours(from),
});
