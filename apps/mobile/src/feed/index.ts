export { ComposerScreen } from "./components/composer/composer-screen";
export { HourPickerScreen } from "./components/composer/hour-picker-screen";
export { FeedScreen } from "./components/feed-screen";
export { BlockedScreen } from "./components/people/blocked-screen";
export { PersonScreen } from "./components/people/person-screen";
export { PostScreen } from "./components/post-screen";
export { useLivePosts } from "./hooks";
export { restartFeed } from "./view";
