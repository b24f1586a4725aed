import { commentsApi, MAX_POST_IDS, MINUTE_MS, type Post } from "@futsal/core";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { itemsOf, queryClient, refresh, socket, useFrame, useOnReconnect, useTopic } from "@/api";
import { recheckPosts } from "./api";
import { dropPost, patchPost, postsInHand } from "./cache";
import { commentsQuery, type FeedFilter, feedQuery, newestQuery, postQuery } from "./queries";

/** About as many posts as lie within a flick of the one being read. */
const NEARBY = 5;

const idsOf = (posts: Post[]) => posts.map(({ id }) => id);

export function useLivePosts() {
  useFrame("post.deleted", ({ post_id }) => dropPost(post_id));
  useFrame("comments.changed", ({ post_id, comment_count }) => {
    patchPost(post_id, { comment_count });
    void refresh(commentsApi.list, { params: { id: post_id } });
  });
}

function useVisits(onVisit: (isFirst: boolean) => unknown) {
  const [visits, setVisits] = useState(0);
  const hear = useEffectEvent(onVisit);
  useFocusEffect(useCallback(() => setVisits((count) => count + 1), []));
  useEffect(() => {
    if (visits > 0) hear(visits === 1);
  }, [visits]);
}

/**
 * Loaded posts become doubtful with time, and at once after an absence. They are checked as the
 * reader nears them, so catching up costs one request however far the feed has been scrolled.
 */
function useRechecks(filter: FeedFilter) {
  const doubtful = useRef(new Set<string>());
  const place = useRef(0);
  const loadedIds = () => idsOf(itemsOf(queryClient.getQueryData(feedQuery(filter).queryKey)));

  function doubtAll() {
    doubtful.current = new Set(loadedIds());
  }

  function readAt(index: number) {
    place.current = index;
    const from = Math.max(0, index - NEARBY);
    const ahead = loadedIds().slice(from, from + MAX_POST_IDS);
    if (!ahead.slice(0, 3 * NEARBY).some((id) => doubtful.current.has(id))) return;
    void recheckPosts(ahead.filter((id) => doubtful.current.delete(id)));
  }

  const onMinute = useEffectEvent(doubtAll);
  useEffect(() => {
    const timer = setInterval(() => onMinute(), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  function recheckNow() {
    doubtAll();
    readAt(place.current);
  }

  return { readAt, recheckNow, isAtTop: () => place.current === 0 };
}

/** After a deletion the first page reaches further back, and what it finds there is not new. */
function unseenAmong(newest: Post[], shown: Post[]) {
  const seen = new Set(idsOf(shown));
  const lastSeen = newest.map(({ id }) => seen.has(id)).lastIndexOf(true);
  return newest.filter(({ id }, index) => !seen.has(id) && (lastSeen < 0 || index < lastSeen));
}

/** A feed that stays current without moving: new posts wait in `unseen` until they are asked for. */
export function useFeed(filter: FeedFilter) {
  const feed = useInfiniteQuery(feedQuery(filter));
  const { data: newest, refetch: fetchNewest } = useInfiniteQuery(newestQuery(filter));
  const { readAt, recheckNow, isAtTop } = useRechecks(filter);
  /** Rises each time the feed starts again from the top. */
  const [edition, setEdition] = useState(0);

  function showNewest() {
    const { queryKey } = feedQuery(filter);
    const firstPage = queryClient.getQueryData(newestQuery(filter).queryKey);
    const unseen = unseenAmong(itemsOf(firstPage), itemsOf(queryClient.getQueryData(queryKey)));
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, firstPage);
    if (unseen.length > 0) setEdition((count) => count + 1);
  }

  async function reload() {
    const { isSuccess } = await fetchNewest({ cancelRefetch: false });
    if (isSuccess && isAtTop()) showNewest();
    else recheckNow();
  }

  function catchUp() {
    if (!feed.data) return;
    recheckNow();
    void fetchNewest({ cancelRefetch: false });
  }

  useTopic("feed");
  useFocusEffect(useCallback(() => socket.on("post.new", () => fetchNewest()), [fetchNewest]));
  useVisits((isFirst) => feed.data && (isFirst ? reload() : catchUp()));
  useOnReconnect(catchUp);

  const unseen = feed.data ? unseenAmong(itemsOf(newest), itemsOf(feed.data)) : [];
  return { feed, edition, unseen, showNewest, reload, readAt };
}

/** Opens at once with the feed's copy of the post, if there is one. */
export function useThread(id: string) {
  const post = useQuery({
    ...postQuery(id),
    initialData: () => postsInHand().find((each) => each.id === id),
  });
  const comments = useInfiniteQuery(commentsQuery(id));
  const reload = () => Promise.all([post.refetch(), comments.refetch()]);
  useTopic("feed");
  useOnReconnect(reload);
  return { post, comments, reload };
}
