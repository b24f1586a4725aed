import type { PostKind } from "@futsal/core";
import { create } from "zustand";

type FeedView = {
  kind?: PostKind;
  area?: string;
  onlyMine: boolean;
  /** Rises each time the feed is sent back to its top. */
  visit: number;
};

export const useFeedView = create<FeedView>(() => ({ onlyMine: false, visit: 0 }));

export const showWholeFeed = () =>
  useFeedView.setState(({ visit }) => ({ onlyMine: false, visit: visit + 1 }), true);

export const restartFeed = () => useFeedView.setState(({ visit }) => ({ visit: visit + 1 }));
