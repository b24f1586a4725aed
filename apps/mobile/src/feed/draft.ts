import type { FreeSlot, PostKind, VenueTerms } from "@futsal/core";
import type { LocalPicture } from "@/images";
import { privateStore } from "@/lib/device-store";

export type NamedVenue = Pick<VenueTerms, "id" | "name" | "area">;

export type Draft = {
  body: string;
  kind?: PostKind;
  area?: string;
  picture?: LocalPicture;
  venue?: NamedVenue;
  slot?: FreeSlot;
};

export const useDraft = privateStore<Draft>("post-draft", { body: "" });

export const editDraft = (change: Partial<Draft>) => void useDraft.setState(change);

export const clearDraft = () => void useDraft.setState({ body: "" }, true);

export const isBlank = (draft: Draft) => !Object.values(draft).some(Boolean);

/** By the id of the post. */
export const useCommentDrafts = privateStore<Record<string, string | undefined>>(
  "comment-drafts",
  {},
);
