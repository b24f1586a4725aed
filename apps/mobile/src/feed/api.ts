import { commentsApi, peopleApi, type PostComment, postsApi } from "@futsal/core";
import { call, isRefusal, queryClient } from "@/api";
import { dropComment, dropPost, editPosts } from "./cache";

/** Learns which of these posts have changed or gone. Without an answer they stay as they are. */
export const recheckPosts = (ids: string[]) =>
  call(postsApi.list, { query: { ids: ids.join(), limit: ids.length } }).then(
    ({ data }) =>
      editPosts((post) => (ids.includes(post.id) ? data.find(({ id }) => id === post.id) : post)),
    () => undefined,
  );

/** Whatever is gone already needs no deleting, reporting or liking. */
export function unlessGone(error: unknown) {
  if (!isRefusal(error, "not_found")) throw error;
  return undefined;
}

/** What can be done to a post or a comment. */
export type Writing = {
  noun: "post" | "comment";
  remove: () => Promise<void>;
  report: (reason: string) => Promise<void>;
};

function writing(noun: Writing["noun"], id: string, drop: () => void): Writing {
  const api = noun === "post" ? postsApi : commentsApi;
  const params = { id };
  return {
    noun,
    remove: () => call(api.remove, { params }).catch(unlessGone).then(drop),
    report: (reason) => call(api.report, { params, body: { reason } }).catch(unlessGone).then(drop),
  };
}

export const writingOfPost = (id: string) => writing("post", id, () => dropPost(id));

export const writingOfComment = (comment: PostComment) =>
  writing("comment", comment.id, () => dropComment(comment));

// A block also changes comments, conversations and the list of the blocked.
const refreshAllButFeeds = () =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== postsApi.list.path,
  });

export async function blockPerson(id: string) {
  await call(peopleApi.block, { params: { id } });
  editPosts((post) => (post.author_id === id ? undefined : post));
  void refreshAllButFeeds();
}

export async function unblockPerson(id: string) {
  await call(peopleApi.unblock, { params: { id } });
  await queryClient.invalidateQueries();
}
