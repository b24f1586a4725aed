export { VenueFinder as default } from "@/search";
