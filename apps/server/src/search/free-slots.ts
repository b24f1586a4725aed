import type { ListedCourt, Listing } from "./listing";
import type { Stretch } from "./queries";
import { couldSuit, isOnSale, priceFrom, type Wish } from "./wish";

/** A day, which also fits the bits of one integer. */
const MAX_HOURS_IN_STRETCH = 24;
/** Most venues have a free hour soon, so one stretch is read first, and then ever more at once. */
const GROWTH = 4;

export type ReadTakenHours = (courtIds: string[], stretches: Stretch[]) => Promise<number[]>;

export type Offer = { court: ListedCourt; start: number; price: number };
export type Prospect = { listing: Listing; offers: Offer[] };

export const cheapestOffer = ({ offers }: Prospect) =>
  offers.reduce((best, offer) => (offer.price < best!.price ? offer : best), offers[0]);

/** The wished starts that any of these venues sells, in runs that each fit one stretch. */
function* runsOfStarts(prospects: Prospect[], wish: Wish) {
  let run: number[] = [];
  for (const start of wish.starts) {
    if (!prospects.some(({ listing }) => isOnSale(listing, start, wish))) continue;
    if (start + wish.hours - (run[0] ?? start) > MAX_HOURS_IN_STRETCH) {
      yield run;
      run = [];
    }
    run.push(start);
  }
  if (run.length > 0) yield run;
}

type CourtLoad = { court: ListedCourt; takenBits: number };

function offersIn(run: number[], listing: Listing, loads: CourtLoad[], wish: Wish) {
  const offers: Offer[] = [];
  for (const start of run) {
    const wishedBits = ((1 << wish.hours) - 1) << (start - run[0]!);
    let best: Offer | undefined;
    for (const { court, takenBits } of loads) {
      if (takenBits & wishedBits) continue;
      const price = priceFrom(court, start, wish);
      if (price < (best?.price ?? Infinity)) best = { court, start, price };
    }
    if (best && isOnSale(listing, start, wish)) offers.push(best);
  }
  return offers;
}

async function addOffers(
  prospects: Prospect[],
  runs: number[][],
  wish: Wish,
  read: ReadTakenHours,
) {
  const courtIds: string[] = [];
  const asked = prospects.map(({ listing, offers }) => {
    const courts = listing.courts.filter((court) => couldSuit(court, wish));
    const firstCourt = courtIds.length;
    for (const court of courts) courtIds.push(court.id);
    return { listing, offers, courts, firstCourt };
  });
  const stretches = runs.map((run) => ({ first: run[0]!, last: run.at(-1)! + wish.hours - 1 }));
  const taken = await read(courtIds, stretches);

  for (const { listing, offers, courts, firstCourt } of asked) {
    runs.forEach((run, stretch) => {
      const loads = courts.map((court, place) => ({
        court,
        takenBits: taken[(firstCourt + place) * runs.length + stretch]!,
      }));
      offers.push(...offersIn(run, listing, loads, wish));
    });
  }
}

/**
 * Gives each venue its free starts that fit the wish, earliest first and each on its cheapest
 * court, reading no further ahead than it takes for the venue to have enough of them.
 */
export async function findOffers<Venue extends Prospect>(
  prospects: Venue[],
  wish: Wish,
  hasEnough: (prospect: Venue) => boolean,
  read: ReadTakenHours,
) {
  const upcoming = runsOfStarts(prospects, wish);
  for (let count = 1; ; count *= GROWTH) {
    const wanting = prospects.filter((prospect) => !hasEnough(prospect));
    if (wanting.length === 0) return;
    const runs = Array.from({ length: count }, () => upcoming.next().value).filter(
      (run) => run !== undefined,
    );
    if (runs.length === 0) return;
    await addOffers(wanting, runs, wish, read);
  }
}
