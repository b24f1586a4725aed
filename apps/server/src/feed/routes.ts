import { commentsApi, postsApi } from "@futsal/core";
import type { NotificationsContext } from "../notifications";
import { route } from "../platform";
import { addComment, deleteComment, listComments } from "./comments";
import { createPost, deletePost, setLiked } from "./posts";
import { getPost, listPosts } from "./reading";
import { report } from "./reports";

export const feedRoutes = (context: NotificationsContext) => [
  route(postsApi.list, ({ viewer, query }) => listPosts(context, viewer, query)),
  route(postsApi.get, ({ viewer, params }) => getPost(context, viewer, params.id)),
  route(postsApi.create, ({ viewer, body, key }) => createPost(context, viewer, body, key)),
  route(postsApi.remove, ({ viewer, params }) => deletePost(context, viewer, params.id)),
  route(postsApi.like, ({ viewer, params }) => setLiked(context, viewer, params.id, true)),
  route(postsApi.unlike, ({ viewer, params }) => setLiked(context, viewer, params.id, false)),
  route(postsApi.report, ({ viewer, params, body, key }) =>
    report(context, viewer, { type: "Post", id: params.id, ...body }, key),
  ),

  route(commentsApi.list, ({ viewer, params, query }) =>
    listComments(context, viewer, params.id, query),
  ),
  route(commentsApi.create, ({ viewer, params, body, key }) =>
    addComment(context, viewer, { post_id: params.id, ...body }, key),
  ),
  route(commentsApi.remove, ({ viewer, params }) => deleteComment(context, viewer, params.id)),
  route(commentsApi.report, ({ viewer, params, body, key }) =>
    report(context, viewer, { type: "Comment", id: params.id, ...body }, key),
  ),
];
