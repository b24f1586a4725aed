export { DashboardScreen as default } from "@/owner";
