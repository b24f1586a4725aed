import type { NotificationsContext } from "../notifications";
import type { Feature } from "../platform";
import { feedRoutes } from "./routes";

export { anonymiseInFeed } from "./anonymising";
export { addComment } from "./comments";
export { createPost, setLiked } from "./posts";
export { listReported, removeReported, restoreReported } from "./reports";

export const feedFeature = (context: NotificationsContext): Feature => ({
  routes: feedRoutes(context),
});
