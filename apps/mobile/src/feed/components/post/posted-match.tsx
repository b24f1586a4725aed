import type { PublicMatch } from "@futsal/core";
import { PublicMatchCard, useMatchChanges } from "@/matches";
import { recheckPosts } from "../../api";

export function PostedMatch({ postId, match }: { postId: string; match: PublicMatch }) {
  // The frame does not say whether it was the reader who joined.
  useMatchChanges(({ id }) => id === match.id && recheckPosts([postId]));
  return <PublicMatchCard match={match} />;
}
