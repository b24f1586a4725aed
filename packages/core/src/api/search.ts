import { z } from "zod";
import { MAX_BOOKING_HOURS } from "../rules/slots";
import { tidyTyped } from "../text/typed";
import { COURT_FORMATS } from "./courts";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { picture } from "./images";
import { AMENITIES, freeSlot, venueTerms } from "./venues";

export const VENUE_SORTS = ["distance", "price", "soonest", "name"] as const;
export type VenueSort = (typeof VENUE_SORTS)[number];

export const MAX_SEARCH_LENGTH = 100;
export const FREE_SLOTS_PER_CARD = 3;
export const MAX_MAP_PINS = 300;
/** Counting stops here, so this many means "or more". */
export const MAX_ALTERNATIVE_COUNT = 50;

const decimal = (range: z.ZodNumber) =>
  z
    .union([z.number(), z.string().transform((typed) => Number(tidyTyped(typed) || NaN))])
    .pipe(z.number("Enter degrees, such as 27.7"))
    .pipe(range);

const commaSeparated = <List>(list: z.ZodType<List>) =>
  z
    .string("Separate the values with commas")
    .max(300)
    .transform((typed): unknown => typed.split(",").map((part) => part.trim().toLowerCase()))
    .pipe(list);

const latitude = decimal(field.latitude);
const longitude = decimal(field.longitude);
const searchText = field.blankable(field.line(MAX_SEARCH_LENGTH));

const bounds = commaSeparated(z.tuple([latitude, longitude, latitude, longitude]))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(
    (box) => box.south <= box.north && box.west <= box.east,
    "Give the bounds as south,west,north,east",
  );
export type MapBounds = z.output<typeof bounds>;

export const boundsParam = ({ south, west, north, east }: MapBounds) =>
  [south, west, north, east].map((degrees) => degrees.toFixed(5)).join(",");

const position = z.object({ lat: field.blankable(latitude), lng: field.blankable(longitude) });

const venueFilters = position.extend({
  q: searchText.describe("Part of a name, area or address, in either script"),
  area: searchText.describe("An area's name, however it is spelled"),
  date: field.blankable(field.date),
  from: field.blankable(field.clockTime).describe("The earliest start"),
  to: field.blankable(field.clockTime).describe("The latest end"),
  hours: field.blankable(field.wholeNumber(1, MAX_BOOKING_HOURS)),
  max_price: field.blankable(field.rupees()).describe("For each hour"),
  format: field.blankable(
    field.wholeNumber(5, 7).pipe(z.literal(COURT_FORMATS, "Choose 5- or 7-a-side")),
  ),
  amenities: field
    .blankable(commaSeparated(z.array(z.enum(AMENITIES))))
    .describe("All of these, separated by commas"),
  bounds: field.blankable(bounds).describe("south,west,north,east"),
  venue_id: field.blankable(field.id).describe("This venue alone, as for a pin's card"),
  except_venue_id: field.blankable(field.id),
});
/** As the server reads them. Null and undefined both mean "any". */
export type VenueFilters = z.output<typeof venueFilters>;

const venueSearch = venueFilters.extend({
  sort: field.blankable(z.enum(VENUE_SORTS)).describe("Left out: best match, distance, name"),
});
export type VenueSearch = z.output<typeof venueSearch>;

const point = { lat: z.number(), lng: z.number() };
const distance = z.int().nullable().describe("Null unless `lat` and `lng` were given");

const venueCard = venueTerms.extend({
  ...point,
  distance_m: distance,
  lowest_price_npr: z.int().describe("For an hour, on its courts of the format asked for"),
  picture: picture.nullable(),
  favourite: z.boolean(),
  free_slots: z.array(freeSlot).describe("The next starts that fit, each on its cheapest court"),
});
export type VenueCard = z.output<typeof venueCard>;

const venuePoint = venueTerms.pick({ id: true, name: true, area: true }).extend(point);

const venuePin = venuePoint.extend({
  price_npr: z.int().describe("For an hour: the lowest, or that of its next slots that fit"),
});
export type VenuePin = z.output<typeof venuePin>;

const areaSummary = z.object({ name: z.string(), venue_count: z.int(), ...point });
export type AreaSummary = z.output<typeof areaSummary>;

const venueSuggestion = venuePoint.extend({ address: z.string(), distance_m: distance });
export type VenueSuggestion = z.output<typeof venueSuggestion>;

const searchAlternative = z.object({
  label: z.string().describe("Such as `An hour later`"),
  venue_count: z.int(),
  set: z
    .object({
      date: z.iso.date(),
      from: z.string(),
      to: z.string(),
      hours: z.int(),
      max_price: z.int(),
    })
    .partial()
    .describe("The filters to change"),
  clear: z
    .array(
      z.enum([
        "q",
        "area",
        "date",
        "from",
        "to",
        "hours",
        "max_price",
        "format",
        "amenities",
        "bounds",
      ]),
    )
    .describe("The filters to remove"),
});
export type SearchAlternative = z.output<typeof searchAlternative>;

export const searchApi = {
  venues: endpoint({
    method: "GET",
    path: "/venues",
    summary: "Search venues. A date, time, length or price leaves out those with no such free slot",
    access: "guest",
    query: venueSearch,
    pageOf: venueCard,
  }),
  pins: endpoint({
    method: "GET",
    path: "/search/pins",
    summary: `Place the first ${MAX_MAP_PINS} venues of a search on the map`,
    access: "guest",
    query: venueFilters,
    data: z.object({ pins: z.array(venuePin), has_more: z.boolean() }),
  }),
  suggestions: endpoint({
    method: "GET",
    path: "/search/suggestions",
    summary: "Suggest areas and venues for what has been typed so far",
    access: "guest",
    query: position.extend({ q: searchText }),
    data: z.object({ areas: z.array(areaSummary), venues: z.array(venueSuggestion) }),
  }),
  areas: endpoint({
    method: "GET",
    path: "/search/areas",
    summary: "List the areas, those with the most venues first",
    access: "guest",
    pageOf: areaSummary,
  }),
  alternatives: endpoint({
    method: "GET",
    path: "/search/alternatives",
    summary: "Offer the smallest changes to a search that do find venues",
    access: "guest",
    query: venueFilters,
    data: z.array(searchAlternative),
  }),
  addFavourite: endpoint({
    method: "PUT",
    path: "/me/favourites/:id",
    summary: "Pin a venue to the top of your searches",
    access: "user",
  }),
  removeFavourite: endpoint({
    method: "DELETE",
    path: "/me/favourites/:id",
    summary: "Unpin a venue",
    access: "user",
  }),
};
