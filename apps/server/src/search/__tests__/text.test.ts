import { searchApi } from "@futsal/core";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../testing";
import { namesFor, stock } from "./stock";

const VENUES = [
  ["Kick Arena", "New Baneshwor", "Shankhamul Road, Kathmandu"],
  ["Royal Futsal", "Old Baneshwor", "Battisputali, Kathmandu"],
  ["Dhuku Futsal", "Baneshwor", "Thapagaun, Kathmandu"],
  ["Dhuku Futsal Hub", "Baneshwor", "Minbhawan, Kathmandu"],
  ["सगरमाथा फुटसल", "बानेश्वर", "शान्तिनगर"],
  ["City Sports Club", "Bhaisepati", "Sainbu, Lalitpur"],
  ["Valley View 5", "Balaju", "Ring Road"],
  ["United Futsal", "Balkhu", "Ward 14"],
  ["Champions", "Maharajgunj", "Ward 15"],
  ["Zenith", "Damauli", "Tanahun"],
  ["Apex", "Dhamauli", "Rupandehi"],
] as const;

let server: TestServer;
const find = (q: string) => namesFor(server.guest, { q });

beforeAll(async () => {
  server = await startTestServer();
  for (const [name, area, address] of VENUES) await stock(server, { name, area, address });
});
afterAll(() => server.close());

describe("text", () => {
  test.each([
    ["Devanagari with its full stop", "बानेश्वर।", "सगरमाथा फुटसल"],
    ["Devanagari for a Latin name", "भैंसेपाटी", "City Sports Club"],
    ["Latin for a Devanagari name", "sagarmatha", "सगरमाथा फुटसल"],
    ["English in Devanagari", "किक एरिना", "Kick Arena"],
    ["English in Devanagari", "न्यू बानेश्वर फुटसल", "Kick Arena"],
    ["English in Devanagari", "सिटी स्पोर्ट्स क्लब", "City Sports Club"],
    ["Devanagari digits", "भ्याली भ्यू ५", "Valley View 5"],
    ["joined words", "newbaneshwor", "Kick Arena"],
    ["a split word", "maharaj ganj", "Champions"],
    ["another first letter", "vaisepati", "City Sports Club"],
    ["any word order", "baneshwor royal", "Royal Futsal"],
    ["a prefix", "mahar", "Champions"],
    ["one letter", "u", "United Futsal"],
    ["a wrong letter", "balsju", "Valley View 5"],
    ["swapped letters", "unietd", "United Futsal"],
    ["a stray futsal", "futsal balaju", "Valley View 5"],
    ["a stray futsal, half typed", "balaju fut", "Valley View 5"],
    ["a stray futsal, joined on", "balajufutsal", "Valley View 5"],
    ["a synonym", "नयाँ बानेश्वर", "Kick Arena"],
    ["a synonym", "purano baneswar", "Royal Futsal"],
    ["a synonym", "Patan", "City Sports Club"],
    ["case, spaces and punctuation", "  KICK,  arena! ", "Kick Arena"],
  ])("forgives %s: %s", async (_kind, typed, name) => {
    expect((await find(typed))[0]).toBe(name);
  });

  test("either script finds every venue of a place", async () => {
    const inLatin = await find("baneswar");
    expect(inLatin).toHaveLength(5);
    expect((await find("बानेश्वर।")).sort()).toEqual(inLatin.sort());
  });

  test("the exact name or spelling comes before those that sound the same", async () => {
    expect(await find("Damauli")).toEqual(["Zenith", "Apex"]);
    expect(await find("Dhamauli")).toEqual(["Apex", "Zenith"]);
    expect(await find("dhuku futsal")).toEqual(["Dhuku Futsal", "Dhuku Futsal Hub"]);
  });

  test("every word must match, and a number exactly", async () => {
    expect(await find("new baneshwor")).toEqual(["Kick Arena"]);
    expect(await find("ward 14")).toEqual(["United Futsal"]);
  });

  test.each(["xqzt", "asdfgh", "qwerty", "zzzz", "xqzt futsal", "%", "' or 1=1 --", "⚽"])(
    "nonsense finds nothing: %s",
    async (typed) => expect(await find(typed)).toEqual([]),
  );

  test("any text gets an answer or a refusal, never a failure", () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\u0900-\u097f a-z]+$/)),
        async (q) => {
          const { status } = await server.guest.attempt(searchApi.venues, {
            query: { q, area: q },
          });
          expect([200, 400]).toContain(status);
        },
      ),
    ));
});

describe("areas", () => {
  test("suggestions count the spellings of one area together", async () => {
    const { areas, venues } = await server.guest.call(searchApi.suggestions, {
      query: { q: "banes" },
    });
    expect(areas).toMatchObject([
      { name: "Baneshwor", venue_count: 3, lat: 27.6885 },
      { name: "New Baneshwor", venue_count: 1 },
      { name: "Old Baneshwor", venue_count: 1 },
    ]);
    expect(venues).toHaveLength(5);
    expect(venues[0]).toMatchObject({ name: "Dhuku Futsal", address: "Thapagaun, Kathmandu" });
  });

  test("the filter takes any spelling, but does not guess at another place", async () => {
    const inArea = (area: string) => namesFor(server.guest, { area });
    expect(await inArea(" BANESWAR ")).toHaveLength(3);
    expect(await inArea("naya baneshwor")).toEqual(["Kick Arena"]);
    expect(await inArea("Gyaneshwor")).toEqual([]);
  });

  test("the list pages through each once, largest first", async () => {
    const first = await server.guest.call(searchApi.areas, { query: { limit: 5 } });
    const rest = await server.guest.call(searchApi.areas, {
      query: { cursor: first.next_cursor! },
    });
    const whole = await server.guest.call(searchApi.areas);
    expect([...first.data, ...rest.data]).toEqual(whole.data);
    expect(whole.data.map((area) => area.venue_count)).toEqual([3, 2, 1, 1, 1, 1, 1, 1]);
  });
});
