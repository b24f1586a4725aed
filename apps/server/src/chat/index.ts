import type { NotificationsContext } from "../notifications";
import type { Feature } from "../platform";
import { markRead, sendMessage } from "./messages";
import { findMessage } from "./queries";
import { chatRoutes } from "./routes";

export { openConversation } from "./conversations";
export { markRead, sendMessage } from "./messages";
export { anonymiseInChat } from "./queries";

export const chatFeature = (context: NotificationsContext): Feature => ({
  routes: chatRoutes(context),
  frameHandlers: {
    async "message.send"(viewer, draft, reply) {
      const storedEarlier = await sendMessage(context, viewer, draft);
      if (storedEarlier) reply({ type: "message.new", data: storedEarlier });
    },
    "message.read": (viewer, mark) => markRead(context, viewer, mark),
  },
  frameLoaders: { "message.new": (id) => findMessage(context.db, id) },
});
