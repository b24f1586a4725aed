import { type AreaSummary, sumOf } from "@futsal/core";
import type { Listing } from "./listing";
import { compareText } from "./order";
import { TextIndex } from "./text/text-index";
import { nameKey } from "./text/words";

/** As a filter, a guess must be a good one: Balaju is not Balkhu. */
const SURE_MATCH = 0.8;

type Area = AreaSummary & { listings: Listing[] };

const median = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)]!;

function commonest(spellings: string[]) {
  const uses = (spelling: string) => sumOf(spellings.map((each) => Number(each === spelling)));
  return [...new Set(spellings)].sort((a, b) => uses(b) - uses(a) || compareText(a, b))[0]!;
}

/** The centre is a median, so that one misplaced pin does not move it. */
const areaOf = (listings: Listing[]): Area => ({
  name: commonest(listings.map((listing) => listing.area)),
  venue_count: listings.length,
  lat: median(listings.map((listing) => listing.lat)),
  lng: median(listings.map((listing) => listing.lng)),
  listings,
});

type Sized = Pick<AreaSummary, "name" | "venue_count">;
export const largestFirst = (a: Sized, b: Sized) =>
  b.venue_count - a.venue_count || compareText(a.name, b.name);

/** The areas that owners have typed, with the spellings of one name counted as one area. */
export class Areas {
  readonly #byKey = new Map<string, Area>();
  readonly #text = new TextIndex<Area>((area) => [{ text: area.name, weight: 1 }]);

  replace(gone: Set<Listing>, added: Listing[]) {
    for (const key of new Set([...gone, ...added].map((listing) => listing.areaKey))) {
      const before = this.#byKey.get(key);
      if (before) this.#text.remove(before);
      this.#byKey.delete(key);

      const listings = [...(before?.listings ?? []), ...added].filter(
        (listing) => listing.areaKey === key && !gone.has(listing),
      );
      if (listings.length === 0) continue;
      const area = areaOf(listings);
      this.#byKey.set(key, area);
      this.#text.add(area);
    }
  }

  all() {
    return [...this.#byKey.values()].sort(largestFirst);
  }

  suggest(typed: string) {
    return [...this.#text.search(typed)]
      .sort(([a, aScore], [b, bScore]) => bScore - aScore || largestFirst(a, b))
      .map(([area]) => area);
  }

  /** Those of the area so named or, if there is none, of the areas that the text surely means. */
  listingsIn(typed: string) {
    return (
      this.#byKey.get(nameKey(typed))?.listings ??
      [...this.#text.search(typed)].flatMap(([area, score]) =>
        score >= SURE_MATCH ? area.listings : [],
      )
    );
  }
}
