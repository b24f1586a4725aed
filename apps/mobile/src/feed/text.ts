import {
  countCharacters,
  hoursBetween,
  type Instant,
  nepalDateOf,
  type PostKind,
  relativeDateLabel,
} from "@futsal/core";
import { find } from "linkifyjs";
import type { BadgeTone, IconName } from "@/components/ui";

export const KIND_FACES: Record<PostKind, { label: string; icon: IconName; tone: BadgeTone }> = {
  players_wanted: { label: "Players wanted", icon: "person-add", tone: "action" },
  opponent_wanted: { label: "Opponent wanted", icon: "shield-half", tone: "warning" },
};

/** Cuts a text into its http and https links and what lies between them. */
export function splitAtLinks(text: string) {
  // Nepali ends a sentence with a danda, which linkify would take as part of the address.
  const links = find(text.replace(/[।॥]/g, " "), "url").filter(({ value }) =>
    /^https?:\/\//i.test(value),
  );
  const cuts = [0, ...links.flatMap(({ start, end }) => [start, end])];
  return cuts.map((cut, index) => ({
    text: text.slice(cut, cuts[index + 1]),
    isLink: index % 2 === 1,
  }));
}

/** Decided without measuring, so that a card has its final height from its first frame. */
export const isLong = (text: string) => text.split("\n").length > 7 || countCharacters(text) > 300;

export function ageLabel(written: Instant, now: Instant) {
  const minutes = Math.floor(hoursBetween(written, now) * 60);
  if (minutes < 1) return "Just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return relativeDateLabel(nepalDateOf(written), now);
}
