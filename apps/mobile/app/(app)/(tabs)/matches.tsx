export { MatchListScreen as default } from "@/matches";
