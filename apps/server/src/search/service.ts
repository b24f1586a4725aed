import {
  FREE_SLOTS_PER_CARD,
  MAX_MAP_PINS,
  type PageQuery,
  type VenueFilters,
  type VenueSearch,
} from "@futsal/core";
import { z } from "zod";
import { malformed, mapPage, type Platform, readCursor, toPage, type Viewer } from "../platform";
import { largestFirst } from "./areas";
import type { Quest } from "./candidates";
import type { Catalogue } from "./catalogue";
import { findVenues } from "./find";
import { rank } from "./order";
import { toCard, toPin, toSuggestion } from "./present";
import { readFavourites } from "./queries";
import { wishOf } from "./wish";

const SUGGESTED_AREAS = 5;
const SUGGESTED_VENUES = 8;

export type SearchContext = Platform & { catalogue: Catalogue };

function originOf({ lat, lng }: VenueFilters) {
  if (typeof lat === "number" && typeof lng === "number") return { lat, lng };
  if (typeof lat === "number") throw malformed({ lng: "Send it together with lat" });
  if (typeof lng === "number") throw malformed({ lat: "Send it together with lng" });
  return undefined;
}

type Wanted = Pick<Quest, "venues" | "favourites" | "after"> & { slots?: number };

export async function runSearch(context: SearchContext, search: VenueSearch, wanted: Wanted) {
  const { catalogue, clock } = context;
  const wish = wishOf(search, clock.now());
  const quest: Quest = { search, wish, origin: originOf(search), slots: 0, ...wanted };
  return { quest, found: await catalogue.answer((read) => findVenues(catalogue, quest, read)) };
}

export async function searchVenues(
  context: SearchContext,
  viewer: Viewer | null,
  search: VenueSearch & PageQuery,
) {
  const { quest, found } = await runSearch(context, search, {
    venues: search.limit + 1,
    slots: FREE_SLOTS_PER_CARD,
    after: search.cursor ? readCursor(rank, search.cursor) : undefined,
    favourites: viewer ? await readFavourites(context.db, viewer.id) : undefined,
  });
  const page = toPage(found, search.limit, (venue) => rank.parse(venue));
  return mapPage(page, (venue) => toCard(venue, quest));
}

export async function placePins(context: SearchContext, filters: VenueFilters) {
  const { quest, found } = await runSearch(context, filters, { venues: MAX_MAP_PINS + 1 });
  const pins = found.slice(0, MAX_MAP_PINS).map((venue) => toPin(venue, quest));
  return { pins, has_more: found.length > MAX_MAP_PINS };
}

export async function suggest(context: SearchContext, filters: VenueFilters) {
  if (!filters.q) return { areas: [], venues: [] };
  const { quest, found } = await runSearch(context, filters, { venues: SUGGESTED_VENUES });
  return {
    // The search has just brought the catalogue up to date.
    areas: context.catalogue.areas.suggest(filters.q).slice(0, SUGGESTED_AREAS),
    venues: found.map((venue) => toSuggestion(venue, quest)),
  };
}

const areaCursor = z.object({ name: z.string(), venue_count: z.int() });

export async function listAreas({ catalogue }: SearchContext, { limit, cursor }: PageQuery) {
  const after = cursor && readCursor(areaCursor, cursor);
  const areas = await catalogue.answer(() => catalogue.areas.all());
  const rest = after ? areas.filter((area) => largestFirst(area, after) > 0) : areas;
  return toPage(rest, limit, (area) => areaCursor.parse(area));
}
