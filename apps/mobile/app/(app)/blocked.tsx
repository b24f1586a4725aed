export { BlockedScreen as default } from "@/feed";
