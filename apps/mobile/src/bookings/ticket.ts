import { type Booking, gameTimeLabel, type Instant, links } from "@futsal/core";
import { absoluteUrl } from "@/api";
import type { KnownBooking } from "./api";

/** Opens the booking for its player and the venue's owner, and for nobody else. */
export const ticketLink = (booking: Booking) => absoluteUrl(links.booking(booking.id));

/** Team-mates cannot open the booking, so they get the venue's page. */
export const teamMessage = (booking: Booking) =>
  [
    `Futsal on ${gameTimeLabel(booking)}`,
    `${booking.venue_name}, ${booking.court_name}`,
    booking.venue_address,
    `Booking code ${booking.code}`,
    absoluteUrl(links.venue(booking.venue_id)),
  ].join("\n");

const MAX_LINE_BYTES = 75;

const calendarTime = (instant: Instant) => instant.replace(/[-:]|\.\d+/g, "");

const calendarText = (text: string) => text.replace(/[\\;,]/g, "\\$&").replace(/\r\n?|\n/g, "\\n");

/** The limit is in bytes, of which a Devanagari letter takes three. */
function folded(line: string) {
  const encoder = new TextEncoder();
  const rows: string[] = [];
  let row = "";
  for (const character of line) {
    if (encoder.encode(row + character).length > MAX_LINE_BYTES) {
      rows.push(row);
      row = " ";
    }
    row += character;
  }
  return [...rows, row].join("\r\n");
}

/** The game as RFC 5545 has it. After a move, the same UID with a higher sequence replaces it. */
export function calendarFile(booking: KnownBooking, now: Instant) {
  const moves = booking.timeline?.filter(({ event }) => event === "moved") ?? [];
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Futsal//Bookings//EN",
    "BEGIN:VEVENT",
    `UID:${booking.id}`,
    `SEQUENCE:${moves.length}`,
    `DTSTAMP:${calendarTime(now)}`,
    `DTSTART:${calendarTime(booking.starts_at)}`,
    `DTEND:${calendarTime(booking.ends_at)}`,
    `SUMMARY:${calendarText(`Futsal at ${booking.venue_name}`)}`,
    `LOCATION:${calendarText(booking.venue_address)}`,
    `DESCRIPTION:${calendarText(`${booking.court_name}. Booking code ${booking.code}.`)}`,
    `URL:${ticketLink(booking)}`,
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  const content = lines.map((line) => `${folded(line)}\r\n`).join("");
  return { name: `futsal-${booking.code}.ics`, mimeType: "text/calendar", content };
}
