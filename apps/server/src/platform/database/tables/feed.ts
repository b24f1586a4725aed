import type { Instant, Picture, PostKind } from "@futsal/core";
import type { Generated, GeneratedAlways } from "kysely";

type Writing = {
  id: string;
  /** Null once the author has asked to be deleted. */
  author_id: string | null;
  body: string;
  reported_count: Generated<number>;
  /** By reports, until the operator has looked at it. */
  hidden: Generated<boolean>;
  created_at: Instant;
};

export type FeedTables = {
  posts: Writing & {
    kind: PostKind | null;
    area: string | null;
    /** The same for every spelling of the area. */
    area_key: string | null;
    picture: Picture | null;
    venue_id: string | null;
    court_id: string | null;
    starts_at: Instant | null;
    match_id: string | null;
    like_count: Generated<number>;
    comment_count: Generated<number>;
  };
  likes: { user_id: string; post_id: string };
  comments: Writing & { post_id: string };
  reports: {
    reporter_id: string;
    post_id: string;
    comment_id: string | null;
    /** The comment if there is one, and otherwise the post. */
    target_id: GeneratedAlways<string>;
    reason: string | null;
    reviewed: Generated<boolean>;
    created_at: Instant;
  };
};
