import type { FreeSlot, PostKind, VenueTerms } from "@futsal/core";
import type { LocalPicture } from "@/images";
import { privateStore, restored } from "@/lib/device-store";

export type NamedVenue = Pick<VenueTerms, "id" | "name" | "area">;

export type Draft = {
  body: string;
  kind?: PostKind;
  area?: string;
  picture?: LocalPicture;
  venue?: NamedVenue;
  slot?: FreeSlot;
  match_id?: string;
};

export const useDraft = privateStore<Draft>("post-draft", { body: "" });

export const editDraft = (change: Partial<Draft>) => void useDraft.setState(change);

const NOTHING_ATTACHED = { venue: undefined, slot: undefined, match_id: undefined };

export const detachAll = () => editDraft(NOTHING_ATTACHED);

export async function attachMatch(match_id: string) {
  await restored(useDraft);
  editDraft({ ...NOTHING_ATTACHED, match_id, kind: "players_wanted" });
}

export const clearDraft = () => void useDraft.setState({ body: "" }, true);

export const isBlank = (draft: Draft) => !Object.values(draft).some(Boolean);

/** By the id of the post. */
export const useCommentDrafts = privateStore<Record<string, string | undefined>>(
  "comment-drafts",
  {},
);
