import { Mutex } from "async-mutex";
import type { Db } from "../platform";
import { Areas } from "./areas";
import type { ReadTakenHours } from "./free-slots";
import { PlaceIndex, type Position } from "./geography";
import { type Listing, toListing } from "./listing";
import { compareText } from "./order";
import * as queries from "./queries";
import { TextIndex } from "./text/text-index";

/** Few enough that indexing them does not hold up other requests. */
const CHANGES_PER_READ = 200;

type Change = Awaited<ReturnType<typeof queries.readChangesSince>>[number];

/** This process's copy of the listed venues and their courts. It never holds who booked what. */
export class Catalogue {
  readonly listings = new Map<string, Listing>();
  readonly areas = new Areas();
  readonly text = new TextIndex<Listing>(({ name, area, address }) => [
    { text: name, weight: 1 },
    { text: area, weight: 1 },
    { text: address, weight: 0.97 },
  ]);

  readonly #catchingUp = new Mutex();
  #version = 0;
  #byName: Listing[] | undefined;
  #byPlace: PlaceIndex<Listing> | undefined;

  constructor(private readonly db: Db) {}

  byName() {
    this.#byName ??= [...this.listings.values()].sort((a, b) =>
      compareText(a.sortName, b.sortName),
    );
    return this.#byName;
  }

  nearestFirst(origin: Position) {
    this.#byPlace ??= new PlaceIndex([...this.listings.values()]);
    return this.#byPlace.nearestFirst(origin);
  }

  /**
   * Works an answer out from the copy, and once more if the copy turns out to have been behind.
   * The database's version comes back with the taken hours, so the check costs no query of its own.
   */
  async answer<Answer>(work: (readTaken: ReadTakenHours) => Answer | Promise<Answer>) {
    const used = this.#version;
    let latest: number | undefined;
    const readTaken: ReadTakenHours = async (...asked) => {
      const { version, taken } = await queries.readTakenHours(this.db, ...asked);
      latest ??= version;
      return taken;
    };

    const answer = await work(readTaken);
    latest ??= await queries.readCatalogueVersion(this.db);
    if (latest === used) return answer;
    await this.catchUp(latest);
    return work(readTaken);
  }

  catchUp(seen?: number) {
    return this.#catchingUp.runExclusive(async () => {
      if (seen === this.#version) return;
      const latest = await queries.readCatalogueVersion(this.db);
      if (latest === this.#version) return;
      // Versions go back only when a backup is restored.
      if (latest < this.#version) this.#replace(new Set(this.listings.values()), [], 0);
      // To the very end, since a venue that has changed again now stands after `latest`.
      let changes: Change[];
      do {
        changes = await queries.readChangesSince(this.db, this.#version, CHANGES_PER_READ);
        this.#apply(changes);
      } while (changes.length === CHANGES_PER_READ);
    });
  }

  #apply(changes: Change[]) {
    if (changes.length === 0) return;
    const gone = new Set(changes.flatMap((change) => this.listings.get(change.venue_id) ?? []));
    const added = changes.flatMap(({ venue, courts }) =>
      venue && courts.length > 0 ? toListing(venue, courts) : [],
    );
    this.#replace(gone, added, changes.at(-1)!.version);
  }

  #replace(gone: Set<Listing>, added: Listing[], version: number) {
    for (const listing of gone) {
      this.listings.delete(listing.id);
      this.text.remove(listing);
    }
    for (const listing of added) {
      this.listings.set(listing.id, listing);
      this.text.add(listing);
    }
    this.areas.replace(gone, added);
    this.#byName = undefined;
    this.#byPlace = undefined;
    this.#version = version;
  }
}
