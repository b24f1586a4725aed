import { commentsApi, peopleApi, type PostKind, postsApi } from "@futsal/core";
import { keptOffline, pagesFor, queryFor } from "@/api";

export type FeedFilter = { kind?: PostKind; area?: string; author_id?: string };

// Refetching would move what is being read, so `useFeed` keeps it current in other ways.
export const feedQuery = (filter: FeedFilter) => ({
  ...pagesFor(postsApi.list, { query: filter }),
  ...(Object.values(filter).some(Boolean) ? {} : keptOffline),
  staleTime: Infinity,
});

/** The feed's first page as it is now, held back until the reader asks for it. */
export function newestQuery(filter: FeedFilter) {
  const pages = pagesFor(postsApi.list, { query: filter });
  const queryKey = [...pages.queryKey, "newest"] as unknown as typeof pages.queryKey;
  return { ...pages, queryKey, enabled: false, gcTime: 0 };
}

export const postQuery = (id: string) => queryFor(postsApi.get, { params: { id } });

export const commentsQuery = (id: string) =>
  pagesFor(commentsApi.list, { params: { id }, query: { limit: 50 } });

export const personQuery = (id: string) => queryFor(peopleApi.get, { params: { id } });

export const blockedQuery = pagesFor(peopleApi.blocked, { query: { limit: 50 } });
