import type { Instant, PublicMatch } from "@futsal/core";

export type MatchTables = {
  matches: Omit<PublicMatch, "venue_name" | "area" | "my_spot"> & {
    /** Set from the end of the game until the host's surplus has been returned. */
    settle_after: Instant | null;
    created_at: Instant;
  };
  /** A spot is either held, while its share is being paid, or joined. */
  match_players: {
    match_id: string;
    user_id: string;
    /** The latest attempt while held, and then the charge that paid. */
    payment_id: string;
    held_until: Instant | null;
    joined_at: Instant | null;
  };
};
