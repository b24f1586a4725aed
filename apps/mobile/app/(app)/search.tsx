export { VenueLookup as default } from "@/search";
