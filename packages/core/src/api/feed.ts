import { z } from "zod";
import { person } from "./auth";
import { endpoint } from "./endpoint";
import * as field from "./fields";
import { picture, uploadedImageUrl } from "./images";
import { publicMatch } from "./matches";
import { freeSlot, venueTerms } from "./venues";

export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_POST_IDS = 50;

export const POST_KINDS = ["players_wanted", "opponent_wanted"] as const;
export type PostKind = (typeof POST_KINDS)[number];

const author = person.extend({ id: z.uuid().nullable().describe("Null for a former user") });
export type Author = z.output<typeof author>;

const postedSlot = freeSlot.extend({
  state: z.enum(["free", "taken", "past", "closed"]).describe("As of this reply, like the price"),
});
export type PostedSlot = z.output<typeof postedSlot>;

const likes = z.object({ liked: z.boolean(), like_count: z.int() });

const post = likes.extend({
  id: z.uuid(),
  author_id: z.uuid().nullable(),
  author,
  author_venue: venueTerms.pick({ id: true, name: true }).nullable().describe("For an owner"),
  body: z.string(),
  kind: z.enum(POST_KINDS).nullable(),
  area: z.string().nullable(),
  image_url: z.string().nullable(),
  picture: picture.nullable(),
  venue: venueTerms.nullable().describe("Null also once the venue is unlisted"),
  slot: postedSlot.nullable(),
  match: publicMatch.nullable(),
  comment_count: z.int(),
  reported_count: z.int(),
  created_at: z.iso.datetime(),
});
export type Post = z.output<typeof post>;

const kind = field.blankable(z.enum(POST_KINDS));
const area = field.blankable(field.line(60));

export const newPost = z.object({
  body: field.text(MAX_POST_LENGTH, "Write something first"),
  image_url: field.blankable(uploadedImageUrl),
  kind,
  area: area.describe("Left out: the area of the attached venue or match"),
  venue_id: field.blankable(field.id),
  slot: field
    .blankable(z.object({ court_id: field.id, starts_at: field.hourStart }))
    .describe("One hour, which brings its venue along"),
  match_id: field.blankable(field.id),
});
export type NewPost = z.output<typeof newPost>;

const feedFilters = z.object({
  kind,
  area: area.describe("An area's name, in either script"),
  author_id: field.blankable(field.id),
  ids: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(field.id).max(MAX_POST_IDS))
    .optional()
    .describe("Only these posts, separated by commas, to learn which have changed or gone"),
});
export type FeedFilters = z.output<typeof feedFilters>;

const comment = z.object({
  id: z.uuid(),
  post_id: z.uuid(),
  author,
  body: z.string(),
  created_at: z.iso.datetime(),
});
export type PostComment = z.output<typeof comment>;

export const newComment = z.object({
  body: field.text(MAX_COMMENT_LENGTH, "Write something first"),
});

const report = z.object({ reason: field.blankable(field.line(200)) });

export const postsApi = {
  list: endpoint({
    method: "GET",
    path: "/posts",
    summary: "Read the feed, newest first",
    access: "guest",
    query: feedFilters,
    pageOf: post,
  }),
  get: endpoint({
    method: "GET",
    path: "/posts/:id",
    summary: "Read a post",
    access: "guest",
    data: post,
  }),
  create: endpoint({
    method: "POST",
    path: "/posts",
    summary: "Write a post",
    access: "user",
    body: newPost,
    data: post,
    idempotent: true,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/posts/:id",
    summary: "Delete your post, with its picture and comments",
    access: "user",
  }),
  like: endpoint({
    method: "PUT",
    path: "/posts/:id/like",
    summary: "Like a post",
    access: "user",
    data: likes,
  }),
  unlike: endpoint({
    method: "DELETE",
    path: "/posts/:id/like",
    summary: "Take a like back",
    access: "user",
    data: likes,
  }),
  report: endpoint({
    method: "POST",
    path: "/posts/:id/report",
    summary: "Report a post and stop seeing it. A second report changes nothing",
    access: "user",
    body: report,
    idempotent: true,
  }),
};

export const commentsApi = {
  list: endpoint({
    method: "GET",
    path: "/posts/:id/comments",
    summary: "Read a post's comments, oldest first",
    access: "guest",
    pageOf: comment,
  }),
  create: endpoint({
    method: "POST",
    path: "/posts/:id/comments",
    summary: "Comment on a post",
    access: "user",
    body: newComment,
    data: comment,
    idempotent: true,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/comments/:id",
    summary: "Delete your comment",
    access: "user",
  }),
  report: endpoint({
    method: "POST",
    path: "/comments/:id/report",
    summary: "Report a comment and stop seeing it. A second report changes nothing",
    access: "user",
    body: report,
    idempotent: true,
  }),
};
