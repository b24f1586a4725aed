export { ComposerScreen as default } from "@/feed";
