import { chatApi } from "@futsal/core";
import { type Platform, route } from "../platform";
import { openConversation } from "./conversations";
import { countUnread, getConversation, listConversations } from "./inbox";
import { listMessages } from "./messages";

export const chatRoutes = (platform: Platform) => [
  route(chatApi.open, ({ viewer, body, key }) => openConversation(platform, viewer, body, key)),
  route(chatApi.inbox, ({ viewer, query }) => listConversations(platform.db, viewer.id, query)),
  route(chatApi.unread, ({ viewer }) => countUnread(platform.db, viewer.id)),
  route(chatApi.get, ({ viewer, params }) => getConversation(platform.db, viewer.id, params.id)),
  route(chatApi.messages, ({ viewer, params, query }) =>
    listMessages(platform.db, viewer, params.id, query),
  ),
];
