export { CheckoutScreen as default } from "@/bookings";
