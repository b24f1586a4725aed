import { type Page, type Post, type PostComment, postsApi } from "@futsal/core";
import type { InfiniteData, QueryFilters } from "@tanstack/react-query";
import { editItems, itemsOf, keyFor, queryClient, refresh } from "@/api";
import { commentsQuery, feedQuery, newestQuery } from "./queries";

type Pages<Item> = InfiniteData<Page<Item>>;

const EVERY_FEED = { queryKey: keyFor(postsApi.list) };

/** A fetch that is under way will bring back the data from before, so `edit` runs again after it. */
function editQueries<Data>(filters: QueryFilters, edit: (data: Data) => Data | undefined) {
  for (const { queryKey, state, promise } of queryClient.getQueryCache().findAll(filters)) {
    const apply = () => queryClient.setQueryData<Data>(queryKey, (data) => data && edit(data));
    apply();
    if (state.fetchStatus === "fetching") promise?.then(apply, () => undefined);
  }
}

/** Rewrites each post wherever it is shown. One that `edit` does not return leaves the feeds. */
export function editPosts(edit: (post: Post) => Post | undefined) {
  editQueries<Pages<Post>>(EVERY_FEED, (feed) =>
    editItems(feed, (posts) => posts.flatMap((post) => edit(post) ?? [])),
  );
  editQueries({ queryKey: keyFor(postsApi.get) }, edit);
}

export const patchPost = (id: string, patch: Partial<Post>) =>
  editPosts((post) => (post.id === id ? { ...post, ...patch } : post));

export function dropPost(id: string) {
  editPosts((post) => (post.id === id ? undefined : post));
  void refresh(postsApi.get, { params: { id } });
}

const without = <Item extends { id: string }>(items: Item[], { id }: Item) =>
  items.filter((item) => item.id !== id);

export function showOwnPost(post: Post) {
  const filters = [{}, { author_id: post.author_id ?? undefined }];
  for (const { queryKey } of [...filters.map(feedQuery), ...filters.map(newestQuery)]) {
    editQueries<Pages<Post>>({ queryKey, exact: true }, (feed) =>
      editItems(feed, (posts, page) => [...(page === 0 ? [post] : []), ...without(posts, post)]),
    );
  }
}

export const postsInHand = () =>
  queryClient.getQueriesData<Pages<Post>>(EVERY_FEED).flatMap(([, feed]) => itemsOf(feed));

export const showOwnComment = (comment: PostComment) =>
  editQueries<Pages<PostComment>>(commentsQuery(comment.post_id), (thread) =>
    editItems(thread, (comments, page) =>
      thread.pages[page]?.next_cursor ? comments : [...without(comments, comment), comment],
    ),
  );

export const dropComment = (comment: PostComment) =>
  editQueries<Pages<PostComment>>(commentsQuery(comment.post_id), (thread) =>
    editItems(thread, (comments) => without(comments, comment)),
  );
