import fc from "fast-check";
import { gather, overlap, PIN_ROOM } from "../components/map/crowds";
import { boundsOf, looksTheSame, viewAround, viewOf } from "../components/map/viewport";

const SIZE = { width: 360, height: 470 };
const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.array(fc.record({ lat: degrees(27, 29), lng: degrees(83, 86) }), {
  minLength: 1,
  maxLength: 30,
});
const forAnyPlaces = (check) =>
  fc.assert(
    fc.property(places, (all) => check(all, viewAround(all, SIZE))),
    { seed: 1 },
  );

test("the view around some places holds them all, and its bounds give it back", () => {
  forAnyPlaces((all, view) => {
    const { south, west, north, east } = boundsOf(view);
    const isInside = ({ lat, lng }) => south < lat && lat < north && west < lng && lng < east;
    expect(all.every(isInside)).toBe(true);
    expect(looksTheSame(view, viewOf(boundsOf(view), SIZE))).toBe(true);
  });
});

test("every place is in one crowd, and no two pins overlap", () => {
  forAnyPlaces((all, view) => {
    const crowds = gather(all, view, PIN_ROOM);
    expect(crowds.flatMap(({ members }) => members)).toHaveLength(all.length);
    for (const crowd of crowds) {
      expect(crowds.filter((other) => overlap(crowd, other, PIN_ROOM))).toEqual([crowd]);
    }
  });
});
