import { z } from "zod";

/** A venue's place in a list: by each field in turn, lowest first. The last one's is the cursor. */
export const rank = z.object({
  mismatch: z.number(),
  unpinned: z.number(),
  /** The price or the hour that the list is sorted by. */
  lead: z.number(),
  distance: z.number(),
  name: z.string(),
  id: z.string(),
});
export type Rank = z.output<typeof rank>;

export const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export const compareRanks = (a: Rank, b: Rank) =>
  a.mismatch - b.mismatch ||
  a.unpinned - b.unpinned ||
  a.lead - b.lead ||
  a.distance - b.distance ||
  compareText(a.name, b.name) ||
  compareText(a.id, b.id);
