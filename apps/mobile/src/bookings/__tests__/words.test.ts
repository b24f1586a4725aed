import { periodOf, plusHours } from "@futsal/core";
import { aBooking, at, NOW } from "@/testing/examples";
import { refundSentence } from "../labels";
import { calendarFile } from "../ticket";

test.each([
  [600, 100, "Full refund before Fri 7:00 am; NPR 300 before Sat 1:00 am; nothing after that."],
  [
    600,
    400,
    "Full refund before Fri 5 Feb 7:00 am; NPR 300 before Sat 6 Feb 1:00 am; nothing after that.",
  ],
  [2000, 24, "NPR 1700 back before Sat 1:00 am; NPR 1400 before Sat 7:00 am."],
  [600, 6, "No refund if you cancel this close to the game."],
  [0, 2, "Free to cancel until the game starts."],
])("NPR %i paid, %i hours before Saturday 7 am: %s", (paid_npr, hoursAhead, sentence) => {
  const booking = aBooking({ paid_npr, ...periodOf(at(7), 1) });
  expect(refundSentence(booking, plusHours(at(7), -hoursAhead))).toBe(sentence);
});

describe("the calendar file", () => {
  const linesOf = (differences) => calendarFile(aBooking(differences), NOW).content.split("\r\n");

  test("keeps a venue's name as text", () => {
    const lines = linesOf({ venue_name: "A, B; C\\\r\nEND:VEVENT" });
    expect(lines).toContain("SUMMARY:Futsal at A\\, B\\; C\\\\\\nEND:VEVENT");
  });

  test("folds by bytes, and never through a letter", () => {
    const venue_address = "बानेश्वर 😀 ".repeat(12);
    const lines = linesOf({ venue_address }).map((line) => Buffer.from(line));
    expect(lines.filter((bytes) => bytes.length > 75)).toEqual([]);
    expect(lines.join("\n").replaceAll("\n ", "")).toContain(`LOCATION:${venue_address}`);
  });

  test("supersedes the earlier file after a move", () => {
    expect(linesOf({})).toContain("SEQUENCE:0");
    expect(linesOf({ timeline: [{ event: "moved", at: NOW }] })).toContain("SEQUENCE:1");
  });
});
