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

async function addOffers(
  prospects: Prospect[],
  runs: number[][],
  wish: Wish,
  read: ReadTakenHours,
) {
  const courtsByProspect = prospects.map(({ listing }) =>
    listing.courts.filter((court) => couldSuit(court, wish)),
  );
  const taken = await read(
    courtsByProspect.flat().map((court) => court.id),
    runs.map((run) => ({ first: run[0]!, last: run.at(-1)! + wish.hours - 1 })),
  );

  const wishedBits = 2 ** wish.hours - 1;
  let courtsBefore = 0;
  prospects.forEach(({ listing, offers }, place) => {
    const courts = courtsByProspect[place]!;
    runs.forEach((run, runPlace) => {
      for (const start of run) {
        if (!isOnSale(listing, start, wish)) continue;
        let best: Offer | undefined;
        courts.forEach((court, courtPlace) => {
          const takenBits = taken[(courtsBefore + courtPlace) * runs.length + runPlace]!;
          if ((takenBits >> (start - run[0]!)) & wishedBits) return;
          const price = priceFrom(court, start, wish);
          if (price < (best?.price ?? Infinity)) best = { court, start, price };
        });
        if (best) offers.push(best);
      }
    });
    courtsBefore += courts.length;
  });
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
