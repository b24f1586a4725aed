import { commentsApi, type Post, postsApi } from "@futsal/core";
import { create } from "zustand";
import { call, isRefusal, newId, RequestError } from "@/api";
import { withSignIn } from "@/auth";
import { uploadPicture } from "@/images";
import { haptics } from "@/lib/haptics";
import { createOutbox, useOutbox } from "@/lib/outbox";
import { unlessGone } from "./api";
import { patchPost, showOwnComment, showOwnPost } from "./cache";
import type { Draft } from "./draft";

export type UnsentPost = Draft & { id: string; image_url?: string };
export type UnsentComment = { id: string; post_id: string; body: string };
type UnsentLike = { id: string; post_id: string; liked: boolean };

/** The post whose picture is on its way, and how much of it has gone. */
export const useUpload = create<{ id?: string; share: number }>(() => ({ share: 0 }));

/** The outbox would wait out a 429 in silence, and these limits last up to an hour. */
function failAtLimit(error: unknown): never {
  if (!isRefusal(error, "too_fast")) throw error;
  throw new RequestError({ code: error.code, message: error.message, status: 422 });
}

async function uploadOnce({ id, picture, image_url }: UnsentPost) {
  if (image_url || !picture) return image_url;
  const { url } = await uploadPicture(picture, (share) => useUpload.setState({ id, share }));
  await postOutbox.update(id, { image_url: url });
  return url;
}

async function sendPost(unsent: UnsentPost): Promise<void> {
  const { id, body, kind, area, venue, slot, match_id } = unsent;
  const image_url = await uploadOnce(unsent);
  try {
    const fields = { body, kind, area, image_url, slot, match_id, venue_id: venue?.id };
    showOwnPost(await call(postsApi.create, { body: fields, key: id }));
  } catch (error) {
    // The server sweeps an upload whose post has not followed within a day.
    if (!unsent.image_url || !isRefusal(error, "unknown_image")) throw error;
    await sendPost({ ...unsent, image_url: undefined });
  }
}

export const postOutbox = createOutbox<UnsentPost>("posts", (unsent) =>
  sendPost(unsent).catch(failAtLimit),
);

export const commentOutbox = createOutbox<UnsentComment>("comments", ({ id, post_id, body }) =>
  call(commentsApi.create, { params: { id: post_id }, body: { body }, key: id }).then(
    showOwnComment,
    failAtLimit,
  ),
);

export const useUnsentComments = (postId: string) =>
  useOutbox(commentOutbox).filter(({ item }) => item.post_id === postId);

const likeOutbox = createOutbox<UnsentLike>("likes", async ({ post_id, liked }) => {
  const endpoint = liked ? postsApi.like : postsApi.unlike;
  const likes = await call(endpoint, { params: { id: post_id } }).catch(unlessGone);
  if (likes) patchPost(post_id, likes);
});

/** A post's likes as they will be once the reader's taps have reached the server. */
export function useLikes(post: Post) {
  const taps = useOutbox(likeOutbox).filter(
    ({ item, failure }) => item.post_id === post.id && !failure,
  );
  const liked = taps.at(-1)?.item.liked ?? post.liked;

  function toggle() {
    haptics.tap();
    withSignIn("like posts", () =>
      likeOutbox.add({ id: newId(), post_id: post.id, liked: !liked }),
    );
  }

  return { liked, count: post.like_count + Number(liked) - Number(post.liked), toggle };
}
