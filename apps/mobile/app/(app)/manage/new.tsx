export { NewVenueScreen as default } from "@/owner";
