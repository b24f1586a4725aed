export { InboxScreen } from "./components/inbox-screen";
export { NewThreadScreen } from "./components/new-thread-screen";
export { ThreadScreen } from "./components/thread-screen";
export { useUnreadBadge } from "./hooks";
export { useLiveChat } from "./live";
